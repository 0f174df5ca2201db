create table comments (
  id uuid primary key default gen_random_uuid(),
  video_id uuid not null references videos on delete cascade,
  author_id uuid not null references users,
  -- The comment that began the thread. Replies don't nest further.
  parent_id uuid references comments on delete cascade,
  text text not null,
  at_sec double precision,
  created_at timestamptz not null
);
create index on comments (video_id) include (id, author_id, parent_id);
create index on comments (video_id, created_at, id) where parent_id is null;
create index on comments (parent_id, created_at, id) where parent_id is not null;
create index on comments (author_id);

create table blocks (
  user_id uuid not null references users,
  blocked_id uuid not null references users,
  created_at timestamptz not null,
  primary key (user_id, blocked_id),
  check (user_id <> blocked_id)
);
create index on blocks (blocked_id);

create table content_reports (
  id uuid primary key default gen_random_uuid(),
  reporter_id uuid not null references users,
  kind text not null check (kind in ('video', 'comment', 'profile')),
  -- A video, a comment, a user or a studio.
  target_id uuid not null,
  reason text not null,
  note text not null,
  created_at timestamptz not null,
  reviewed_at timestamptz,
  unique (reporter_id, target_id)
);
create index on content_reports (created_at, id) where reviewed_at is null;
create index on content_reports (target_id, created_at, id) where reviewed_at is null;

create index on users (posting_stopped_at, id) where posting_stopped_at is not null;
