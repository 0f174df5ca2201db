import { whyListIsClosed, whyScanningIsClosed } from '@eightcount/contract/rules/checkIn';
import type { Roster } from '@eightcount/contract/schemas/door';
import type { Context } from '../../core/context';
import { orNotFound } from '../../core/refusal';
import { listRosterRows } from '../../queries/door/roster';
import { findSessionDetails } from '../../queries/sessions/details';
import { presentSession } from '../sessions/present';
import { presentRosterEntry } from './present';
import { doorRoleOf } from './role';

export async function getRoster(context: Context, staffId: string, sessionId: string): Promise<Roster> {
  const session = orNotFound(await findSessionDetails(context.db, sessionId));
  const rows = await listRosterRows(context.db, sessionId);
  const role = await doorRoleOf(context, staffId, session.studioId);
  const now = context.clock.now();

  return {
    session: presentSession(context, session),
    isOwner: role === 'owner',
    canScan: session.status !== 'cancelled' && whyScanningIsClosed(session, role, now) === null,
    whyListIsClosed: whyListIsClosed(session, role, now),
    items: rows.map((row) => presentRosterEntry(context, row)),
    nextCursor: null,
  };
}
