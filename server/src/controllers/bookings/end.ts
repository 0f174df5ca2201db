import { fullReturnOf } from '@eightcount/contract/rules/cancellation';
import type { CancelReason } from '@eightcount/contract/schemas/bookings';
import type { Transaction } from '../../core/transaction';
import { listPaymentsForBookings } from '../../queries/billing/payments';
import type { BookingRow } from '../../queries/bookings/bookings';
import { markCancelled } from '../../queries/bookings/cancellations';
import { queueRefunds } from '../billing/refunds';
import { returnCredits } from '../plans/returnCredits';
import { announceBookings } from './announce';

/**
 * The only way that bookings are cancelled. Unless it is late, what was paid goes back.
 * The caller holds the session's lock, and serves the waitlist afterwards.
 */
export async function endBookings(
  tx: Transaction,
  bookings: BookingRow[],
  { reason, isLate = false }: { reason: CancelReason; isLate?: boolean },
): Promise<BookingRow[]> {
  if (bookings.length === 0) return [];

  const cancelled = await markCancelled(
    tx.db,
    bookings.map((booking) => ({ id: booking.id, returned: isLate ? 'nothing' : fullReturnOf(booking) })),
    { cancelReason: reason, isLateCancellation: isLate, cancelledAt: tx.clock.now() },
  );

  const withCredit = cancelled.filter((booking) => booking.returned === 'credit');
  await returnCredits(tx, withCredit, { byStudio: reason === 'by_studio' });

  const refundedIds = cancelled.filter((booking) => booking.returned === 'refund').map((booking) => booking.id);
  if (refundedIds.length > 0) await queueRefunds(tx, await listPaymentsForBookings(tx.db, refundedIds));

  announceBookings(tx, cancelled);
  return cancelled;
}
