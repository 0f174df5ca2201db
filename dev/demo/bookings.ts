import { billingRoutes } from '@eightcount/contract/routes/billing';
import { bookingRoutes } from '@eightcount/contract/routes/bookings';
import { doorRoutes } from '@eightcount/contract/routes/door';
import type { Booking } from '@eightcount/contract/schemas/bookings';
import type { Session } from '@eightcount/contract/schemas/sessions';
import { subMinutes } from 'date-fns';
import { ApiRefusal } from '../apiClient';
import { vendorRoutes } from '../routes';
import type { FakeClock } from '../server/clock.fake';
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

/** A different few for each session, and the same in every run. */
export function regularsOf(dancers: Account[], sessionNumber: number): Account[] {
  return dancers.filter((_, index) => (index * 5 + sessionNumber * 3) % 7 < 2 + (sessionNumber % 3));
}

/** Turns the server's clock to each past session's door, where all but a few of those booked turn up. */
export async function liveThrough(
  sessions: Session[],
  owner: Account,
  dancers: Account[],
  clock: FakeClock,
): Promise<void> {
  let bookings = 0;
  for (const [number, session] of sessions.entries()) {
    clock.set(subMinutes(session.startsAt, 20));
    for (const dancer of regularsOf(dancers, number)) {
      const { id } = await book(dancer, session);
      if (++bookings % 11 !== 0)
        await owner.call(doorRoutes.checkIn, { params: { id: session.id }, body: { bookingId: id } });
    }
  }
  clock.set(null);
}
