import type { Booking, CancelRequest, NewBooking } from '@eightcount/contract/schemas/bookings';
import { Failure, failureCode, isPassing } from '../core/failure';
import type { Billing } from '../ports/billing';
import { usePorts } from '../providers/ports';
import { billingService } from '../services/billing';
import { bookingService } from '../services/bookings';
import { useChange, type Change } from './serverData';
import { useServiceInfo } from './system';
import { useKeepBooking } from './tickets';

/** False where the phone or the server has no payment vendor. */
export function useTakesCards(): boolean {
  const { billing } = usePorts();
  const service = useServiceInfo().data;
  return billing !== null && service?.takesPayments !== false;
}

async function charge(billing: Billing, hold: Booking): Promise<Booking> {
  const { providerRef } = await billing.payForBooking(hold.id);
  try {
    const { booking } = await billingService.verify({ body: { providerRef } });
    return booking ?? hold;
  } catch (error) {
    // The money is taken, and the server will find the payment by itself.
    const isUnanswered = isPassing(error) || failureCode(error) === 'billing_unreachable';
    throw isUnanswered ? new Failure('payment_timed_out') : error;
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

/** Books a session in the chosen way, paying where that is by card, or joins its waitlist. */
export function useCheckout(sessionId: string, videoId?: string): Change<NewBooking | 'waitlist', Booking> {
  const { billing } = usePorts();
  const params = { id: sessionId };

  async function checkOut(choice: NewBooking | 'waitlist'): Promise<Booking> {
    if (choice === 'waitlist') return bookingService.joinWaitlist({ params, body: { videoId } });

    const booking = await bookingService.book({ params, body: { ...choice, videoId } });
    return billing && booking.status === 'pending_payment' ? payForHold(billing, booking) : booking;
  }

  return useChange(checkOut, { showsOwnFailure: true, onSuccess: useKeepBooking() });
}

export function useCancelBooking(id: string): Change<CancelRequest, Booking> {
  return useChange((body) => bookingService.cancel({ params: { id }, body }), { onSuccess: useKeepBooking() });
}
