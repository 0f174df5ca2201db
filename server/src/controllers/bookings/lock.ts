import type { Context } from '../../core/context';
import { orNotFound } from '../../core/refusal';
import type { Transaction } from '../../core/transaction';
import { findBooking, type BookingRow } from '../../queries/bookings/bookings';
import type { SessionDetails } from '../../queries/sessions/details';
import { withLockedSession } from '../sessions/lock';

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
