import type { Booking, NewBooking } from '@eightcount/contract/schemas/bookings';
import { Failure, failureCode, isUnanswered } from '../core/failure';
import type { Billing } from '../ports/billing';
import { billingService } from './billing';
import { bookingService } from './bookings';

async function charge(billing: Billing, hold: Booking): Promise<Booking> {
  const { providerRef } = await billing.payForBooking(hold.id);
  try {
    const { booking } = await billingService.verify({ body: { providerRef } });
    return booking ?? hold;
  } catch (error) {
    // The money is taken, and the server will find the payment by itself.
    throw isUnanswered(error) ? new Failure('payment_timed_out') : error;
  }
}

/** Closing the payment sheet doesn't cost someone the offer that they waited for. */
function endsHold(error: unknown, hold: Booking): boolean {
  const code = failureCode(error);
  return code === 'payment_declined' || (code === 'payment_cancelled' && !hold.isOffer);
}

async function payForHold(billing: Billing, hold: Booking): Promise<Booking> {
  const params = { id: hold.id };

  // An earlier attempt may have gone through, and nobody should be charged twice.
  const before = await bookingService.checkPayment({ params });
  if (before.status !== 'pending_payment') return before;

  try {
    return await charge(billing, hold);
  } catch (error) {
    const settle = endsHold(error, hold) ? bookingService.releaseHold : bookingService.checkPayment;
    const after = await settle({ params }).catch(() => hold);
    if (after.status === 'confirmed') return after;
    throw error;
  }
}

/** Books a session in the chosen way, and pays where that is by card. */
export async function bookAndPay(billing: Billing | null, sessionId: string, body: NewBooking): Promise<Booking> {
  const booking = await bookingService.book({ params: { id: sessionId }, body });
  return billing && booking.status === 'pending_payment' ? payForHold(billing, booking) : booking;
}
