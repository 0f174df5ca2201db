import { billingRoutes } from '@eightcount/contract/routes/billing';
import { bookingRoutes } from '@eightcount/contract/routes/bookings';
import type { Booking } from '@eightcount/contract/schemas/bookings';
import type { Session } from '@eightcount/contract/schemas/sessions';
import { ApiRefusal } from '../apiClient';
import { vendorRoutes } from '../routes';
import type { Account } from './accounts';

export async function buyPlan(dancer: Account, planId: string): Promise<void> {
  await dancer.call(billingRoutes.verify, { body: await dancer.call(vendorRoutes.purchasePlan, { body: { planId } }) });
}

/** With a credit if the dancer has one, and else by card. A full session puts them on its waitlist. */
export async function book(dancer: Account, { id }: { id: string }, videoId?: string): Promise<Booking> {
  try {
    return await dancer.call(bookingRoutes.book, { params: { id }, body: { payMethod: 'credit', videoId } });
  } catch (error) {
    if (!(error instanceof ApiRefusal)) throw error;
    if (error.code === 'session_full') return dancer.call(bookingRoutes.joinWaitlist, { params: { id }, body: {} });
  }

  const hold = await dancer.call(bookingRoutes.book, { params: { id }, body: { payMethod: 'card', videoId } });
  const purchase = await dancer.call(vendorRoutes.payForBooking, { body: { bookingId: hold.id } });
  await dancer.call(billingRoutes.verify, { body: purchase });
  return hold;
}

export async function cancel(dancer: Account, { id }: Booking): Promise<void> {
  await dancer.call(bookingRoutes.cancel, { params: { id }, body: {} });
}

/** Everyone for a workshop or an event. For each class a different few, and the same in every run. */
export function takersOf(session: Session, dancers: Account[], sessionNumber: number): Account[] {
  if (session.kind !== 'class') return dancers;
  return dancers.filter((_, index) => (index * 5 + sessionNumber * 3) % 7 < 3 + (sessionNumber % 3));
}
