import type { SessionStatus } from '../schemas/sessions';

/** Why a session takes no bookings, or null while it does. */
export function whyBookingIsClosed(
  session: { status: SessionStatus; startsAt: Date },
  now: Date,
): 'session_cancelled' | 'session_started' | null {
  if (session.status === 'cancelled') return 'session_cancelled';
  if (session.startsAt <= now) return 'session_started';
  return null;
}
