import type { Context } from '../../core/context';
import { inTransaction } from '../../core/transaction';
import { RefundRefused } from '../../ports/billing';
import { findPendingRefund, insertPayout, type PendingRefund } from '../../queries/billing/refunds';
import { findBooking } from '../../queries/bookings/bookings';
import { announceBookings } from '../bookings/announce';
import { notify } from '../notifications/notify';
import { askProvider } from './provider';

/** Rejects while the provider is down, so that the job is tried again. */
function requestPayout(context: Context, refundId: string, refund: PendingRefund): Promise<'paid' | 'refused'> {
  const { providerRef, amountCents } = refund;

  return askProvider(context, async (provider) => {
    try {
      await provider.refund({ providerRef, amountCents, idempotencyKey: refundId });
      return 'paid';
    } catch (err) {
      if (!(err instanceof RefundRefused)) throw err;
      context.log.error({ err, refundId }, 'refund refused');
      return 'refused';
    }
  });
}

export async function payRefund(context: Context, { refundId }: { refundId: string }): Promise<void> {
  const refund = await findPendingRefund(context.db, refundId);
  if (!refund) return;

  const { userId, studioId, bookingId } = refund;
  const hasFailed = (await requestPayout(context, refundId, refund)) === 'refused';

  await inTransaction(context, async (tx) => {
    await insertPayout(tx.db, { refundId, hasFailed, createdAt: tx.clock.now() });
    const booking = bookingId ? await findBooking(tx.db, bookingId) : undefined;
    if (booking) announceBookings(tx, [booking]);

    const payload = { studioId: studioId ?? undefined, bookingId: booking?.id };
    if (hasFailed) await notify(tx, [{ userId, kind: 'refund_failed', payload }]);
  });
}
