import { doorRoutes } from '@eightcount/contract/routes/door';
import type { Booking } from '@eightcount/contract/schemas/bookings';
import type { Session } from '@eightcount/contract/schemas/sessions';
import { addMinutes } from 'date-fns/addMinutes';
import type { ApiClient } from '../../apiClient';
import { bookFree } from './bookings';
import { aPerson } from './people';
import { setServerTime } from './server';
import { aSession, type TestStudio } from './studios';

/** Ticks a booking on the list. The door must be open: see `goToMinute`. */
export function checkIn(staff: ApiClient, booking: Pick<Booking, 'id' | 'sessionId'>) {
  return staff.call(doorRoutes.checkIn, { params: { id: booking.sessionId }, body: { bookingId: booking.id } });
}

export function undoCheckIn(staff: ApiClient, booking: Pick<Booking, 'id' | 'sessionId'>) {
  return staff.call(doorRoutes.undoCheckIn, { params: { id: booking.sessionId, bookingId: booking.id } });
}

export function scan(staff: ApiClient, session: Session, qrToken: string) {
  return staff.call(doorRoutes.checkIn, { params: { id: session.id }, body: { qrToken } });
}

/** Without a pass, as a free guest. */
export function addWalkIn(owner: ApiClient, session: Session, client: { id: string }, pass?: { id: string } | null) {
  const body = { userId: client.id, subscriptionId: pass?.id ?? null };
  return owner.call(doorRoutes.addWalkIn, { params: { id: session.id }, body });
}

export async function rosterOf(staff: ApiClient, session: Session) {
  return (await staff.call(doorRoutes.roster, { params: { id: session.id } })).items;
}

/** Stops the server's clock so many minutes after the session's start, or before it if negative. */
export function goToMinute(minutes: number, session: Session) {
  return setServerTime(addMinutes(session.startsAt, minutes));
}

/** Ana's ticket for a free session, with the server's clock 30 minutes before its start. */
export async function aTicketAtTheDoor(studio: TestStudio, options: Parameters<typeof aSession>[1] = {}) {
  const session = await aSession(studio, { priceCents: 0, ...options });
  const dancer = await aPerson({ displayName: 'Ana Alvarez' });
  const ticket = await bookFree(dancer, session);
  await goToMinute(-30, session);
  return { studio, owner: studio.owner, session, dancer, ticket };
}
