-- The great-circle distance, by the haversine formula.
create function distance_km(lat1 float8, lng1 float8, lat2 float8, lng2 float8) returns float8
language sql immutable parallel safe
return 2 * 6371 * asin(least(1, sqrt(
  sin(radians(lat2 - lat1) / 2) ^ 2 + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lng2 - lng1) / 2) ^ 2
)));

create index studios_by_latitude on studios (lat) include (lng, id, timezone) where closed_at is null;

-- These hold every column that a filter reads, so that a session that doesn't match is never fetched.
create index listed_sessions on sessions (cell, starts_at, id)
  include (studio_id, teacher_id, kind, level, price_cents) where is_public and status = 'scheduled';
create index listed_sessions_by_style on sessions (cell, style_id, starts_at, id)
  include (studio_id, teacher_id, kind, level, price_cents) where is_public and status = 'scheduled';

-- The words of a text, without case and accents.
create function search_words(phrase text) returns text[]
language sql immutable parallel safe
return array_remove(regexp_split_to_array(lower(unaccent('unaccent', phrase)), '[[:space:][:punct:]]+'), '');

-- A word's first seven letters, whole and with each one left out. Two words share such a key when a letter is wrong,
-- missing, extra or swapped: "house" and "huose" share "~hose". Numbers and very short words have none.
create function typo_keys(word text) returns text[]
language sql immutable parallel safe
return array(
  select '~' || rest
  from left(word, 7) as head, generate_series(1, length(head) + 1) as gap, overlay(head placing '' from gap for 1) as rest
  where length(rest) >= 3 and word !~ '\d'
);

-- All that finds a name: how each word begins, how it ends ("Kindertanz"), and its typos. "K-Pop" is also "kpop".
create function search_keys(name text) returns text[]
language sql immutable parallel safe cost 2000
return array(
  select distinct key
  from (select unnest(search_words(name)) union select unnest(search_words(translate(name, '-''’.', '')))) as words (word),
  lateral (
    select left(word, size) from generate_series(1, length(word)) as size
    union all select right(word, size) from generate_series(4, length(word) - 3) as size
    union all select unnest(typo_keys(word))
  ) as keys (key)
);

-- Without fastupdate, no search has to read through a backlog of new entries.
create index teachers_by_name on users using gin ((search_keys(display_name) collate "C")) with (fastupdate = off)
  where roles && '{teacher,owner}' and deleted_at is null;
create index studios_by_name on studios using gin ((search_keys(name) collate "C")) with (fastupdate = off);

-- Each title of a studio once, however many dates it has. The triggers below keep it true to the sessions.
create table session_titles (
  studio_id uuid not null,
  title text not null,
  style_id text not null,
  cell integer not null,
  primary key (studio_id, title, style_id, cell)
);
create index session_titles_by_name on session_titles
  using gin ((search_keys(title || ' ' || style_id) collate "C"), (array[cell])) with (fastupdate = off);

create function add_session_titles() returns trigger language plpgsql as $$
begin
  insert into session_titles select distinct studio_id, title, style_id, cell from added on conflict do nothing;
  return null;
end $$;

create trigger add_session_titles after insert on sessions
  referencing new table as added for each statement execute function add_session_titles();

create function replace_session_title() returns trigger language plpgsql as $$
begin
  insert into session_titles values (new.studio_id, new.title, new.style_id, new.cell) on conflict do nothing;
  delete from session_titles
  where (studio_id, title, style_id, cell) = (old.studio_id, old.title, old.style_id, old.cell) and not exists (
    select from sessions where (studio_id, title, style_id, cell) = (old.studio_id, old.title, old.style_id, old.cell)
  );
  return null;
end $$;

create trigger replace_session_title after update of title, style_id, cell on sessions
  for each row when ((old.title, old.style_id, old.cell) <> (new.title, new.style_id, new.cell))
  execute function replace_session_title();
