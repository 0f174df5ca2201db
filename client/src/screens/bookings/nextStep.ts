import { whyBookingIsClosed } from '@eightcount/contract/rules/booking';
import type { Booking } from '@eightcount/contract/schemas/bookings';
import type { Session } from '@eightcount/contract/schemas/sessions';

export type NextStep = 'show_booking' | 'book' | 'join_waitlist' | 'session_cancelled' | 'session_started';

/** What a dancer can do about a session, given their own active booking of it. */
export function nextStep(session: Session, own: Booking | null, now: Date): NextStep {
  if (own) return own.status === 'pending_payment' ? 'book' : 'show_booking';

  const closed = whyBookingIsClosed({ status: session.status, startsAt: new Date(session.startsAt) }, now);
  return closed ?? (session.spotsLeft === 0 ? 'join_waitlist' : 'book');
}
