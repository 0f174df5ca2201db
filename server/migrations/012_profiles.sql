create table follows (
  user_id uuid not null references users,
  -- A teacher or a studio.
  target_id uuid not null,
  created_at timestamptz not null,
  primary key (user_id, target_id)
);
create index on follows (target_id);
create index on follows (user_id, created_at, target_id);
