import { z } from 'zod';
import { id, instant, pageQuery } from './common';
import { session } from './sessions';

export const payMethod = z.enum(['credit', 'card', 'free']);
export type PayMethod = z.output<typeof payMethod>;

export const bookingStatus = z.enum(['pending_payment', 'confirmed', 'waitlisted', 'cancelled', 'attended', 'no_show']);
export type BookingStatus = z.output<typeof bookingStatus>;

export const booking = z.object({
  id,
  userId: id,
  sessionId: id,
  subscriptionId: id.nullable(),
  payMethod,
  status: bookingStatus,
  priceCents: z.int(),
  /** Null until the booking is a ticket, and once it is cancelled. */
  qrToken: z.string().nullable(),
  holdExpiresAt: instant.nullable(),
  createdAt: instant,
  session,
});
export type Booking = z.output<typeof booking>;

export const newBooking = z.object({ payMethod, subscriptionId: id.nullish(), videoId: id.nullish() });
export type NewBooking = z.output<typeof newBooking>;

export const bookingsQuery = pageQuery.extend({ when: z.enum(['upcoming', 'past']).default('upcoming') });
export type BookingsQuery = z.output<typeof bookingsQuery>;
