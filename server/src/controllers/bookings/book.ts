import { whyBookingIsClosed } from '@eightcount/contract/rules/booking';
import { CARD_HOLD_MIN, spotsLeft, TICKET_STATUSES } from '@eightcount/contract/rules/spots';
import type { Booking, NewBooking } from '@eightcount/contract/schemas/bookings';
import { addMinutes } from 'date-fns';
import type { Context } from '../../core/context';
import { orNotFound, Refusal } from '../../core/refusal';
import type { Transaction } from '../../core/transaction';
import { findStanding, type BookingRow } from '../../queries/bookings/bookings';
import type { SessionDetails } from '../../queries/sessions/details';
import { afterThoseWaiting } from './lock';
import { presentBooking } from './present';
import { getOwnBooking } from './read';
import { byCardUntil, byUsablePass, FOR_FREE, requireSpot, takeSpot, type WayToPay } from './spot';

/** A double tap, or a retry after a lost reply. */
function isRepeat({ status }: BookingRow, request: NewBooking): boolean {
  return TICKET_STATUSES.includes(status) || (status === 'pending_payment' && request.payMethod === 'card');
}

async function arrangePayment(
  tx: Transaction,
  userId: string,
  session: SessionDetails,
  request: NewBooking,
): Promise<WayToPay> {
  if (session.priceCents === 0) return FOR_FREE;
  if (request.payMethod === 'free') throw new Refusal('payment_required');
  if (request.payMethod === 'credit') return byUsablePass(tx, userId, session, request.subscriptionId);

  if (!tx.billing) throw new Refusal('payments_unavailable');
  return byCardUntil(addMinutes(tx.clock.now(), CARD_HOLD_MIN));
}

function bookUnderLock(context: Context, userId: string, sessionId: string, request: NewBooking): Promise<Booking> {
  return afterThoseWaiting(context, { userId, sessionId }, async (tx, existing, session) => {
    if (existing && isRepeat(existing, request)) return getOwnBooking(tx, userId, existing.id);

    const closed = whyBookingIsClosed(session, tx.clock.now());
    if (closed) throw new Refusal(closed);
    requireSpot(session, existing);

    const wayToPay = await arrangePayment(tx, userId, session, request);
    const booking = await takeSpot(tx, session, { userId, videoId: request.videoId, existing }, wayToPay);
    if (existing) return getOwnBooking(tx, userId, booking.id);

    // All is known of a new booking, so the lock isn't kept for reading it back.
    const details = { ...booking, waitlistPlace: null, refund: null };
    return presentBooking(tx, details, { ...session, spotsTaken: session.spotsTaken + 1 });
  });
}

/** In a rush most dancers come too late. A look without the lock tells them so side by side, and not in turn. */
export function bookSession(
  context: Context,
  userId: string,
  sessionId: string,
  request: NewBooking,
): Promise<Booking> {
  // One connection for both steps, or the whole crowd would look before the first of them had booked.
  return context.db.connection().execute(async (db) => {
    const standing = orNotFound(await findStanding(db, userId, sessionId));
    const isFull = spotsLeft(standing.capacity, standing.spotsTaken) === 0;
    if (isFull && !standing.hasBooking)
      throw new Refusal(whyBookingIsClosed(standing, context.clock.now()) ?? 'session_full');

    return bookUnderLock({ ...context, db }, userId, sessionId, request);
  });
}
