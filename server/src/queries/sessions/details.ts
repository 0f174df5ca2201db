import { SPOT_TAKING_STATUSES } from '@eightcount/contract/rules/spots';
import { sql, type InferResult } from 'kysely';
import type { Database } from '../../core/database';
import { anyOf, literals } from '../anyOf';

/** For a query that has `sessions` in it. Spots are always counted, never stored. */
export const spotsTaken = sql<number>`(
  select count(*)::int from bookings as taken
  where taken.session_id = sessions.id and taken.status in (${sql.join(literals(SPOT_TAKING_STATUSES))})
)`;

/** Sessions with all that a reply shows of them. Callers add their own conditions. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely derives the row's type from this.
export function selectSessionDetails(db: Database) {
  return db
    .selectFrom('sessions')
    .innerJoin('studios', 'studios.id', 'sessions.studioId')
    .leftJoin('users as teachers', 'teachers.id', 'sessions.teacherId')
    .leftJoin('rooms', 'rooms.id', 'sessions.roomId')
    .selectAll('sessions')
    .select([
      'studios.name as studioName',
      'studios.pictureKey as studioPictureKey',
      'studios.address',
      'studios.lat',
      'studios.lng',
      'studios.timezone',
      'studios.cancelWindowHours',
      'teachers.displayName as teacherName',
      'teachers.avatarKey as teacherAvatarKey',
      'rooms.name as roomName',
      spotsTaken.as('spotsTaken'),
    ]);
}

export type SessionDetails = InferResult<ReturnType<typeof selectSessionDetails>>[number];

export function findSessionDetails(db: Database, id: string): Promise<SessionDetails | undefined> {
  return selectSessionDetails(db).where('sessions.id', '=', id).executeTakeFirst();
}

/** By start time. */
export function listSessionDetails(db: Database, ids: string[]): Promise<SessionDetails[]> {
  return selectSessionDetails(db)
    .where('sessions.id', '=', anyOf(ids))
    .orderBy('sessions.startsAt')
    .orderBy('sessions.id')
    .execute();
}
