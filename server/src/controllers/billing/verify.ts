import type { VerifiedPayment } from '@eightcount/contract/schemas/billing';
import type { Context } from '../../core/context';
import { orNotFound, Refusal } from '../../core/refusal';
import type { Receipt } from '../../ports/billing';
import { findPayment } from '../../queries/billing/payments';
import { getOwnBooking } from '../bookings/read';
import { isExactPrice, redeemBookingReceipt } from '../bookings/receipts';
import { redeemPlanReceipt } from '../plans/redeem';
import { askProvider } from './provider';

async function redeem(context: Context, receipt: Receipt): Promise<void> {
  if (receipt.item.kind === 'booking') return redeemBookingReceipt(context, receipt.item.bookingId, receipt);
  return redeemPlanReceipt(context, receipt.item, receipt);
}

/** The phone only names a payment. What it bought, for whom and for how much is the provider's to say. */
export async function verifyPayment(context: Context, userId: string, providerRef: string): Promise<VerifiedPayment> {
  const receipt = await askProvider(context, (provider) => provider.findReceipt(providerRef));
  if (!receipt) throw new Refusal('receipt_unknown');
  if (receipt.userId !== userId) throw new Refusal('receipt_not_yours');

  await redeem(context, receipt);

  const payment = orNotFound(await findPayment(context.db, receipt.providerRef));
  const booking = payment.bookingId ? await getOwnBooking(context, userId, payment.bookingId) : null;
  if (booking && !isExactPrice(receipt, booking, booking.session)) throw new Refusal('receipt_wrong_amount');
  return { booking, subscriptionId: payment.subscriptionId, isRefunded: payment.refundId !== null };
}
