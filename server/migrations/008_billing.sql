-- Rows of these tables are only ever added.

create table payments (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  -- Null for a payment for something that we have no record of, which is refunded.
  studio_id uuid references studios,
  booking_id uuid references bookings,
  subscription_id uuid references subscriptions,
  provider_ref text not null unique,
  amount_cents integer not null check (amount_cents >= 0),
  currency text not null,
  created_at timestamptz not null
);
create index on payments (studio_id, created_at);
create index on payments (user_id);
create index on payments (booking_id) where booking_id is not null;
create index on payments (subscription_id) where subscription_id is not null;

create table refunds (
  id uuid primary key default gen_random_uuid(),
  payment_id uuid not null unique references payments,
  amount_cents integer not null check (amount_cents > 0),
  created_at timestamptz not null
);

-- A refund is pending until the provider has paid it out, or has refused to for good.
create table refund_payouts (
  refund_id uuid primary key references refunds,
  has_failed boolean not null default false,
  created_at timestamptz not null
);
