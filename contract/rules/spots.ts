import type { BookingStatus } from '../schemas/bookings';

export const CARD_HOLD_MIN = 15;
export const OFFER_HOLD_MIN = 30;

/** Bookings that have, or had, a ticket. */
export const TICKET_STATUSES: readonly BookingStatus[] = ['confirmed', 'attended', 'no_show'];

/** A hold takes a spot until it is released, so that nobody slips in ahead of the waitlist. */
export const SPOT_TAKING_STATUSES: readonly BookingStatus[] = ['pending_payment', ...TICKET_STATUSES];

export function spotsLeft(capacity: number, spotsTaken: number): number {
  return Math.max(0, capacity - spotsTaken);
}

export function offerDeadline(startsAt: Date, now: Date): Date {
  return new Date(Math.min(now.getTime() + OFFER_HOLD_MIN * 60_000, startsAt.getTime()));
}
