-- Rows are only ever added. A pass's credits left equals the sum of its rows.
create table credit_changes (
  id uuid primary key default gen_random_uuid(),
  subscription_id uuid not null references subscriptions,
  booking_id uuid references bookings,
  delta integer not null,
  reason text not null,
  note text,
  created_at timestamptz not null
);
create index on credit_changes (subscription_id, created_at, id);
