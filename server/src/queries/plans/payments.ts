import type { PaidPeriod } from '@eightcount/contract/rules/passes';
import { sql } from 'kysely';
import type { Database } from '../../core/database';

export interface PassPayment extends PaidPeriod {
  paymentId: string;
  userId: string;
  currency: string;
}

/**
 * The payments behind a studio's current passes. A credit counts as unused while it is on the pass, on a pack of
 * returned credits that came from it, or on a booking that is yet to start.
 */
export async function listRunningPassPayments(db: Database, studioId: string, now: Date): Promise<PassPayment[]> {
  const { rows } = await sql<PassPayment>`
    with booked as (
      select bookings.subscription_id, count(*) as credits
      from sessions join bookings on bookings.session_id = sessions.id
      where sessions.studio_id = ${studioId} and sessions.starts_at > ${now}
        and bookings.status in ('confirmed', 'attended')
      group by bookings.subscription_id
    ), running as (
      select payment_ref, coalesce(sum(credits_left + coalesce(booked.credits, 0)), 0)::int as unused_credits
      from subscriptions left join booked on booked.subscription_id = subscriptions.id
      where studio_id = ${studioId} and status in ('active', 'cancelling') and period_end > ${now}
      group by payment_ref
    )
    select payments.id as payment_id, payments.user_id, payments.amount_cents, payments.currency,
      bought.credits, bought.period_start, bought.period_end, running.unused_credits
    from running
    join payments on payments.provider_ref = running.payment_ref
    join subscriptions as bought on bought.id = payments.subscription_id
  `.execute(db);
  return rows;
}
