import type { Transaction } from '../../core/transaction';
import type { PaymentRow } from '../../queries/billing/payments';
import { queueRefunds } from '../billing/refunds';
import { notify } from '../notifications/notify';

/** For a payment that bought nothing. */
export async function refundUnwanted(tx: Transaction, payment: PaymentRow): Promise<void> {
  const { id, userId, studioId, amountCents, currency } = payment;
  await queueRefunds(tx, [{ paymentId: id, amountCents }]);
  await notify(tx, [{ userId, kind: 'payment_refunded', payload: { studioId, amountCents, currency } }]);
}
