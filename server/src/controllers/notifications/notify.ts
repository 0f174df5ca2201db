import { TOPIC_OF_KIND } from '@eightcount/contract/rules/notifications';
import type { NotificationKind, NotificationPayload } from '@eightcount/contract/schemas/notifications';
import type { Transaction } from '../../core/transaction';
import { listMutes } from '../../queries/notifications/mutes';
import { insertNotifications } from '../../queries/notifications/notifications';
import { queueDelivery } from './deliver';

export interface Notice {
  userId: string;
  kind: NotificationKind;
  payload: NotificationPayload;
  /** Whoever caused it or wrote its note. */
  authorId?: string;
}

/** Tells people of something, in the transaction that causes it. */
export async function notify(tx: Transaction, notices: Notice[]): Promise<void> {
  if (notices.length === 0) return;

  const userIds = [...new Set(notices.map((notice) => notice.userId))];
  const mutes = new Set((await listMutes(tx.db, userIds)).map(({ userId, topic }) => `${userId} ${topic}`));
  const isMuted = ({ userId, kind }: Notice): boolean => mutes.has(`${userId} ${TOPIC_OF_KIND[kind]}`);

  // What is muted still goes into the list, but as read: it makes no badge, push or mail.
  const now = tx.clock.now();
  const rows = notices.map((notice) => ({ ...notice, createdAt: now, readAt: isMuted(notice) ? now : null }));
  const unread = (await insertNotifications(tx.db, rows)).filter(({ readAt }) => readAt === null);
  await queueDelivery(tx, unread);

  tx.afterCommit(() => {
    for (const userId of userIds) tx.live.toUser(userId, 'notification:new', {});
  });
}
