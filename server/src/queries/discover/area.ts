import type { AreaQuery } from '@eightcount/contract/schemas/discover';
import { max, min } from 'date-fns';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../core/database';
import { cellsAround, latitudesOf, type Circle, type Point } from '../../core/mapCells';
import { isListedSession, isVisibleStudio } from '../profiles/visible';

/** When the wanted days begin and end, for the studios of one time zone. */
export interface Period {
  timezone: string;
  start: Date;
  end: Date;
}

/** The sessions that a viewer looks for within a circle. */
export interface Area extends Omit<AreaQuery, 'from' | 'to'> {
  viewerId: string;
  now: Date;
  studioId?: string;
  /** One for each zone in the circle, or none for any day. */
  periods: Period[];
}

const EARTH_DIAMETER_KM = 12_742;

/**
 * For a query on `studios`: the great-circle distance in kilometres. This is the haversine formula in cosines, since
 * PostgreSQL fails when the square of a tiny sine underflows.
 */
export function distanceFrom({ lat, lng }: Point): RawBuilder<number> {
  return sql<number>`${sql.lit(EARTH_DIAMETER_KM)} * asin(least(1, sqrt(
    (1 - cosd(studios.lat - ${lat}) + cosd(${lat}) * cosd(studios.lat) * (1 - cosd(studios.lng - ${lng}))) / 2
  )))`;
}

/** For a query on `studios`. The index narrows by latitude alone, which knows no date line. */
export function isStudioWithin(viewerId: string, circle: Circle): RawBuilder<boolean> {
  const { south, north } = latitudesOf(circle);
  return sql<boolean>`(
    studios.lat between ${south} and ${north} and ${distanceFrom(circle)} <= ${circle.radiusKm}
    and ${isVisibleStudio(viewerId)}
  )`;
}

export async function listTimezonesWithin(db: Database, viewerId: string, circle: Circle): Promise<string[]> {
  const rows = await db
    .selectFrom('studios')
    .select('timezone')
    .distinct()
    .where(isStudioWithin(viewerId, circle))
    .execute();
  return rows.map((row) => row.timezone);
}

/** `is true` keeps this a lookup in a set. As a join, it would lead PostgreSQL away from the index of the cell. */
function isAtStudioWithin(area: Area, timezone?: string): RawBuilder<boolean> {
  return sql<boolean>`(sessions.studio_id in (
    select id from studios where ${isStudioWithin(area.viewerId, area)} ${timezone ? sql`and timezone = ${timezone}` : sql``}
  )) is true`;
}

function isInPlaceAndTime(area: Area): RawBuilder<boolean> {
  const { periods } = area;
  if (periods.length === 0) return isAtStudioWithin(area);

  const inEachZone = periods.map(
    ({ timezone, start, end }) =>
      sql`(sessions.starts_at >= ${start} and sessions.starts_at < ${end} and ${isAtStudioWithin(area, timezone)})`,
  );
  return sql<boolean>`(
    sessions.starts_at between ${min(periods.map(({ start }) => start))} and ${max(periods.map(({ end }) => end))}
    and (${sql.join(inEachZone, sql` or `)})
  )`;
}

/**
 * A `from` clause that gives the area's sessions as `found`. It reads each map cell on its own, and each wanted style
 * in it, since an index holds those in order of time. `tail` ends each of these reads, so its limit stops them early.
 */
export function sessionsIn(area: Area, tail: RawBuilder<unknown> = sql`offset 0`): RawBuilder<unknown> {
  const { styleIds = [], levels = [], maxPriceCents, studioId } = area;
  const conditions = [
    sql`sessions.cell = cells.cell`,
    styleIds.length > 0 && sql`sessions.style_id = styles.style_id`,
    levels.length > 0 && sql`sessions.level = any(${levels})`,
    maxPriceCents !== undefined && sql`sessions.price_cents <= ${maxPriceCents}`,
    studioId !== undefined && sql`sessions.studio_id = ${studioId}`,
    isInPlaceAndTime(area),
    isListedSession(area.viewerId, area.now),
  ];

  return sql`
    unnest(${cellsAround(area)}::int[]) as cells (cell)
    ${styleIds.length > 0 ? sql`cross join unnest(${styleIds}::text[]) as styles (style_id)` : sql``}
    cross join lateral (
      select * from sessions where ${sql.join(conditions.filter(Boolean), sql` and `)} ${tail}
    ) as found
  `;
}
