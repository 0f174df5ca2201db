create table progress_entries (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  type text not null check (type in ('class', 'practice', 'note')),
  session_id uuid references sessions,
  video_id uuid references videos,
  minutes integer not null check (minutes >= 0),
  rating integer check (rating between 1 and 5),
  note text,
  at timestamptz not null
);
create index on progress_entries (user_id, at, id);
create unique index one_entry_a_class on progress_entries (user_id, session_id) where type = 'class';
