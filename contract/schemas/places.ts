import { z } from 'zod';
import { text } from './common';
import { language } from './users';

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

export const placesQuery = z.object({
  q: text(100).min(1),
  /** The phone's country, whose places come first. Some phones report a wider region, such as 419. */
  country: text(3).toUpperCase().optional(),
  /** For the names of countries. */
  language: language.default('en'),
});
export type PlacesQuery = z.output<typeof placesQuery>;
