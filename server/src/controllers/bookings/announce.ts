import type { Transaction } from '../../core/transaction';
import type { BookingRow } from '../../queries/bookings/bookings';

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
