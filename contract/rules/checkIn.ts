import { addMinutes, subMinutes } from 'date-fns';
import type { BookingStatus } from '../schemas/bookings';
import type { DoorRole } from '../schemas/door';

export const DOOR_OPENS_BEFORE_MIN = 60;
export const CLOSE_OUT_AFTER_MIN = 60;

/** Those who are expected, or have come. */
export const ATTENDEE_STATUSES: readonly BookingStatus[] = ['confirmed', 'attended'];

interface Timed {
  startsAt: Date;
  durationMin: number;
}

export type Mistiming = 'check_in_too_early' | 'check_in_too_late';

export function doorOpensAt({ startsAt }: Timed): Date {
  return subMinutes(startsAt, DOOR_OPENS_BEFORE_MIN);
}

export function closeOutAt({ startsAt, durationMin }: Timed): Date {
  return addMinutes(startsAt, durationMin + CLOSE_OUT_AFTER_MIN);
}

/** A ticket can be scanned from an hour before the start until the end. */
export function whyScanningIsClosed(session: Timed, now: Date): Mistiming | null {
  if (now < doorOpensAt(session)) return 'check_in_too_early';
  if (now > addMinutes(session.startsAt, session.durationMin)) return 'check_in_too_late';
  return null;
}

/** A teacher is busy until the end, so the list stays open until the close-out. The owner can correct it for ever. */
export function whyListIsClosed(session: Timed, role: DoorRole, now: Date): Mistiming | null {
  if (now < doorOpensAt(session)) return 'check_in_too_early';
  if (role !== 'owner' && now >= closeOutAt(session)) return 'check_in_too_late';
  return null;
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
