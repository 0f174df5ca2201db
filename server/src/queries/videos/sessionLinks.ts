import type { LinkableSessionsQuery } from '@eightcount/contract/schemas/videos';
import { sql } from 'kysely';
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

/** Those who were checked in at the session, and haven't heard of this video yet. */
export async function listAttendeesToTell(db: Database, sessionId: string, videoId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('bookings')
    .select('userId')
    .where('sessionId', '=', sessionId)
    .where('status', '=', 'attended')
    .where(
      sql<boolean>`not exists (
        select from notifications
        where user_id = bookings.user_id and kind = 'class_video' and payload ->> 'videoId' = ${videoId}
      )`,
    )
    .execute();
  return rows.map((row) => row.userId);
}
