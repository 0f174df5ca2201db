import type { NotificationKind, NotificationPayload } from '@eightcount/contract/schemas/notifications';
import type { Transaction } from '../../core/transaction';
import { insertNotifications } from '../../queries/notifications/notifications';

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

  const createdAt = tx.clock.now();
  await insertNotifications(
    tx.db,
    notices.map((notice) => ({ ...notice, createdAt })),
  );
  tx.afterCommit(() => {
    for (const { userId } of notices) tx.live.toUser(userId, 'notification:new', {});
  });
}
