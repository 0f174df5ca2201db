import { z } from 'zod';
import { cents, id, latitude, localDate, localDateTime, longitude, pageQuery, queryNumber, text } from './common';
import { profileSummary } from './profiles';
import { level, session, sessionKind } from './sessions';
import { studioSummary } from './studios';
import { commaSeparatedStyleIds } from './styles';

export const WIDEST_RADIUS_KM = 50;
export const RADII_KM = [5, 10, 25, WIDEST_RADIUS_KM];
/** How far from its centre a city's calendar reaches. */
export const CITY_RADIUS_KM = 25;
export const MOST_PINS = 500;

const centre = z.object({ lat: queryNumber(latitude), lng: queryNumber(longitude) });
const circle = centre.extend({
  radiusKm: queryNumber(z.number().positive().max(WIDEST_RADIUS_KM)).default(CITY_RADIUS_KM),
});

const commaSeparatedLevels = z
  .string()
  .transform((value) => value.split(',').filter(Boolean))
  .pipe(z.array(level));

const sessionFilters = z
  .object({
    styleIds: commaSeparatedStyleIds,
    levels: commaSeparatedLevels,
    /** The first and the last day or minute to start in, on each studio's own clock. */
    from: localDate.or(localDateTime),
    to: localDate.or(localDateTime),
    maxPriceCents: queryNumber(cents),
  })
  .partial();
export type SessionFilters = z.output<typeof sessionFilters>;

const areaQuery = circle.extend(sessionFilters.shape);
export type AreaQuery = z.output<typeof areaQuery>;
export type AreaInput = z.input<typeof areaQuery>;

export const nearbySessionsQuery = areaQuery.extend({ ...pageQuery.shape, studioId: id.optional() });
export type NearbySessionsQuery = z.output<typeof nearbySessionsQuery>;

export const nearbySession = session.extend({ distanceKm: z.number() });
export type NearbySession = z.output<typeof nearbySession>;

export const nearbyStudiosQuery = areaQuery.extend({ limit: queryNumber(z.int().min(1).max(MOST_PINS)).default(20) });
export type NearbyStudiosQuery = z.output<typeof nearbyStudiosQuery>;

export const nearbyStudio = studioSummary.extend({ currency: z.string(), distanceKm: z.number() });
export type NearbyStudio = z.output<typeof nearbyStudio>;

const cityQuery = centre.extend({ styleIds: commaSeparatedStyleIds.optional() });
export type CityInput = z.input<typeof cityQuery>;

export const monthQuery = cityQuery.extend({ month: z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/) });
export type MonthQuery = z.output<typeof monthQuery>;

export const calendarDay = z.object({ date: z.string(), counts: z.record(sessionKind, z.int()) });
export type CalendarDay = z.output<typeof calendarDay>;

export const weekQuery = cityQuery.extend({ monday: localDate });
export type WeekQuery = z.output<typeof weekQuery>;

/** All that a week's grid shows of a session. */
export const calendarEntry = session.pick({
  id: true,
  title: true,
  kind: true,
  startsAt: true,
  utcOffsetMin: true,
  durationMin: true,
  status: true,
  isMoved: true,
});
export type CalendarEntry = z.output<typeof calendarEntry>;

export const searchQuery = centre.partial().extend({ q: text(100).min(1) });
export type SearchQuery = z.output<typeof searchQuery>;

export const searchResult = z.discriminatedUnion('kind', [
  profileSummary,
  z.object({ id, kind: z.literal('session'), name: z.string(), session }),
]);
export type SearchResult = z.output<typeof searchResult>;
