-- A weekly series, with what its coming dates are made from. Weeks count from 0.
create table repeat_rules (
  id uuid primary key default gen_random_uuid(),
  studio_id uuid not null references studios,
  teacher_id uuid references users,
  room_id uuid references rooms on delete set null,
  title text not null,
  style_id text not null,
  level text not null,
  kind text not null,
  duration_min integer not null,
  capacity integer not null,
  price_cents integer not null,
  is_public boolean not null,
  -- Week 0 on the studio's wall clock, such as 2027-03-23T19:00.
  first_start text not null,
  -- Only ever rises, so a date that was cancelled or moved is never made again.
  next_week integer not null,
  last_week integer,
  -- When the next week's date is due to be made. Null once all are.
  extends_at timestamptz
);
create index on repeat_rules (studio_id);
create index on repeat_rules (teacher_id) where teacher_id is not null;
create index on repeat_rules (room_id) where room_id is not null;
create index on repeat_rules (extends_at) where extends_at is not null;

-- Days on the studio's own calendar, both included.
create table closures (
  id uuid primary key default gen_random_uuid(),
  studio_id uuid not null references studios,
  first_day text not null,
  last_day text not null,
  unique (studio_id, last_day, first_day),
  check (first_day <= last_day)
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  studio_id uuid not null references studios,
  teacher_id uuid references users,
  room_id uuid references rooms on delete set null,
  repeat_rule_id uuid references repeat_rules,
  series_week integer,
  title text not null,
  style_id text not null,
  level text not null check (level in ('beginner', 'intermediate', 'advanced', 'open')),
  kind text not null check (kind in ('class', 'workshop', 'event')),
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  duration_min integer not null check (duration_min between 15 and 480),
  capacity integer not null check (capacity between 1 and 500),
  price_cents integer not null check (price_cents >= 0),
  currency text not null,
  status text not null default 'scheduled' check (status in ('scheduled', 'cancelled', 'completed')),
  is_public boolean not null,
  is_moved boolean not null default false,
  -- The studio's half-degree square of the map, copied here so that one index finds the next sessions nearby.
  cell integer not null,
  created_at timestamptz not null,
  check (ends_at - starts_at = make_interval(mins => duration_min)),
  -- Deferred, so that a whole series may move onto its own old dates.
  constraint one_session_a_room exclude using gist (room_id with =, tstzrange(starts_at, ends_at) with &&)
    where (status = 'scheduled' and room_id is not null) initially deferred,
  constraint one_session_a_teacher exclude using gist (teacher_id with =, tstzrange(starts_at, ends_at) with &&)
    where (status = 'scheduled' and teacher_id is not null) initially deferred
);
create index on sessions (studio_id, starts_at, id);
create index on sessions (teacher_id, starts_at, id) where teacher_id is not null;
create index on sessions (room_id, starts_at) where room_id is not null;
create index on sessions (repeat_rule_id, starts_at) where repeat_rule_id is not null;
