create table videos (
  id uuid primary key default gen_random_uuid(),
  creator_id uuid not null references users,
  -- Set when an owner posts in their studio's name.
  studio_id uuid references studios,
  session_id uuid references sessions,
  -- Chosen by the phone, so that a retried upload finds the video of its first try.
  upload_id uuid,
  trim_start_sec double precision not null default 0,
  trim_end_sec double precision,
  encoder_crashes integer not null default 0,
  storage_key text,
  thumb_key text,
  duration_sec integer,
  width integer,
  height integer,
  size_bytes integer,
  style_ids text[] not null check (cardinality(style_ids) > 0),
  caption text not null,
  status text not null check (status in ('processing', 'ready', 'failed', 'removed')),
  failure_reason text,
  like_count integer not null default 0 check (like_count >= 0),
  created_at timestamptz(3) not null
);
create unique index on videos (creator_id, upload_id) where upload_id is not null;
create index on videos (created_at, id) where status = 'ready';
-- These two hold every column that Following filters by, so that it picks a page without reading the table.
create index on videos (creator_id, created_at, id) include (status, studio_id, style_ids);
create index on videos (studio_id, created_at, id) include (status, creator_id, style_ids) where studio_id is not null;
create index on videos (session_id, created_at, id) include (status) where session_id is not null;

-- The ready videos of each style, newest first. It stands in for an index: one on an array can't give an order.
create table video_styles (
  video_id uuid not null references videos,
  style_id text not null,
  created_at timestamptz(3) not null,
  primary key (video_id, style_id)
);
create index on video_styles (style_id, created_at, video_id);

create table likes (
  user_id uuid not null references users,
  video_id uuid not null references videos,
  created_at timestamptz(3) not null,
  primary key (user_id, video_id)
);
create index on likes (video_id);

create table saves (
  user_id uuid not null references users,
  video_id uuid not null references videos,
  created_at timestamptz(3) not null,
  primary key (user_id, video_id)
);
create index on saves (user_id, created_at, video_id);
create index on saves (video_id);
