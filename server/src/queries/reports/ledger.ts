import { sql } from 'kysely';
import type { Database } from '../../core/database';
import type { Span } from './span';

export interface LedgerLine {
  at: Date;
  kind: 'payment' | 'refund' | 'pending_refund' | 'failed_refund';
  paidCents: number;
  refundedCents: number;
  currency: string;
  providerRef: string;
  /** Both are null for a deleted account. */
  clientId: string | null;
  clientName: string | null;
  /** The session's title or the pass's name. Null for a payment that bought nothing. */
  item: string | null;
  sessionStartsAt: Date | null;
}

/** Oldest first. A refund is a line at its own time, so that the books of a past month never change. */
export async function listLedger(db: Database, { studioId, from, to }: Span): Promise<LedgerLine[]> {
  const { rows } = await sql<LedgerLine>`
    with line as (
      select id as payment_id, created_at as at, 'payment' as kind, amount_cents as paid_cents, 0 as refunded_cents
      from payments
      where studio_id = ${studioId} and created_at >= ${from} and created_at < ${to}
      union all
      select payments.id, refunds.created_at,
        case (select has_failed from refund_payouts where refund_id = refunds.id)
          when false then 'refund' when true then 'failed_refund' else 'pending_refund'
        end,
        0, refunds.amount_cents
      from payments join refunds on refunds.payment_id = payments.id
      where studio_id = ${studioId} and refunds.created_at >= ${from} and refunds.created_at < ${to}
    )
    select line.at, line.kind, line.paid_cents, line.refunded_cents, payments.currency, payments.provider_ref,
      users.id as client_id, users.display_name as client_name,
      coalesce(sessions.title, subscriptions.name) as item, sessions.starts_at as session_starts_at
    from line
    join payments on payments.id = line.payment_id
    left join users on users.id = payments.user_id and users.deleted_at is null
    left join bookings on bookings.id = payments.booking_id
    left join sessions on sessions.id = bookings.session_id
    left join subscriptions on subscriptions.id = payments.subscription_id
    order by line.at, line.refunded_cents, payments.id
  `.execute(db);
  return rows;
}
