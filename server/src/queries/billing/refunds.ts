import { sql } from 'kysely';
import type { Database } from '../../core/database';
import type { NewRow } from '../../core/tables';
import type { PaymentRow } from './payments';

export interface NewRefund {
  paymentId: string;
  amountCents: number;
}

/** Gives only the refunds that are new: a payment that has one already is passed over. */
export async function insertRefunds(db: Database, refunds: NewRefund[], now: Date): Promise<{ refundId: string }[]> {
  const paymentIds = refunds.map((refund) => refund.paymentId);
  const amounts = refunds.map((refund) => refund.amountCents);

  const { rows } = await sql<{ refundId: string }>`
    insert into refunds (payment_id, amount_cents, created_at)
    select *, ${now}::timestamptz from unnest(${paymentIds}::uuid[], ${amounts}::int[])
    on conflict (payment_id) do nothing
    returning id as refund_id
  `.execute(db);
  return rows;
}

export type PendingRefund = Pick<PaymentRow, 'amountCents' | 'providerRef' | 'userId' | 'studioId' | 'bookingId'>;

export function findPendingRefund(db: Database, refundId: string): Promise<PendingRefund | undefined> {
  return db
    .selectFrom('refunds')
    .innerJoin('payments', 'payments.id', 'refunds.paymentId')
    .leftJoin('refundPayouts', 'refundPayouts.refundId', 'refunds.id')
    .select([
      'refunds.amountCents',
      'payments.providerRef',
      'payments.userId',
      'payments.studioId',
      'payments.bookingId',
    ])
    .where('refunds.id', '=', refundId)
    .where('refundPayouts.refundId', 'is', null)
    .executeTakeFirst();
}

export async function insertPayout(db: Database, payout: NewRow<'refundPayouts'>): Promise<void> {
  await db
    .insertInto('refundPayouts')
    .values(payout)
    .onConflict((on) => on.doNothing())
    .execute();
}
