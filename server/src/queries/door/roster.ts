import { sql, type InferResult } from 'kysely';
import type { Database } from '../../core/database';

/** For a query that has `bookings` and their `sessions` in it. */
export const isFirstVisit = sql<boolean>`not exists (
  select from bookings as visit
  join sessions as visited on visited.id = visit.session_id
  where visit.user_id = bookings.user_id and visit.status = 'attended'
    and visited.studio_id = sessions.studio_id and visited.starts_at < sessions.starts_at
)`;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely derives the row's type from this.
function selectRosterRows(db: Database) {
  return db
    .selectFrom('bookings')
    .innerJoin('sessions', 'sessions.id', 'bookings.sessionId')
    .innerJoin('users', 'users.id', 'bookings.userId')
    .select([
      'bookings.id',
      'bookings.userId',
      'bookings.sessionId',
      'bookings.status',
      'bookings.payMethod',
      'bookings.checkedInAt',
      'sessions.studioId',
      'sessions.title',
      'sessions.startsAt',
      'users.displayName',
      'users.avatarKey',
      isFirstVisit.as('isFirstTimer'),
    ]);
}

export type RosterRow = InferResult<ReturnType<typeof selectRosterRows>>[number];

export function listRosterRows(db: Database, sessionId: string): Promise<RosterRow[]> {
  return selectRosterRows(db)
    .where('bookings.sessionId', '=', sessionId)
    .where('bookings.status', '<>', sql.lit('cancelled'))
    .orderBy('bookings.createdAt')
    .orderBy('bookings.id')
    .execute();
}

export function findRosterRow(db: Database, bookingId: string): Promise<RosterRow | undefined> {
  return selectRosterRows(db).where('bookings.id', '=', bookingId).executeTakeFirst();
}

export function findRosterRowByToken(db: Database, qrToken: string): Promise<RosterRow | undefined> {
  return selectRosterRows(db).where('bookings.qrToken', '=', qrToken).executeTakeFirst();
}
