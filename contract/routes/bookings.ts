import type { Routes } from '../route';
import { booking, bookingsQuery, newBooking } from '../schemas/bookings';
import { idParams, pageOf } from '../schemas/common';

export const bookingRefusals = {
  session_full: 409,
  payment_required: 402,
  payments_unavailable: 409,
  no_usable_pass: 409,
} as const;

export const bookingRoutes = {
  book: {
    method: 'POST',
    path: '/sessions/:id/bookings',
    summary: 'Books a spot. A repeat gives the same booking',
    access: 'signedIn',
    params: idParams,
    body: newBooking,
    reply: booking,
  },
  list: {
    method: 'GET',
    path: '/bookings',
    summary: "The caller's upcoming or past bookings",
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
} as const satisfies Routes;
