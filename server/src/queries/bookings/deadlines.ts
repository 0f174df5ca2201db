import { MAX_DURATION_MIN } from '@eightcount/contract/schemas/sessions';
import { addMinutes } from 'date-fns';
import { sql } from 'kysely';
import type { Database } from '../../core/database';
import type { BookingRow } from './bookings';

/**
 * Gives the bookings whose receipt check is due, and plans their next one.
 * A payment sheet can stay open long after its hold, so we ask again an hour and a day later.
 */
export function takeDueReceiptChecks(db: Database, now: Date): Promise<{ bookingId: string }[]> {
  const nextCheck = sql<Date | null>`(
    select min(moment)
    from unnest(array[hold_expires_at + interval '1 hour', hold_expires_at + interval '24 hours']) as moment
    where moment > ${now}
  )`;

  return db
    .updateTable('bookings')
    .set({ receiptCheckAt: nextCheck })
    .where('receiptCheckAt', '<=', now)
    .returning('id as bookingId')
    .execute();
}

/** Marks and gives the tickets for sessions that start within `leadMin`, except those booked just as lately. */
export function takeDueReminders(
  db: Database,
  now: Date,
  leadMin: number,
): Promise<Pick<BookingRow, 'id' | 'userId' | 'sessionId'>[]> {
  const latestStart = addMinutes(now, leadMin);
  // Scheduled sessions are indexed by their end.
  const latestEnd = addMinutes(latestStart, MAX_DURATION_MIN);

  return db
    .updateTable('bookings')
    .from('sessions')
    .set((eb) => ({ remindedOf: eb.ref('sessions.startsAt') }))
    .whereRef('sessions.id', '=', 'bookings.sessionId')
    .where('sessions.status', '=', sql.lit('scheduled'))
    .where('sessions.startsAt', '>', now)
    .where('sessions.startsAt', '<=', latestStart)
    .where('sessions.endsAt', '>', now)
    .where('sessions.endsAt', '<=', latestEnd)
    .where('bookings.status', '=', sql.lit('confirmed'))
    .where('bookings.createdAt', '<', sql<Date>`sessions.starts_at - make_interval(mins => ${leadMin})`)
    .whereRef('bookings.remindedOf', 'is distinct from', 'sessions.startsAt')
    .returning(['bookings.id', 'bookings.userId', 'bookings.sessionId'])
    .execute();
}
