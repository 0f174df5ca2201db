import type { Booking } from '@eightcount/contract/schemas/bookings';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../core/database';
import type { Tables } from '../../core/tables';
import { pagedBy, type Paging } from '../pagedBy';
import { readSession, sessionJson, type SessionDetails } from '../sessions/details';
import type { BookingRow } from './bookings';

/** A booking with all that its holder is shown of it. */
export type BookingDetails = BookingRow & Pick<Booking, 'waitlistPlace' | 'refund'>;

const waitlistPlace = sql<number | null>`case when bookings.status = 'waitlisted' then (
  select count(*)::int from bookings as ahead
  where ahead.session_id = bookings.session_id and ahead.status = 'waitlisted'
    and ahead.serial_number <= bookings.serial_number
) end`;

const refund = sql<Booking['refund']>`(
  select json_build_object(
    'amountCents', sum(refunds.amount_cents),
    'status', case
      when bool_or(refund_payouts.has_failed) then 'failed'
      when every(refund_payouts.refund_id is not null) then 'paid'
      else 'pending'
    end
  )
  from payments
  join refunds on refunds.payment_id = payments.id
  left join refund_payouts on refund_payouts.refund_id = refunds.id
  where payments.booking_id = bookings.id
  having count(*) > 0
)`;

// A checkout or a wait that came to nothing is no part of a dancer's history, unless money moved.
const isWorthListing = sql<boolean>`(
  bookings.status <> 'cancelled' or bookings.cancel_reason in ('by_dancer', 'by_studio') or ${refund} is not null
)`;

function selectBookingDetails(db: Database, userId: string): SelectQueryBuilder<Tables, 'bookings', BookingDetails> {
  return db
    .selectFrom('bookings')
    .selectAll('bookings')
    .select([waitlistPlace.as('waitlistPlace'), refund.as('refund')])
    .where('bookings.userId', '=', userId);
}

export function findBookingDetails(db: Database, userId: string, id: string): Promise<BookingDetails | undefined> {
  return selectBookingDetails(db, userId).where('bookings.id', '=', id).executeTakeFirst();
}

export async function listBookingsOfUser(
  db: Database,
  userId: string,
  { isUpcoming, now, ...paging }: Paging & { isUpcoming: boolean; now: Date },
): Promise<(BookingDetails & { session: SessionDetails })[]> {
  const direction = isUpcoming ? 'asc' : 'desc';
  let query = selectBookingDetails(db, userId)
    .innerJoin('sessions', 'sessions.id', 'bookings.sessionId')
    .select(sessionJson.as('session'))
    .where(sql<boolean>`(sessions.ends_at > ${now} and bookings.status <> 'cancelled')`, '=', isUpcoming);
  if (!isUpcoming) query = query.where(isWorthListing);
  const rows = await query.$call(pagedBy('sessions.startsAt', 'bookings.id', direction, paging)).execute();
  return rows.map((row) => ({ ...row, session: readSession(row.session) }));
}
