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
create index unread_notifications on notifications (user_id) where read_at is null;

create table muted_topics (
  user_id uuid not null references users,
  topic text not null,
  primary key (user_id, topic)
);

-- A phone belongs to the sign-in that registered it last, and is forgotten with it.
create table push_devices (
  device_token text primary key,
  token_id uuid not null unique references tokens on delete cascade
);
