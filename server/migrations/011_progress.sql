create table progress_entries (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  type text not null check (type in ('class', 'practice', 'note')),
  session_id uuid references sessions,
  video_id uuid references videos,
  -- Not minutes, or many short drills would add up to nothing.
  seconds integer not null check (seconds >= 0),
  rating integer check (rating between 1 and 5),
  note text,
  at timestamptz not null
);
create index on progress_entries (user_id, at, id);
create unique index one_entry_a_class on progress_entries (session_id, user_id) where type = 'class';

-- Rows are only ever added: one for each check-in, undo and no-show.
create table attendance_changes (
  id uuid primary key default gen_random_uuid(),
  booking_id uuid not null references bookings,
  status text not null check (status in ('confirmed', 'attended', 'no_show')),
  -- Null for what happens by itself, such as the close-out.
  staff_id uuid references users,
  created_at timestamptz not null
);
create index on attendance_changes (booking_id);

create index sessions_to_close_out on sessions (ends_at) where status = 'scheduled';
