create table bookings (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  session_id uuid not null references sessions,
  subscription_id uuid references subscriptions,
  -- The video whose Book button led here.
  video_id uuid references videos,
  pay_method text not null check (pay_method in ('credit', 'card', 'free')),
  status text not null
    check (status in ('pending_payment', 'confirmed', 'waitlisted', 'cancelled', 'attended', 'no_show')),
  price_cents integer not null,
  cancel_window_hours integer not null,
  qr_token text not null unique,
  hold_expires_at timestamptz,
  checked_in_at timestamptz,
  -- Stays set after a promotion, as the record of demand.
  waitlisted_at timestamptz,
  cancelled_at timestamptz,
  is_late_cancellation boolean not null default false,
  created_at timestamptz not null
);
create unique index one_active_booking on bookings (user_id, session_id) where status <> 'cancelled';
create index on bookings (session_id, status);
create index on bookings (user_id);
create index on bookings (hold_expires_at) where status = 'pending_payment';
