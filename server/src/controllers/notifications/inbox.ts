import type { Page, PageQuery } from '@eightcount/contract/schemas/common';
import type { Notification } from '@eightcount/contract/schemas/notifications';
import type { Context } from '../../core/context';
import { readCursor, toPage } from '../../core/paging';
import { listNotificationDetails } from '../../queries/notifications/details';
import { countUnread, setReadAt } from '../../queries/notifications/notifications';
import { presentNotification } from './present';

export async function listOwnNotifications(
  { db }: Context,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Notification>> {
  const rows = await listNotificationDetails(db, userId, { after: readCursor(cursor), limit: limit + 1 });
  return toPage(rows, limit, (row) => row.createdAt, presentNotification);
}

export function countOwnUnread({ db }: Context, userId: string): Promise<{ count: number }> {
  return countUnread(db, userId);
}

/** Marks one of a user's notifications as read, or all of them. */
export function markRead({ db, clock }: Context, userId: string, onlyId?: string): Promise<void> {
  return setReadAt(db, userId, clock.now(), onlyId);
}
