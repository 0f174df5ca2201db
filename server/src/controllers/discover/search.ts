import type { Page } from '@eightcount/contract/schemas/common';
import { WIDEST_RADIUS_KM, type SearchQuery, type SearchResult } from '@eightcount/contract/schemas/discover';
import type { Context } from '../../core/context';
import type { Database } from '../../core/database';
import { cellsAround, type Point } from '../../core/mapCells';
import { wholeList } from '../../core/paging';
import {
  RESULTS_OF_A_KIND,
  searchSessions,
  searchStudios,
  searchTeachers,
  type Search,
} from '../../queries/discover/search';
import { listSessionDetails } from '../../queries/sessions/details';
import { getUser } from '../../queries/users/users';
import { presentProfileSummary } from '../profiles/present';
import { presentSession } from '../sessions/present';
import { keyOfCell, keysOfTyped } from './searchKeys';

async function whereViewerLooks({ db }: Context, viewerId: string, query: SearchQuery): Promise<Point | null> {
  const { lat = null, lng = null } = query.lat === undefined ? await getUser(db, viewerId) : query;
  return lat === null || lng === null ? null : { lat, lng };
}

/** Only so many matches are ranked, so those around the viewer are asked for on their own. */
async function nearbyThenAnywhere<Row extends { id: string }>(
  db: Database,
  search: Search,
  find: (db: Database, search: Search) => Promise<Row[]>,
): Promise<Row[]> {
  if (!search.near) return find(db, search);

  const cellKeys = cellsAround({ ...search.near, radiusKm: WIDEST_RADIUS_KM }).map(keyOfCell);
  const nearby = await find(db, { ...search, keyGroups: [...search.keyGroups, cellKeys] });
  if (nearby.length === RESULTS_OF_A_KIND) return nearby;

  const further = (await find(db, search)).filter((row) => !nearby.some(({ id }) => id === row.id));
  return [...nearby, ...further].slice(0, RESULTS_OF_A_KIND);
}

async function findSessions(context: Context, search: Search): Promise<SearchResult[]> {
  const ids = (await nearbyThenAnywhere(context.db, search, searchSessions)).map(({ id }) => id);
  const rows = ids.length > 0 ? await listSessionDetails(context.db, ids) : [];

  return rows
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map((row) => ({ id: row.id, kind: 'session', name: row.title, session: presentSession(context, row) }));
}

async function findAll(context: Context, search: Search): Promise<SearchResult[]> {
  if (search.keyGroups.length === 0) return [];

  const [teachers, studios, sessions] = await Promise.all([
    searchTeachers(context.db, search),
    nearbyThenAnywhere(context.db, search, searchStudios),
    findSessions(context, search),
  ]);
  return [...[...teachers, ...studios].map((row) => presentProfileSummary(context, row)), ...sessions];
}

/** Takes the words as they were typed. Only if that finds nothing, it allows a typo in each. */
export async function searchByName(
  context: Context,
  viewerId: string,
  query: SearchQuery,
): Promise<Page<SearchResult>> {
  const search = { viewerId, now: context.clock.now(), near: await whereViewerLooks(context, viewerId, query) };

  const asTyped = await findAll(context, { ...search, keyGroups: keysOfTyped(query.q, { withTypos: false }) });
  if (asTyped.length > 0) return wholeList(asTyped);
  return wholeList(await findAll(context, { ...search, keyGroups: keysOfTyped(query.q, { withTypos: true }) }));
}
