import type { Context } from '../../core/context';
import { defineQueue, enqueue } from '../../core/queue';
import { inTransaction, type Transaction } from '../../core/transaction';
import { findPendingRefund, insertPayout, insertRefunds, type NewRefund } from '../../queries/billing/refunds';
import { findBooking } from '../../queries/bookings/bookings';
import { announceBookings } from '../bookings/announce';
import { askProvider } from './provider';

export const refundQueue = defineQueue<{ refundId: string }>('pay-refund');

/** A payment is refunded once at most, however often this is called for it. */
export async function queueRefunds(tx: Transaction, refunds: NewRefund[]): Promise<void> {
  const owed = refunds.filter((refund) => refund.amountCents > 0);
  if (owed.length > 0) await enqueue(tx, refundQueue, await insertRefunds(tx.db, owed, tx.clock.now()));
}

export async function payRefund(context: Context, { refundId }: { refundId: string }): Promise<void> {
  const refund = await findPendingRefund(context.db, refundId);
  if (!refund) return;

  const { providerRef, amountCents, bookingId } = refund;
  await askProvider(context, (provider) => provider.refund({ providerRef, amountCents, idempotencyKey: refundId }));

  await inTransaction(context, async (tx) => {
    await insertPayout(tx.db, refundId, tx.clock.now());
    const booking = bookingId && (await findBooking(tx.db, bookingId));
    if (booking) announceBookings(tx, [booking]);
  });
}
