import type { NotificationKind } from '@eightcount/contract/schemas/notifications';
import type { Context } from '../../core/context';
import { defineQueue, enqueue } from '../../core/queue';
import { notificationMail } from '../../mail/notificationMail';
import { AddressRejected } from '../../ports/mail';
import { findNotificationDetails, type NotificationDetails } from '../../queries/notifications/details';
import { listDeviceTokens } from '../../queries/notifications/devices';
import { presentNotification } from './present';

interface Delivery {
  notificationId: string;
}

// Two queues, so that retrying for one service repeats nothing at the other.
export const pushQueue = defineQueue<Delivery>('push-notification');
export const mailQueue = defineQueue<Delivery>('mail-notification');

const MAILED_KINDS: NotificationKind[] = [
  'waitlist_offer',
  'waitlist_promoted',
  'session_cancelled',
  'studio_closed',
  'refund_failed',
];

export async function queueDelivery(context: Context, all: { id: string; kind: NotificationKind }[]): Promise<void> {
  const toDelivery = ({ id }: { id: string }): Delivery => ({ notificationId: id });
  if (context.push) await enqueue(context, pushQueue, all.map(toDelivery));
  await enqueue(context, mailQueue, all.filter(({ kind }) => MAILED_KINDS.includes(kind)).map(toDelivery));
}

/** After a long outage, some news would only mislead. */
function isOutdated({ kind, payload, bookingStatus, startsAt }: NotificationDetails, now: Date): boolean {
  if (kind === 'waitlist_offer') return payload.expiresAt !== undefined && new Date(payload.expiresAt) <= now;
  if (kind === 'class_reminder') return bookingStatus === 'cancelled' || (startsAt !== null && startsAt <= now);
  return false;
}

async function findDeliverable({ db, clock }: Context, id: string): Promise<NotificationDetails | null> {
  const details = await findNotificationDetails(db, id);
  return details && !isOutdated(details, clock.now()) ? details : null;
}

export async function pushNotification(context: Context, { notificationId }: Delivery): Promise<void> {
  const details = await findDeliverable(context, notificationId);
  if (!details) return;
  const deviceTokens = await listDeviceTokens(context.db, details.userId);
  if (deviceTokens.length === 0) return;

  const { title, body, link } = presentNotification(details);
  await context.push?.send(details.userId, { notificationId, title, body, link, deviceTokens });
}

export async function mailNotification(context: Context, { notificationId }: Delivery): Promise<void> {
  const details = await findDeliverable(context, notificationId);
  if (!details?.email) return;

  try {
    await context.mail.send(notificationMail(details.email, details.language, presentNotification(details)));
  } catch (err) {
    // No retry will help a mailbox that is gone.
    if (!(err instanceof AddressRejected)) throw err;
    context.log.warn({ err }, 'notification mail rejected');
  }
}
