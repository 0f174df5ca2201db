create table studios (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users,
  name text not null,
  bio text not null,
  picture_key text,
  address text not null,
  lat double precision not null,
  lng double precision not null,
  timezone text not null,
  currency text not null,
  payout_account_id text,
  cancel_window_hours integer not null default 12,
  created_at timestamptz not null,
  closed_at timestamptz
);
create index on studios (owner_id);

create table rooms (
  id uuid primary key default gen_random_uuid(),
  studio_id uuid not null references studios,
  name text not null
);
create unique index on rooms (studio_id, lower(name));

-- An invitation names only an address. It gains its teacher when they accept.
create table studio_teachers (
  id uuid primary key default gen_random_uuid(),
  studio_id uuid not null references studios,
  email text not null,
  teacher_id uuid references users,
  status text not null check (status in ('invited', 'active')),
  can_check_in boolean not null default false,
  created_at timestamptz not null,
  notified_at timestamptz,
  mailed_at timestamptz,
  -- A declined invitation stays, or its going would tell the studio that the address has an account.
  declined_at timestamptz,
  unique (studio_id, email),
  check ((status = 'active') = (teacher_id is not null))
);
create index on studio_teachers (email);
create unique index on studio_teachers (teacher_id, studio_id);
