import { TICKET_STATUSES } from '@eightcount/contract/rules/spots';
import type { Returned } from '@eightcount/contract/schemas/bookings';
import { sql } from 'kysely';
import type { Database } from '../../core/database';
import { anyOf, literals } from '../anyOf';
import type { BookingRow } from './bookings';

export function markCancelled(
  db: Database,
  bookings: { id: string; returned: Returned }[],
  shared: Pick<BookingRow, 'cancelReason' | 'isLateCancellation' | 'cancelledAt'>,
): Promise<BookingRow[]> {
  const ids = bookings.map((booking) => booking.id);
  const returns = bookings.map((booking) => booking.returned);

  return db
    .updateTable('bookings')
    .set({
      ...shared,
      status: 'cancelled',
      returned: sql`(${returns}::text[])[array_position(${ids}::uuid[], id)]`,
      // The hold may have been paid for without our hearing of it.
      receiptCheckAt: sql`case when status = 'pending_payment' then ${shared.cancelledAt} else receipt_check_at end`,
    })
    .where('id', '=', anyOf(ids))
    .returningAll()
    .execute();
}

export function allowFreeCancellation(db: Database, sessionIds: string[]): Promise<BookingRow[]> {
  return db
    .updateTable('bookings')
    .set({ cancelsFreeUntilStart: true })
    .where('sessionId', '=', anyOf(sessionIds))
    .where('status', 'in', literals(['pending_payment', 'confirmed']))
    .returningAll()
    .execute();
}

export function listFutureBookingsOf(db: Database, userId: string, now: Date): Promise<BookingRow[]> {
  return db
    .selectFrom('bookings')
    .innerJoin('sessions', 'sessions.id', 'bookings.sessionId')
    .selectAll('bookings')
    .where('bookings.userId', '=', userId)
    .where('bookings.status', '<>', sql.lit('cancelled'))
    .where('sessions.startsAt', '>', now)
    .orderBy('sessions.id')
    .execute();
}

interface BookingImpact {
  /** Those with an active booking, the waitlist included. Each is counted once. */
  people: number;
  refunds: number;
  refundCents: number;
  credits: number;
}

/** What cancelling these sessions would set off. */
export function countBookingImpact(db: Database, sessionIds: string[]): Promise<BookingImpact> {
  const isPaidByCard = sql`pay_method = 'card' and status in (${sql.join(literals(TICKET_STATUSES))})`;

  return db
    .selectFrom('bookings')
    .select([
      sql<number>`count(distinct user_id)::int`.as('people'),
      sql<number>`count(*) filter (where ${isPaidByCard})::int`.as('refunds'),
      sql<number>`coalesce(sum(price_cents) filter (where ${isPaidByCard}), 0)::float8`.as('refundCents'),
      sql<number>`count(*) filter (where took_credit)::int`.as('credits'),
    ])
    .where('sessionId', '=', anyOf(sessionIds))
    .where('status', '<>', sql.lit('cancelled'))
    .executeTakeFirstOrThrow();
}
