import { sql } from 'kysely';
import type { Database } from '../../core/database';
import type { Position } from '../../core/paging';
import type { Row } from '../../core/tables';
import { readSession, sessionJson, type SessionDetails, type SessionJson } from '../sessions/details';
import { distanceFrom, isStudioWithin, sessionsIn, type Area } from './area';

/** Picks the page's ids from the index alone, and only then joins what a reply shows of them. */
export async function listSessionsIn(
  db: Database,
  area: Area,
  { after, limit }: { after?: Position; limit: number },
): Promise<(SessionDetails & { distanceKm: number })[]> {
  const isAfter = after ? sql`and (starts_at, id) > (${after.at}, ${after.id})` : sql``;
  const earliest = sql`order by starts_at, id limit ${limit}`;

  const { rows } = await sql<{ session: SessionJson; distanceKm: number }>`
    select ${sessionJson} as session, ${distanceFrom(area)} as distance_km
    from sessions join studios on studios.id = sessions.studio_id
    where sessions.id = any(array(select id from ${sessionsIn(area, sql`${isAfter} ${earliest}`)} ${earliest}))
    order by sessions.starts_at, sessions.id
  `.execute(db);
  return rows.map(({ session, distanceKm }) => Object.assign(readSession(session), { distanceKm }));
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
