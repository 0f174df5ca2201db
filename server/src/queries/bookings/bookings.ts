import { sql } from 'kysely';
import type { Database } from '../../core/database';
import type { NewRow, Row, RowChanges } from '../../core/tables';
import { anyOf } from '../anyOf';
import { enrolClient } from '../clients/enrol';
import { spotsTaken } from '../sessions/details';

export type BookingRow = Row<'bookings'>;

/** Also makes the dancer one of the studio's clients. */
export function insertBooking(
  db: Database,
  studioId: string,
  { videoId, ...booking }: NewRow<'bookings'>,
): Promise<BookingRow> {
  // A video that is gone shouldn't cost the dancer their spot.
  const knownVideoId = videoId ? db.selectFrom('videos').select('id').where('id', '=', videoId) : null;
  return db
    .with('enrolled', () => enrolClient(db, { studioId, userId: booking.userId, createdAt: booking.createdAt }))
    .insertInto('bookings')
    .values({ ...booking, videoId: knownVideoId })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateBooking(db: Database, id: string, changes: RowChanges<'bookings'>): Promise<BookingRow> {
  return db.updateTable('bookings').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();
}

export function findBooking(db: Database, id: string): Promise<BookingRow | undefined> {
  return db.selectFrom('bookings').selectAll().where('id', '=', id).executeTakeFirst();
}

export function findActiveBooking(db: Database, userId: string, sessionId: string): Promise<BookingRow | undefined> {
  return db
    .selectFrom('bookings')
    .selectAll()
    .where('userId', '=', userId)
    .where('sessionId', '=', sessionId)
    .where('status', '<>', sql.lit('cancelled'))
    .executeTakeFirst();
}

interface Standing extends Pick<Row<'sessions'>, 'status' | 'startsAt' | 'capacity'> {
  spotsTaken: number;
  isAnyoneWaiting: boolean;
  hasBooking: boolean;
}

/** How a session stands for one person, in one statement, since every booking asks. */
export async function findStanding(db: Database, userId: string, sessionId: string): Promise<Standing | undefined> {
  const { rows } = await sql<Standing>`
    select status, starts_at, capacity, ${spotsTaken} as spots_taken,
      exists (select from bookings where session_id = sessions.id and status = 'waitlisted') as is_anyone_waiting,
      exists (
        select from bookings where session_id = sessions.id and user_id = ${userId} and status <> 'cancelled'
      ) as has_booking
    from sessions where id = ${sessionId}
  `.execute(db);
  return rows[0];
}

/** Every booking that isn't cancelled, oldest first. */
export function listActiveBookings(db: Database, sessionIds: string[]): Promise<BookingRow[]> {
  return db
    .selectFrom('bookings')
    .selectAll()
    .where('sessionId', '=', anyOf(sessionIds))
    .where('status', '<>', sql.lit('cancelled'))
    .orderBy('serialNumber')
    .execute();
}
