import { defineQueue, enqueue } from '../../core/queue';
import type { Transaction } from '../../core/transaction';
import type { PaymentRow } from '../../queries/billing/payments';
import { insertRefunds, type NewRefund } from '../../queries/billing/refunds';
import { notify } from '../notifications/notify';

export const refundQueue = defineQueue<{ refundId: string }>('pay-refund');

/** A payment is refunded once at most, however often this is called for it. */
export async function queueRefunds(tx: Transaction, refunds: NewRefund[]): Promise<void> {
  const owed = refunds.filter((refund) => refund.amountCents > 0);
  if (owed.length > 0) await enqueue(tx, refundQueue, await insertRefunds(tx.db, owed, tx.clock.now()));
}

/** For a payment that bought nothing. */
export async function refundUnwanted(tx: Transaction, payment: PaymentRow): Promise<void> {
  const { id, userId, studioId, bookingId, amountCents, currency } = payment;
  await queueRefunds(tx, [{ paymentId: id, amountCents }]);

  const payload = { studioId: studioId ?? undefined, bookingId: bookingId ?? undefined, amountCents, currency };
  await notify(tx, [{ userId, kind: 'payment_refunded', payload }]);
}
