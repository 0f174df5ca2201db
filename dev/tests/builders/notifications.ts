import { randomUUID } from 'node:crypto';
import { notificationRoutes } from '@eightcount/contract/routes/notifications';
import type { NotificationKind } from '@eightcount/contract/schemas/notifications';
import type { TestPerson } from './people';

/** Newest first. */
export async function notificationsOf(person: TestPerson, kind?: NotificationKind) {
  const { items } = await person.call(notificationRoutes.list, { query: { limit: 100 } });
  return items.filter((each) => kind === undefined || each.kind === kind);
}

/** Nothing is pushed to someone without a phone. */
export async function registerPhone(person: TestPerson, deviceToken: string = randomUUID()) {
  await person.call(notificationRoutes.registerDevice, { body: { deviceToken } });
  return deviceToken;
}
