import { sql } from 'kysely';
import type { Database } from '../../core/database';
import type { Position } from '../../core/paging';
import type { Row } from '../../core/tables';
import { selectSessionDetails, type SessionDetails } from '../sessions/details';
import { distanceFrom, isStudioWithin, sessionsIn, type Area } from './area';

/** Picks the page's ids from the index alone, and only then joins what a reply shows of them. */
export function listSessionsIn(
  db: Database,
  area: Area,
  { after, limit }: { after?: Position; limit: number },
): Promise<(SessionDetails & { distanceKm: number })[]> {
  const isAfter = after ? sql`and (starts_at, id) > (${after.at}, ${after.id})` : sql``;
  const earliest = sql`order by starts_at, id limit ${limit}`;

  return selectSessionDetails(db)
    .select(distanceFrom(area).as('distanceKm'))
    .where(
      sql<boolean>`sessions.id = any(array(select id from ${sessionsIn(area, sql`${isAfter} ${earliest}`)} ${earliest}))`,
    )
    .orderBy('sessions.startsAt')
    .orderBy('sessions.id')
    .execute();
}

type NearbyStudioRow = Pick<Row<'studios'>, 'id' | 'name' | 'pictureKey' | 'address' | 'lat' | 'lng' | 'currency'> & {
  distanceKm: number;
};

export function listStudiosIn(
  db: Database,
  area: Area,
  { needsSession, limit }: { needsSession: boolean; limit: number },
): Promise<NearbyStudioRow[]> {
  let query = db
    .selectFrom('studios')
    .select(['id', 'name', 'pictureKey', 'address', 'lat', 'lng', 'currency', distanceFrom(area).as('distanceKm')])
    .where(isStudioWithin(area.viewerId, area));
  if (needsSession)
    query = query.where(sql<boolean>`id = any(array(select distinct studio_id from ${sessionsIn(area)}))`);
  return query.orderBy('distanceKm').orderBy('id').limit(limit).execute();
}
