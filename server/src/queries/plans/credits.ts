import type { CreditReason } from '@eightcount/contract/schemas/plans';
import { sql } from 'kysely';
import type { Database } from '../../core/database';
import type { Row } from '../../core/tables';
import type { Paging } from '../pagedBy';

export interface CreditChange {
  id?: string;
  subscriptionId: string;
  delta: number;
  reason: CreditReason;
  bookingId?: string;
  note?: string;
}

/** Writes the history and the balances in one statement, so that the two can't drift apart. */
export async function applyCreditChanges(db: Database, changes: CreditChange[], now: Date): Promise<void> {
  const column = <Key extends keyof CreditChange>(key: Key): unknown[] => changes.map((change) => change[key] ?? null);

  await sql`
    with written as (
      insert into credit_changes (id, subscription_id, delta, reason, booking_id, note, created_at)
      select coalesce(change.id, gen_random_uuid()), subscription_id, delta, reason, booking_id, change.note,
        ${now}::timestamptz
      from unnest(
        ${column('id')}::uuid[], ${column('subscriptionId')}::uuid[], ${column('delta')}::int[],
        ${column('reason')}::text[], ${column('bookingId')}::uuid[], ${column('note')}::text[]
      ) with ordinality as change (id, subscription_id, delta, reason, booking_id, note, place)
      join subscriptions on subscriptions.id = change.subscription_id
      where subscriptions.credits_left is not null
      order by place
      returning subscription_id, delta
    )
    update subscriptions set credits_left = credits_left + total.delta
    from (select subscription_id, sum(delta) as delta from written group by subscription_id) as total
    where subscriptions.id = total.subscription_id
  `.execute(db);
}

export function findCreditChange(db: Database, id: string): Promise<Row<'creditChanges'> | undefined> {
  return db.selectFrom('creditChanges').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Newest first. */
export function listCreditChanges(
  db: Database,
  subscriptionId: string,
  { after, limit }: Paging,
): Promise<(Row<'creditChanges'> & { sessionTitle: string | null })[]> {
  let query = db
    .selectFrom('creditChanges')
    .leftJoin('bookings', 'bookings.id', 'creditChanges.bookingId')
    .leftJoin('sessions', 'sessions.id', 'bookings.sessionId')
    .selectAll('creditChanges')
    .select('sessions.title as sessionTitle')
    .where('creditChanges.subscriptionId', '=', subscriptionId);
  if (after) {
    const lastSeen = db.selectFrom('creditChanges').select('serial').where('id', '=', after.id);
    query = query.where('creditChanges.serial', '<', lastSeen);
  }
  return query.orderBy('creditChanges.serial', 'desc').limit(limit).execute();
}
