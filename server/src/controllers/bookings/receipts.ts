import type { Context } from '../../core/context';
import { inTransaction } from '../../core/transaction';
import type { Receipt } from '../../ports/billing';
import { findBooking, updateBooking, type BookingRow } from '../../queries/bookings/bookings';
import type { SessionDetails } from '../../queries/sessions/details';
import { claimReceipt, recordPayment } from '../billing/payments';
import { askProvider } from '../billing/provider';
import { refundUnwanted } from '../billing/refunds';
import { announceBookings } from './announce';
import { withLockedBooking } from './lock';

export function isExactPrice(
  receipt: Receipt,
  booking: { priceCents: number },
  session: { currency: string },
): boolean {
  return receipt.amountCents === booking.priceCents && receipt.currency === session.currency;
}

/** An overdue hold still has its spot until it is released, so it can still be paid for. */
function buysTicket(receipt: Receipt, booking: BookingRow, session: SessionDetails, now: Date): boolean {
  const isHeldForPayer = booking.status === 'pending_payment' && booking.userId === receipt.userId;
  return isHeldForPayer && now < session.endsAt && isExactPrice(receipt, booking, session);
}

/** The vendor may know of a booking that we don't, as after a restore from a backup. */
function refundUnknownBooking(
  context: Context,
  { providerRef, userId, amountCents, currency }: Receipt,
): Promise<void> {
  return inTransaction(context, async (tx) => {
    if (!(await claimReceipt(tx, providerRef))) return;
    await refundUnwanted(tx, await recordPayment(tx, { providerRef, userId, amountCents, currency }));
  });
}

/** Records a payment once. It confirms its booking, or else it is refunded. */
export async function redeemBookingReceipt(context: Context, bookingId: string, receipt: Receipt): Promise<void> {
  const { providerRef, userId, amountCents, currency } = receipt;
  const paidFor = await findBooking(context.db, bookingId);
  if (!paidFor) return refundUnknownBooking(context, receipt);

  await withLockedBooking(context, paidFor, async (tx, booking, session) => {
    if (!(await claimReceipt(tx, providerRef))) return;

    const now = tx.clock.now();
    const { studioId } = session;
    const payment = await recordPayment(tx, { providerRef, userId, studioId, bookingId, amountCents, currency });

    if (buysTicket(receipt, booking, session, now)) {
      // The check finds an earlier attempt that timed out on the phone, but was charged.
      const paid = { status: 'confirmed', paymentRef: providerRef, receiptCheckAt: now } as const;
      announceBookings(tx, [await updateBooking(tx.db, bookingId, paid)]);
    } else {
      await refundUnwanted(tx, payment);
    }
  });
}

/** Redeems all that the provider has taken for a booking, whether or not a phone reported it. */
export async function collectReceipts(context: Context, bookingId: string): Promise<void> {
  const receipts = await askProvider(context, (provider) => provider.findBookingReceipts(bookingId));
  for (const receipt of receipts) await redeemBookingReceipt(context, bookingId, receipt);
}
