import { z } from 'zod';
import type { Routes } from '../route';
import { booking, bookingsQuery, cancelRequest, newBooking, waitlistRequest } from '../schemas/bookings';
import { idParams, pageOf } from '../schemas/common';

export const bookingRefusals = {
  payment_required: 402,
  session_full: 409,
  session_has_spots: 409,
  payments_unavailable: 409,
  no_usable_pass: 409,
  ticket_used: 409,
  cancellation_is_late: 409,
} as const;

export const bookingRoutes = {
  book: {
    method: 'POST',
    path: '/sessions/:id/bookings',
    summary: 'Books a spot, or pays for a held one with a pass. A repeat gives the same booking',
    access: 'signedIn',
    params: idParams,
    body: newBooking,
    reply: booking,
  },
  joinWaitlist: {
    method: 'POST',
    path: '/sessions/:id/waitlist',
    summary: 'Joins the waitlist of a full session. A repeat gives the same booking',
    access: 'signedIn',
    params: idParams,
    body: waitlistRequest,
    reply: booking,
  },
  ofSession: {
    method: 'GET',
    path: '/sessions/:id/booking',
    summary: "The caller's active booking of a session, if there is one",
    access: 'signedIn',
    params: idParams,
    reply: z.object({ booking: booking.nullable() }),
  },
  list: {
    method: 'GET',
    path: '/bookings',
    summary: "The caller's upcoming bookings, or the past and cancelled ones",
    access: 'signedIn',
    query: bookingsQuery,
    reply: pageOf(booking),
  },
  get: {
    method: 'GET',
    path: '/bookings/:id',
    summary: "One of the caller's bookings",
    access: 'signedIn',
    params: idParams,
    reply: booking,
  },
  cancel: {
    method: 'POST',
    path: '/bookings/:id/cancel',
    summary: 'Cancels a ticket, leaves a waitlist or declines an offer',
    access: 'signedIn',
    params: idParams,
    body: cancelRequest,
    reply: booking,
  },
  releaseHold: {
    method: 'DELETE',
    path: '/bookings/:id/hold',
    summary: 'Gives a held spot up after a failed payment. A booking that is paid for stays',
    access: 'signedIn',
    params: idParams,
    reply: booking,
  },
  checkPayment: {
    method: 'POST',
    path: '/bookings/:id/payment-check',
    summary: 'Asks the billing provider for a payment whose receipt never reached the phone',
    access: 'signedIn',
    params: idParams,
    reply: booking,
  },
} as const satisfies Routes;
