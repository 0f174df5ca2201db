import { addMinutes } from 'date-fns/addMinutes';
import type { BookingStatus } from '../schemas/bookings';
import type { DoorObstacle } from '../schemas/door';

export const DOOR_OPENS_BEFORE_MIN = 60;
export const CLOSE_OUT_AFTER_MIN = 60;

/** Those who are expected, or have come. */
export const ATTENDEE_STATUSES: readonly BookingStatus[] = ['confirmed', 'attended'];

/** A session's staff: its studio's owner, or its teacher, with or without the right to check people in. */
export type DoorRole = 'owner' | 'teacher_at_door' | 'teacher';

interface Timed {
  startsAt: Date;
  durationMin: number;
}

/** A teacher is busy until the end, so the list stays open until the close-out. The owner can correct it for ever. */
export function whyListIsClosed({ startsAt, durationMin }: Timed, role: DoorRole, now: Date): DoorObstacle | null {
  if (role === 'teacher') return 'check_in_not_allowed';
  if (now < addMinutes(startsAt, -DOOR_OPENS_BEFORE_MIN)) return 'check_in_too_early';
  if (role !== 'owner' && now >= addMinutes(startsAt, durationMin + CLOSE_OUT_AFTER_MIN)) return 'check_in_too_late';
  return null;
}

/** Scanning opens with the list, and stops at the session's end. */
export function whyScanningIsClosed(session: Timed, role: DoorRole, now: Date): DoorObstacle | null {
  const hasEnded = now > addMinutes(session.startsAt, session.durationMin);
  return whyListIsClosed(session, role, now) ?? (hasEnded ? 'check_in_too_late' : null);
}

/** Why a booking can't be checked in, whatever the time. */
export function whyTicketIsRefused(
  status: BookingStatus,
): 'already_checked_in' | 'ticket_cancelled' | 'not_a_ticket' | null {
  if (status === 'attended') return 'already_checked_in';
  if (status === 'cancelled') return 'ticket_cancelled';
  if (status === 'pending_payment' || status === 'waitlisted') return 'not_a_ticket';
  return null;
}
