create table repeat_rules (
  id uuid primary key default gen_random_uuid(),
  studio_id uuid not null references studios
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  studio_id uuid not null references studios,
  teacher_id uuid references users,
  room_id uuid references rooms,
  repeat_rule_id uuid references repeat_rules,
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
  check (ends_at - starts_at = make_interval(mins => duration_min))
);
create index on sessions (studio_id, starts_at);
create index on sessions (teacher_id, starts_at) where teacher_id is not null;
create index on sessions (repeat_rule_id, starts_at) where repeat_rule_id is not null;
