import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../core/database';
import type { NewRow, Row, RowChanges, Tables } from '../../core/tables';
import { anyOf } from '../anyOf';
import { enrolClient } from '../clients/enrol';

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

function selectActiveOf(
  db: Database,
  userId: string,
  sessionId: string,
): SelectQueryBuilder<Tables, 'bookings', BookingRow> {
  return db
    .selectFrom('bookings')
    .selectAll()
    .where('userId', '=', userId)
    .where('sessionId', '=', sessionId)
    .where('status', '<>', sql.lit('cancelled'));
}

export function findActiveBooking(db: Database, userId: string, sessionId: string): Promise<BookingRow | undefined> {
  return selectActiveOf(db, userId, sessionId).executeTakeFirst();
}

/** A person's active booking, and whether the session has a waitlist. One statement, since every booking asks. */
export async function findStanding(
  db: Database,
  userId: string,
  sessionId: string,
): Promise<{ existing: BookingRow | undefined; isAnyoneWaiting: boolean }> {
  const rows = await selectActiveOf(db, userId, sessionId)
    .unionAll(
      sql<BookingRow>`(select * from bookings where session_id = ${sessionId} and status = 'waitlisted' limit 1)`,
    )
    .execute();
  return {
    existing: rows.find((row) => row.userId === userId),
    isAnyoneWaiting: rows.some((row) => row.status === 'waitlisted'),
  };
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
