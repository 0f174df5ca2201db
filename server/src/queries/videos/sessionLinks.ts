import type { LinkableSessionsQuery } from '@eightcount/contract/schemas/videos';
import type { Database } from '../../core/database';
import type { Position } from '../../core/paging';
import { selectSessionDetails, type SessionDetails } from '../sessions/details';

interface LinkableSessionsPage extends Omit<LinkableSessionsQuery, 'cursor'> {
  teacherId: string;
  now: Date;
  after: Position | undefined;
}

/** The sessions of the studio or, without one, of the teacher, from now outwards. */
export function pageLinkableSessions(db: Database, page: LinkableSessionsPage): Promise<SessionDetails[]> {
  const { teacherId, studioId, when, now, after, limit } = page;
  const [beyond, direction] = when === 'upcoming' ? (['>', 'asc'] as const) : (['<', 'desc'] as const);

  const query = selectSessionDetails(db)
    .where(studioId ? 'sessions.studioId' : 'sessions.teacherId', '=', studioId ?? teacherId)
    .where('sessions.startsAt', beyond, now)
    .where('sessions.status', '<>', 'cancelled')
    .orderBy('sessions.startsAt', direction)
    .orderBy('sessions.id', direction)
    .limit(limit + 1);
  if (!after) return query.execute();

  return query
    .where((eb) => eb(eb.refTuple('sessions.startsAt', 'sessions.id'), beyond, eb.tuple(after.at, after.id)))
    .execute();
}

export async function listAttendeeIds(db: Database, sessionId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('bookings')
    .select('userId')
    .where('sessionId', '=', sessionId)
    .where('status', '=', 'attended')
    .execute();
  return rows.map((row) => row.userId);
}
