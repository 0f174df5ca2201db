import type { BookingStatus, PayMethod, Returned } from '../schemas/bookings';

const HOUR_MS = 3_600_000;

/** The last moment at which cancelling returns everything. */
export function freeCancellationDeadline(
  terms: { cancelWindowHours: number; cancelsFreeUntilStart?: boolean },
  startsAt: Date,
): Date {
  return terms.cancelsFreeUntilStart ? startsAt : new Date(startsAt.getTime() - terms.cancelWindowHours * HOUR_MS);
}

export type CancellationTerms = 'free' | 'late' | 'ticket_used' | 'session_started';

/** On what terms a dancer can cancel an active booking now, or why they can't. */
export function cancellationTerms(
  { status, deadline, startsAt }: { status: BookingStatus; deadline: Date; startsAt: Date },
  now: Date,
): CancellationTerms {
  if (status === 'waitlisted' || status === 'pending_payment') return 'free';
  if (status === 'attended') return 'ticket_used';
  if (now >= startsAt) return 'session_started';
  return now <= deadline ? 'free' : 'late';
}

/** What comes back when a booking is cancelled at no cost. */
export function fullReturnOf(booking: { status: BookingStatus; payMethod: PayMethod; tookCredit: boolean }): Returned {
  if (booking.status === 'waitlisted' || booking.status === 'pending_payment') return 'nothing';
  if (booking.payMethod === 'card') return 'refund';
  return booking.tookCredit ? 'credit' : 'nothing';
}
