import type { Booking, BookingsQuery } from '@eightcount/contract/schemas/bookings';
import type { Page } from '@eightcount/contract/schemas/common';
import type { Context } from '../../core/context';
import { readCursor, toPage } from '../../core/paging';
import { orNotFound, Refusal } from '../../core/refusal';
import { findActiveBooking, findBooking, type BookingRow } from '../../queries/bookings/bookings';
import { findBookingDetails, listBookingsOfUser } from '../../queries/bookings/details';
import { findSessionDetails } from '../../queries/sessions/details';
import { presentBooking } from './present';

export async function requireOwnBooking({ db }: Context, userId: string, bookingId: string): Promise<BookingRow> {
  const booking = await findBooking(db, bookingId);
  if (booking?.userId !== userId) throw new Refusal('not_found');
  return booking;
}

export async function getOwnBooking(context: Context, userId: string, bookingId: string): Promise<Booking> {
  const booking = orNotFound(await findBookingDetails(context.db, userId, bookingId));
  return presentBooking(context, booking, orNotFound(await findSessionDetails(context.db, booking.sessionId)));
}

export async function getOwnBookingOfSession(
  context: Context,
  userId: string,
  sessionId: string,
): Promise<{ booking: Booking | null }> {
  const active = await findActiveBooking(context.db, userId, sessionId);
  return { booking: active ? await getOwnBooking(context, userId, active.id) : null };
}

export async function listOwnBookings(
  context: Context,
  userId: string,
  { when, cursor, limit }: BookingsQuery,
): Promise<Page<Booking>> {
  const bookings = await listBookingsOfUser(context.db, userId, {
    isUpcoming: when === 'upcoming',
    now: context.clock.now(),
    after: readCursor(cursor),
    limit: limit + 1,
  });
  return toPage(
    bookings,
    limit,
    (booking) => booking.session.startsAt,
    (booking) => presentBooking(context, booking, booking.session),
  );
}
