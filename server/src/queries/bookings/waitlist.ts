import { sql } from 'kysely';
import type { Database } from '../../core/database';
import { spotsTaken } from '../sessions/details';
import type { BookingRow } from './bookings';

/** First in line first. */
export function listWaiting(db: Database, sessionId: string): Promise<BookingRow[]> {
  return db
    .selectFrom('bookings')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .where('status', '=', sql.lit('waitlisted'))
    .orderBy('serialNumber')
    .execute();
}

export async function countSpotsTaken(db: Database, sessionId: string): Promise<number> {
  const { count } = await db
    .selectFrom('sessions')
    .select(spotsTaken.as('count'))
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow();
  return count;
}

export type Promotion = Pick<BookingRow, 'id' | 'status' | 'payMethod' | 'priceCents' | 'cancelsFreeUntilStart'> &
  Partial<Pick<BookingRow, 'subscriptionId' | 'tookCredit' | 'holdExpiresAt' | 'receiptCheckAt'>>;

export async function applyPromotions(db: Database, promotions: Promotion[]): Promise<BookingRow[]> {
  const { rows } = await sql<BookingRow>`
    update bookings set
      status = given.status, pay_method = given."payMethod", price_cents = given."priceCents",
      cancels_free_until_start = given."cancelsFreeUntilStart",
      subscription_id = given."subscriptionId", took_credit = given."tookCredit" is true,
      hold_expires_at = given."holdExpiresAt", receipt_check_at = given."receiptCheckAt"
    from json_to_recordset(${JSON.stringify(promotions)}) as given (
      id uuid, status text, "payMethod" text, "priceCents" int, "cancelsFreeUntilStart" boolean,
      "subscriptionId" uuid, "tookCredit" boolean, "holdExpiresAt" timestamptz, "receiptCheckAt" timestamptz
    )
    where bookings.id = given.id
    returning bookings.*
  `.execute(db);
  return rows;
}

/** Sessions where someone waits although the session has begun, or has a free spot. Soonest first. */
export async function listSessionsWithIdleWaitlist(db: Database, now: Date): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from sessions
    where id = any(array(select distinct session_id from bookings where status = 'waitlisted'))
      and (starts_at <= ${now} or ${spotsTaken} < capacity)
    order by starts_at
  `.execute(db);
  return rows.map((row) => row.id);
}
