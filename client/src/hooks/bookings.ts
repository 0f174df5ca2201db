import type { Booking, CancelRequest, NewBooking } from '@eightcount/contract/schemas/bookings';
import { usePorts } from '../providers/ports';
import { bookingService } from '../services/bookings';
import { bookAndPay } from '../services/checkout';
import { useChange, type Change } from './serverData';
import { useServiceInfo } from './system';
import { useKeepBooking } from './tickets';

/** False where the phone or the server has no payment vendor. */
export function useTakesCards(): boolean {
  const { billing } = usePorts();
  const service = useServiceInfo().data;
  return billing !== null && service?.takesPayments !== false;
}

/** Books a session, or joins its waitlist. */
export function useCheckout(sessionId: string, videoId?: string): Change<NewBooking | 'waitlist', Booking> {
  const { billing } = usePorts();

  function checkOut(choice: NewBooking | 'waitlist'): Promise<Booking> {
    if (choice === 'waitlist') return bookingService.joinWaitlist({ params: { id: sessionId }, body: { videoId } });
    return bookAndPay(billing, sessionId, { ...choice, videoId });
  }

  return useChange(checkOut, { showsOwnFailure: true, onSuccess: useKeepBooking() });
}

export function useCancelBooking(id: string): Change<CancelRequest, Booking> {
  return useChange((body) => bookingService.cancel({ params: { id }, body }), { onSuccess: useKeepBooking() });
}
