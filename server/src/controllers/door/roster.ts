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

  return {
    session: presentSession(context, session),
    role: await doorRoleOf(context, staffId, session.studioId),
    items: rows.map((row) => presentRosterEntry(context, row)),
    nextCursor: null,
  };
}
