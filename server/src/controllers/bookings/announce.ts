import type { Transaction } from '../../core/transaction';
import type { BookingRow } from '../../queries/bookings/bookings';
import { notify, type Notice } from '../notifications/notify';

/** Tells each holder's phones of their booking's new status, once the transaction commits. */
export function announceBookings(
  tx: Transaction,
  bookings: Pick<BookingRow, 'id' | 'userId' | 'sessionId' | 'status'>[],
): void {
  tx.afterCommit(() => {
    for (const { id, userId, sessionId, status } of bookings) {
      tx.live.toUser(userId, 'booking:update', { bookingId: id, sessionId, status });
    }
  });
}

function noticeOfPromotion({ id: bookingId, userId, sessionId, holdExpiresAt }: BookingRow): Notice {
  return holdExpiresAt
    ? { userId, kind: 'waitlist_offer', payload: { sessionId, bookingId, expiresAt: holdExpiresAt.toISOString() } }
    : { userId, kind: 'waitlist_promoted', payload: { sessionId, bookingId } };
}

/** Tells those who came off the waitlist of their ticket or their offer. */
export async function announcePromotions(tx: Transaction, promoted: BookingRow[]): Promise<void> {
  await notify(tx, promoted.map(noticeOfPromotion));
  announceBookings(tx, promoted);
  tx.afterCommit(() => {
    for (const { id: bookingId, userId, sessionId, holdExpiresAt } of promoted) {
      if (!holdExpiresAt) continue;
      tx.live.toUser(userId, 'waitlist:hold', { bookingId, sessionId, expiresAt: holdExpiresAt.toISOString() });
    }
  });
}
