import { z } from 'zod';
import { id, instant, latitude, longitude, text, timezone } from './common';
import { styleIds } from './styles';

export const role = z.enum(['dancer', 'teacher', 'owner']);
export type Role = z.output<typeof role>;

export const language = z.enum(['en', 'de']);
export type Language = z.output<typeof language>;

export const units = z.enum(['km', 'mi']);
export type Units = z.output<typeof units>;

/** All that others may see of an account. */
export const person = z.object({ id, displayName: z.string(), avatarUrl: z.string().nullable() });
export type Person = z.output<typeof person>;

/** An account as its holder sees it. `displayName` is empty until the first-run steps are done. */
export const user = person.extend({
  email: z.string(),
  bio: z.string(),
  city: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  favStyles: styleIds,
  roles: z.array(role),
  language,
  timezone: z.string(),
  units,
  isModerator: z.boolean(),
  termsAcceptedAt: instant.nullable(),
  createdAt: instant,
});
export type User = z.output<typeof user>;

export const userFields = z.object({
  displayName: text(60).min(1),
  bio: text(500),
  city: text(120),
  lat: latitude.nullable(),
  lng: longitude.nullable(),
  favStyles: styleIds,
  roles: z
    .array(role)
    .max(3)
    .overwrite((roles) => [...new Set(roles)]),
  language,
  timezone,
  units,
});

export const userChanges = userFields.extend({ acceptsTerms: z.literal(true) }).partial();
export type UserChanges = z.output<typeof userChanges>;
