import { z } from 'zod';
import { currency, id, instant, latitude, longitude, text, timezone } from './common';

export const studioSummary = z.object({
  id,
  name: z.string(),
  pictureUrl: z.string().nullable(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type StudioSummary = z.output<typeof studioSummary>;

export const studio = studioSummary.extend({
  ownerId: id,
  bio: z.string(),
  timezone: z.string(),
  /** The studio's offset right now. A session carries the offset of its own date. */
  utcOffsetMin: z.int(),
  currency: z.string(),
  cancelWindowHours: z.int(),
  createdAt: instant,
});
export type Studio = z.output<typeof studio>;

export const newStudio = z.object({
  name: text(80).min(1),
  bio: text(1000).default(''),
  address: text(200).min(1),
  lat: latitude,
  lng: longitude,
  timezone,
  currency,
  cancelWindowHours: z.int().min(0).max(336).default(12),
});
export type NewStudio = z.output<typeof newStudio>;
