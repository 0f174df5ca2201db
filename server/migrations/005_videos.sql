create table videos (
  id uuid primary key default gen_random_uuid(),
  creator_id uuid not null references users,
  studio_id uuid references studios,
  session_id uuid references sessions,
  storage_key text,
  thumb_key text,
  duration_sec double precision,
  style_ids text[] not null,
  caption text not null,
  status text not null check (status in ('processing', 'ready', 'failed', 'removed')),
  like_count integer not null default 0,
  created_at timestamptz not null
);
create index on videos (creator_id, created_at, id);
create index on videos (session_id) where session_id is not null;
