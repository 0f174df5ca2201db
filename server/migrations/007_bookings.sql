create table bookings (
  id uuid primary key default gen_random_uuid(),
  -- Orders the waitlist. Two people can join within one millisecond.
  serial_number bigint generated always as identity,
  user_id uuid not null references users,
  session_id uuid not null references sessions,
  subscription_id uuid references subscriptions,
  -- The card payment that bought the ticket. Any other payment for the booking is refunded.
  payment_ref text,
  -- The video whose Book button led here.
  video_id uuid references videos,
  pay_method text not null check (pay_method in ('credit', 'card', 'free')),
  -- False on an unlimited pass.
  took_credit boolean not null default false,
  status text not null
    check (status in ('pending_payment', 'confirmed', 'waitlisted', 'cancelled', 'attended', 'no_show')),
  price_cents integer not null,
  cancel_window_hours integer not null,
  cancels_free_until_start boolean not null default false,
  qr_token text not null unique,
  -- Stays set after the hold has ended.
  hold_expires_at timestamptz,
  -- When the billing provider is next asked what was paid for this booking.
  receipt_check_at timestamptz,
  -- The start time that the reminder named, so that a moved session earns another.
  reminded_of timestamptz,
  checked_in_at timestamptz,
  -- Stays set after a promotion, as the record of demand.
  waitlisted_at timestamptz,
  cancelled_at timestamptz,
  cancel_reason text check (cancel_reason in ('by_dancer', 'by_studio', 'withdrawn', 'expired', 'waitlist_closed')),
  returned text check (returned in ('credit', 'refund', 'nothing')),
  is_late_cancellation boolean not null default false,
  created_at timestamptz not null
);
create unique index one_active_booking on bookings (user_id, session_id) where status <> 'cancelled';
create index on bookings (session_id, status);
create index on bookings (user_id);
create index on bookings (session_id, serial_number) where status = 'waitlisted';
create index on bookings (receipt_check_at) where receipt_check_at is not null;
