create table notifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  author_id uuid references users,
  kind text not null,
  payload jsonb not null,
  read_at timestamptz,
  created_at timestamptz not null
);
create index on notifications (user_id, created_at, id);
create index on notifications (author_id) where author_id is not null;
