create table plans (
  id uuid primary key default gen_random_uuid(),
  studio_id uuid not null references studios,
  kind text not null check (kind in ('membership', 'pack')),
  name text not null,
  price_cents integer not null check (price_cents > 0),
  credits integer check (credits > 0),
  -- A membership's period, or how long a pack is valid.
  days integer not null check (days > 0),
  -- Null until the vendor knows the plan's present terms.
  provider_price_id text,
  created_at timestamptz not null,
  retired_at timestamptz
);
create index on plans (studio_id);
create index on plans (created_at) where provider_price_id is null and retired_at is null;

-- Every set of terms that a plan was offered on, so that a receipt buys what was paid for even after an edit.
create table plan_prices (
  provider_price_id text primary key,
  plan_id uuid not null references plans,
  name text not null,
  price_cents integer not null,
  credits integer,
  days integer not null
);

-- A pass copies its terms, so that editing the plan leaves it as it was sold. Only a bought pass has a plan.
create table subscriptions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  studio_id uuid not null references studios,
  plan_id uuid references plans,
  source text not null check (source in ('purchase', 'grant', 'return')),
  kind text not null check (kind in ('membership', 'pack')),
  name text not null,
  -- Why the studio granted it.
  note text,
  price_cents integer,
  -- What the pass, and each renewal of it, starts with. Null means unlimited.
  credits integer,
  credits_left integer check (credits_left >= 0),
  status text not null default 'active' check (status in ('active', 'past_due', 'cancelling', 'ended')),
  period_start timestamptz not null,
  period_end timestamptz not null,
  -- The first payment, by which the vendor knows a membership.
  provider_ref text unique,
  -- The payment for the running period.
  payment_ref text,
  renewal_stopped_at timestamptz,
  -- When to ask the vendor about a membership next, and when to warn of unused credits.
  check_at timestamptz,
  warn_at timestamptz,
  created_at timestamptz not null,
  check ((credits is null) = (credits_left is null))
);
create index on subscriptions (user_id, studio_id);
create index on subscriptions (studio_id, user_id);
create index on subscriptions (period_end) where status <> 'ended';
create index on subscriptions (check_at) where check_at is not null;
create index on subscriptions (warn_at) where warn_at is not null;
