create extension if not exists unaccent;
create extension if not exists btree_gist;

create table users (
  id uuid primary key default gen_random_uuid(),
  -- Null once the account is deleted, so that the address can sign up again.
  email text unique,
  display_name text not null default '',
  avatar_key text,
  bio text not null default '',
  city text not null default '',
  lat double precision,
  lng double precision,
  fav_styles text[] not null default '{}',
  roles text[] not null default '{dancer}',
  language text not null default 'en',
  timezone text not null default 'UTC',
  units text not null default 'km',
  terms_accepted_at timestamptz,
  posting_stopped_at timestamptz,
  created_at timestamptz not null,
  deleted_at timestamptz
);

create table sign_in_codes (
  id uuid primary key default gen_random_uuid(),
  email_hash text not null,
  code_hash text not null,
  language text not null,
  wrong_tries integer not null default 0,
  is_used boolean not null default false,
  created_at timestamptz not null
);
create index on sign_in_codes (email_hash, created_at);

create table tokens (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  hash text not null unique,
  created_at timestamptz not null
);
create index on tokens (user_id);

create table rate_windows (
  key text not null,
  ends_at timestamptz not null,
  hits integer not null,
  primary key (key, ends_at)
);

-- Socket.IO's relay between processes keeps here what is too large for a NOTIFY.
create table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);
