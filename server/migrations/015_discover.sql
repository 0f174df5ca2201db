create index studios_by_latitude on studios (lat) include (lng, id, timezone) where closed_at is null;

-- These hold every column that a filter reads, so that a session that doesn't match is never fetched.
create index listed_sessions on sessions (cell, starts_at, id)
  include (studio_id, teacher_id, kind, level, price_cents) where is_public and status = 'scheduled';
create index listed_sessions_by_style on sessions (cell, style_id, starts_at, id)
  include (studio_id, teacher_id, kind, level, price_cents) where is_public and status = 'scheduled';

-- What search finds: teachers, studios, and each title of a studio once, however many dates it has.
create table search_entries (
  -- The teacher or the studio.
  profile_id uuid not null,
  kind text not null check (kind in ('teacher', 'studio', 'session')),
  title text,
  style_id text,
  keys text[] collate "C" not null
);
create index on search_entries (profile_id);

-- Without fastupdate, no search has to read through a backlog of new entries.
create index searched_teachers on search_entries using gin (keys) with (fastupdate = off) where kind = 'teacher';
create index searched_studios on search_entries using gin (keys) with (fastupdate = off) where kind = 'studio';
create index searched_sessions on search_entries using gin (keys) with (fastupdate = off) where kind = 'session';
