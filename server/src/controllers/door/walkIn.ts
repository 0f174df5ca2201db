import { whyListIsClosed } from '@eightcount/contract/rules/checkIn';
import type { RosterEntry, WalkIn } from '@eightcount/contract/schemas/door';
import type { Context } from '../../core/context';
import { orNotFound, Refusal } from '../../core/refusal';
import { findClient } from '../../queries/clients/clients';
import { findRosterRow } from '../../queries/door/roster';
import { afterThoseWaiting } from '../bookings/lock';
import { bookWalkIn } from '../bookings/walkIn';
import { markAttended } from './attendance';
import { presentRosterEntry } from './present';

export function addWalkIn(
  context: Context,
  ownerId: string,
  sessionId: string,
  { userId, subscriptionId }: WalkIn,
): Promise<RosterEntry> {
  return afterThoseWaiting(context, { userId, sessionId }, async (tx, existing, session) => {
    if (!(await findClient(tx.db, session.studioId, userId))) throw new Refusal('not_a_client');

    const booking = await bookWalkIn(tx, session, { userId, existing }, subscriptionId);
    const ticket = orNotFound(await findRosterRow(tx.db, booking.id));

    const isDoorOpen = whyListIsClosed(session, 'owner', tx.clock.now()) === null;
    if (!isDoorOpen || ticket.status === 'attended') return presentRosterEntry(tx, ticket);
    return markAttended(tx, session, ticket, ownerId);
  });
}
