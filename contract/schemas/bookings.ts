import { z } from 'zod';
import { id, instant, pageQuery } from './common';
import { session } from './sessions';

export const payMethod = z.enum(['credit', 'card', 'free']);
export type PayMethod = z.output<typeof payMethod>;

export const bookingStatus = z.enum(['pending_payment', 'confirmed', 'waitlisted', 'cancelled', 'attended', 'no_show']);
export type BookingStatus = z.output<typeof bookingStatus>;

/** A dancer cancels a ticket, but withdraws from a waitlist, an offer or an unpaid hold. */
const cancelReason = z.enum(['by_dancer', 'by_studio', 'withdrawn', 'expired', 'waitlist_closed']);
export type CancelReason = z.output<typeof cancelReason>;

const returned = z.enum(['credit', 'refund', 'nothing']);
export type Returned = z.output<typeof returned>;

export const booking = z.object({
  id,
  userId: id,
  sessionId: id,
  subscriptionId: id.nullable(),
  /** The `providerRef` of the card payment that bought the ticket. */
  paymentRef: z.string().nullable(),
  payMethod,
  /** False on an unlimited pass. */
  tookCredit: z.boolean(),
  status: bookingStatus,
  priceCents: z.int(),
  /** Null until the booking is a ticket, and once it is cancelled. */
  qrToken: z.string().nullable(),
  /** Set while the spot waits to be paid for. */
  holdExpiresAt: instant.nullable(),
  /** Whether that hold came from the waitlist. */
  isOffer: z.boolean(),
  /** Counts from 1. */
  waitlistPlace: z.int().nullable(),
  freeCancellationUntil: instant,
  cancellation: z.object({ reason: cancelReason, returned, isLate: z.boolean() }).nullable(),
  refund: z.object({ amountCents: z.int(), status: z.enum(['pending', 'paid', 'failed']) }).nullable(),
  createdAt: instant,
  session,
});
export type Booking = z.output<typeof booking>;

export const newBooking = z.object({ payMethod, subscriptionId: id.nullish(), videoId: id.nullish() });
export type NewBooking = z.output<typeof newBooking>;

export const waitlistRequest = newBooking.pick({ videoId: true });
export type WaitlistRequest = z.output<typeof waitlistRequest>;

export const cancelRequest = z.object({
  /** Refuses, where the deadline has passed since the dancer was promised a return. */
  onlyIfFree: z.boolean().optional(),
});
export type CancelRequest = z.output<typeof cancelRequest>;

export const bookingsQuery = pageQuery.extend({ when: z.enum(['upcoming', 'past']).default('upcoming') });
export type BookingsQuery = z.output<typeof bookingsQuery>;
