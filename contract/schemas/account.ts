import { z } from 'zod';
import { id, instant } from './common';

/** What deleting the account would cancel, refund and remove right now. */
export const deletionPreview = z.object({
  bookings: z.array(
    z.object({
      id,
      title: z.string(),
      startsAt: instant,
      utcOffsetMin: z.int(),
      refundCents: z.int(),
      currency: z.string(),
    }),
  ),
  passes: z.array(
    z.object({ id, name: z.string(), studioName: z.string(), creditsLeft: z.int().nullable(), renews: z.boolean() }),
  ),
  /** The studios that would close, with what their dancers would get back for bookings and passes. */
  studios: z.array(
    z.object({ id, name: z.string(), sessionCount: z.int(), refundCents: z.int(), currency: z.string() }),
  ),
  /** Future sessions at other people's studios, which would be left without a teacher. */
  taughtSessionCount: z.int(),
  videoCount: z.int(),
});
export type DeletionPreview = z.output<typeof deletionPreview>;
