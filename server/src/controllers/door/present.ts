import type { RosterEntry } from '@eightcount/contract/schemas/door';
import type { Context } from '../../core/context';
import type { RosterRow } from '../../queries/door/roster';
import { presentPerson } from '../users/present';

export function presentRosterEntry(context: Context, row: RosterRow): RosterEntry {
  const { id, userId, sessionId, status, payMethod, subscriptionId, isFirstTimer } = row;
  return {
    id,
    userId,
    sessionId,
    status,
    payMethod,
    subscriptionId,
    isFirstTimer,
    createdAt: row.createdAt.toISOString(),
    checkedInAt: row.checkedInAt?.toISOString() ?? null,
    dancer: presentPerson(context, { ...row, id: userId }),
  };
}
