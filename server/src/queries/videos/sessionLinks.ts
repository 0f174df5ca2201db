import type { LinkableSessionsQuery } from '@eightcount/contract/schemas/videos';
import type { Database } from '../../core/database';
import { pagedBy, type Paging } from '../pagedBy';
import { selectSessionDetails, type SessionDetails } from '../sessions/details';

interface LinkableSessions extends Pick<LinkableSessionsQuery, 'when' | 'studioId'> {
  teacherId: string;
  now: Date;
}

/** The sessions of the studio or, without one, of the teacher, from now outwards. */
export function listSessionsToLink(
  db: Database,
  { teacherId, studioId, when, now }: LinkableSessions,
  paging: Paging,
): Promise<SessionDetails[]> {
  return selectSessionDetails(db)
    .where(studioId ? 'sessions.studioId' : 'sessions.teacherId', '=', studioId ?? teacherId)
    .where('sessions.startsAt', when === 'upcoming' ? '>' : '<=', now)
    .where('sessions.status', '<>', 'cancelled')
    .$call(pagedBy('sessions.startsAt', 'sessions.id', when === 'upcoming' ? 'asc' : 'desc', paging))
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
