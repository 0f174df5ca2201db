create table video_sections (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  video_id uuid not null references videos on delete cascade,
  label text not null,
  start_sec double precision not null,
  end_sec double precision not null,
  check (0 <= start_sec and start_sec < end_sec)
);
create index on video_sections (video_id, user_id);
create index on video_sections (user_id);

create table video_counts (
  user_id uuid not null references users,
  video_id uuid not null references videos on delete cascade,
  bpm double precision not null,
  first_one_sec double precision not null,
  primary key (video_id, user_id)
);
create index on video_counts (user_id);

-- The videos whose creator shows their own sections and counts to everyone.
create table published_breakdowns (
  video_id uuid primary key references videos on delete cascade
);
