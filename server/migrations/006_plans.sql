create table plans (
  id uuid primary key default gen_random_uuid(),
  studio_id uuid not null references studios,
  kind text not null check (kind in ('membership', 'pack')),
  name text not null,
  price_cents integer not null check (price_cents >= 0),
  credits integer check (credits > 0),
  period_days integer,
  valid_days integer,
  provider_price_id text,
  created_at timestamptz not null,
  retired_at timestamptz
);
create index on plans (studio_id);

-- A pass copies its plan's terms, so that editing the plan leaves it as it was sold. A granted pass needs no plan.
create table subscriptions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  studio_id uuid not null references studios,
  plan_id uuid references plans,
  kind text not null check (kind in ('membership', 'pack')),
  name text not null,
  credits_left integer check (credits_left >= 0),
  status text not null check (status in ('active', 'past_due', 'cancelling', 'ended')),
  period_end timestamptz not null,
  provider_ref text unique,
  created_at timestamptz not null
);
create index on subscriptions (user_id, studio_id);
create index on subscriptions (studio_id, user_id);
