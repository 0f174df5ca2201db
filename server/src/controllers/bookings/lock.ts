import { spotsLeft } from '@eightcount/contract/rules/spots';
import type { Context } from '../../core/context';
import { orNotFound } from '../../core/refusal';
import type { Transaction } from '../../core/transaction';
import { findActiveBooking, findBooking, findStanding, type BookingRow } from '../../queries/bookings/bookings';
import type { SessionDetails } from '../../queries/sessions/details';
import { withLockedSession, withUncountedSession } from '../sessions/lock';
import { serveWaitlist } from './waitlist';

/** Locks a booking's session, and reads the booking again: another request may have got there first. */
export function withLockedBooking<Result>(
  context: Context,
  { id, sessionId }: Pick<BookingRow, 'id' | 'sessionId'>,
  work: (tx: Transaction, booking: BookingRow, session: SessionDetails) => Promise<Result>,
): Promise<Result> {
  return withLockedSession(context, sessionId, async (tx, session) =>
    work(tx, orNotFound(await findBooking(tx.db, id)), session),
  );
}

/**
 * Locks a session for someone who wants a spot, and reads their active booking. Where no cards are taken, a spot can be
 * free while others wait for want of a pass. One who has a pass by now goes first, in a transaction that a refusal of
 * the newcomer can't undo.
 */
export async function afterThoseWaiting<Result extends object>(
  context: Context,
  { userId, sessionId }: Pick<BookingRow, 'userId' | 'sessionId'>,
  work: (tx: Transaction, existing: BookingRow | undefined, session: SessionDetails) => Promise<Result>,
): Promise<Result> {
  const result = await withUncountedSession(context, sessionId, async (tx, uncounted) => {
    const { spotsTaken, isAnyoneWaiting, hasBooking } = orNotFound(await findStanding(tx.db, userId, sessionId));
    const session = { ...uncounted, spotsTaken };
    const existing = hasBooking ? await findActiveBooking(tx.db, userId, sessionId) : undefined;
    const mayBeOwed = isAnyoneWaiting && spotsLeft(session.capacity, session.spotsTaken) > 0;
    if (mayBeOwed && (await serveWaitlist(tx, session))) return null;
    return work(tx, existing, session);
  });
  return result ?? afterThoseWaiting(context, { userId, sessionId }, work);
}
