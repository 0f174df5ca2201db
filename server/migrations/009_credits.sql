-- Rows are only ever added. A pass's credits left equals the sum of its rows.
create table credit_changes (
  id uuid primary key default gen_random_uuid(),
  -- Orders the rows that share a moment, as the two of a renewal do.
  serial bigint generated always as identity,
  subscription_id uuid not null references subscriptions,
  booking_id uuid references bookings,
  delta integer not null,
  reason text not null,
  note text,
  created_at timestamptz not null
);
create index on credit_changes (subscription_id, serial);

-- A pass granted to an e-mail address. The row holds what the studio typed, and gains its user when they accept.
create table pass_grants (
  id uuid primary key default gen_random_uuid(),
  studio_id uuid not null references studios,
  email text not null,
  client_name text not null,
  kind text not null check (kind in ('membership', 'pack')),
  name text not null,
  credits integer check (credits > 0),
  period_end timestamptz not null,
  note text,
  is_imported boolean not null,
  accepted_by uuid references users,
  -- Never shown to the studio, since it would tell that the address has an account.
  is_declined boolean not null default false,
  created_at timestamptz not null
);
create index on pass_grants (email, studio_id);
create index on pass_grants (studio_id, accepted_by);
create index on pass_grants (studio_id, created_at, id) where accepted_by is null;

-- Everyone who ever booked at a studio or held one of its passes, so that listing them reads no booking history.
create table studio_clients (
  studio_id uuid not null references studios,
  user_id uuid not null references users,
  created_at timestamptz not null,
  primary key (user_id, studio_id)
);
create index on studio_clients (studio_id, created_at, user_id);
