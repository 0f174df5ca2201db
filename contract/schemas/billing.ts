import { z } from 'zod';
import { booking } from './bookings';
import { id, text } from './common';

export const paymentClaim = z.object({ providerRef: text(500).min(1) });

/** What a payment was for. One that bought nothing is refunded. */
export const verifiedPayment = z.object({
  booking: booking.nullable(),
  subscriptionId: id.nullable(),
  isRefunded: z.boolean(),
});
export type VerifiedPayment = z.output<typeof verifiedPayment>;
