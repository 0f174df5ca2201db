import type { Page } from '@eightcount/contract/schemas/common';
import type {
  NearbySession,
  NearbySessionsQuery,
  NearbyStudio,
  NearbyStudiosQuery,
  SessionFilters,
} from '@eightcount/contract/schemas/discover';
import type { Context } from '../../core/context';
import { readCursor, toPage, wholeList } from '../../core/paging';
import { listSessionsIn, listStudiosIn } from '../../queries/discover/nearby';
import { presentSession } from '../sessions/present';
import { presentStudioSummary } from '../studios/present';
import { areaOf } from './area';

export async function listNearbySessions(
  context: Context,
  viewerId: string,
  { cursor, limit, studioId, ...query }: NearbySessionsQuery,
): Promise<Page<NearbySession>> {
  const after = readCursor(cursor);
  const area = await areaOf(context, viewerId, query);
  const rows = await listSessionsIn(context.db, { ...area, studioId }, { after, limit: limit + 1 });

  return toPage(
    rows,
    limit,
    (row) => row.startsAt,
    (row) => Object.assign(presentSession(context, row), { distanceKm: row.distanceKm }),
  );
}

function isFiltered({ styleIds = [], levels = [], from, to, maxPriceCents }: SessionFilters): boolean {
  return [...styleIds, ...levels, from, to, maxPriceCents].some((filter) => filter !== undefined);
}

export async function listNearbyStudios(
  context: Context,
  viewerId: string,
  { limit, ...query }: NearbyStudiosQuery,
): Promise<Page<NearbyStudio>> {
  const area = await areaOf(context, viewerId, query);
  const rows = await listStudiosIn(context.db, area, { needsSession: isFiltered(query), limit });

  return wholeList(
    rows.map((row) => ({ ...presentStudioSummary(context, row), currency: row.currency, distanceKm: row.distanceKm })),
  );
}
