import { sql } from 'kysely';
import type { Database } from '../../core/database';
import type { Position } from '../../core/paging';
import type { NewRow, Row } from '../../core/tables';

export type BookingRow = Row<'bookings'>;

export function insertBooking(db: Database, { videoId, ...booking }: NewRow<'bookings'>): Promise<BookingRow> {
  // A video that is gone shouldn't cost the dancer their spot.
  const knownVideoId = videoId ? db.selectFrom('videos').select('id').where('id', '=', videoId) : null;
  return db
    .insertInto('bookings')
    .values({ ...booking, videoId: knownVideoId })
    .returningAll()
    .executeTakeFirstOrThrow();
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

export function listBookingsOfUser(
  db: Database,
  userId: string,
  { isUpcoming, now, after, limit }: { isUpcoming: boolean; now: Date; after?: Position; limit: number },
): Promise<(BookingRow & { startsAt: Date })[]> {
  const direction = isUpcoming ? 'asc' : 'desc';
  let query = db
    .selectFrom('bookings')
    .innerJoin('sessions', 'sessions.id', 'bookings.sessionId')
    .selectAll('bookings')
    .select('sessions.startsAt')
    .where('bookings.userId', '=', userId)
    .where(sql<boolean>`(sessions.ends_at > ${now} and bookings.status <> 'cancelled')`, '=', isUpcoming);
  if (after) {
    query = query.where(
      sql`(sessions.starts_at, bookings.id)`,
      isUpcoming ? '>' : '<',
      sql`(${after.at}, ${after.id})`,
    );
  }
  return query.orderBy('sessions.startsAt', direction).orderBy('bookings.id', direction).limit(limit).execute();
}
