import { z } from 'zod';
import { text } from './common';

export const place = z.object({
  id: z.string(),
  name: z.string(),
  region: z.string().nullable(),
  /** ISO 3166 code. */
  country: z.string(),
  countryName: z.string(),
  postcode: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  timezone: z.string(),
  currency: z.string(),
});
export type Place = z.output<typeof place>;

export const placesQuery = z.object({ q: text(100).min(1), country: text(2).toUpperCase().optional() });
export type PlacesQuery = z.output<typeof placesQuery>;
