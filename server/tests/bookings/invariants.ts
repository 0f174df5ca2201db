import { sql } from 'kysely';
import { server } from '../support/server';

const taken = sql`(
  select count(*) from bookings
  where session_id = sessions.id and status in ('pending_payment', 'confirmed', 'attended', 'no_show')
)`;

// The fake vendor charges nothing for a hold that staff have meanwhile turned into a guest's ticket.
const keptPayments = sql`(
  select count(*) from payments
  where booking_id = bookings.id and amount_cents > 0 and not exists (select from refunds where payment_id = payments.id)
)`;

/** Each query finds the rows that break one promise. They are written apart from the server's own. */
function queriesAt(now) {
  return {
    'a session is oversold': sql`select from sessions where ${taken} > capacity`,
    'a spot is free while someone waits': sql`
      select from sessions join bookings as waiting on waiting.session_id = sessions.id
      where waiting.status = 'waitlisted' and starts_at > ${now} and ${taken} < capacity`,
    'a cancelled session has a booking': sql`
      select from sessions join bookings on session_id = sessions.id
      where sessions.status = 'cancelled' and bookings.status <> 'cancelled'`,
    'credits differ from their history': sql`
      select from subscriptions
      where credits_left <> (select coalesce(sum(delta), 0) from credit_changes where subscription_id = subscriptions.id)`,
    'a credit is spent without a ticket or a late cancellation, or the reverse': sql`
      select from bookings
      where (select -coalesce(sum(delta), 0) from credit_changes where booking_id = bookings.id)
        <> (pay_method = 'credit' and (status <> 'cancelled' or is_late_cancellation))::int`,
    'money is kept without a ticket or a late cancellation, or the reverse': sql`
      select from bookings
      where ${keptPayments}
        <> (pay_method = 'card' and (status in ('confirmed', 'attended', 'no_show') or is_late_cancellation))::int`,
    'a payment has no booking, pass or refund': sql`
      select from payments
      where booking_id is null and subscription_id is null
        and not exists (select from refunds where payment_id = payments.id)`,
  };
}

export async function brokenPromises() {
  const checks = Object.entries(queriesAt(server.clock.now())).map(
    ([name, query]) => sql`select ${sql.lit(name)} as name where exists (${query})`,
  );
  const { rows } = await sql.join(checks, sql` union all `).execute(server.context.db);
  return rows.map((row) => row.name);
}

const lines = (entries) => entries.map(({ providerRef, amountCents }) => `${providerRef} ${amountCents}`).sort();

export async function ourBooks() {
  const payments = server.context.db.selectFrom('payments').select('providerRef');
  const refunds = payments.innerJoin('refunds', 'refunds.paymentId', 'payments.id');
  return {
    payments: lines(await payments.select('amountCents').execute()),
    refunds: lines(await refunds.select('refunds.amountCents').execute()),
  };
}

export function providersBooks() {
  return { payments: lines([...server.billing.books.receipts.values()]), refunds: lines(server.billing.refunds) };
}
