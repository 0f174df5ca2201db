import type { Page } from '@eightcount/contract/schemas/common';
import { WIDEST_RADIUS_KM, type SearchQuery, type SearchResult } from '@eightcount/contract/schemas/discover';
import type { Context } from '../../core/context';
import type { Point } from '../../core/mapCells';
import { wholeList } from '../../core/paging';
import {
  readTypedWords,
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

async function whereViewerLooks({ db }: Context, viewerId: string, query: SearchQuery): Promise<Point | null> {
  const { lat = null, lng = null } = query.lat === undefined ? await getUser(db, viewerId) : query;
  return lat === null || lng === null ? null : { lat, lng };
}

/** Those nearby, the soonest first, and then any from further away for which there is room. */
async function findSessions(context: Context, search: Search, near: Point | null): Promise<SearchResult[]> {
  const { db } = context;
  const nearby = near ? await searchSessions(db, search, { ...near, radiusKm: WIDEST_RADIUS_KM }) : [];
  const anywhere = nearby.length < RESULTS_OF_A_KIND ? await searchSessions(db, search, null) : [];
  const rows = await listSessionDetails(db, [...new Set([...nearby, ...anywhere])].slice(0, RESULTS_OF_A_KIND));

  return rows
    .sort((a, b) => Number(nearby.includes(b.id)) - Number(nearby.includes(a.id)))
    .map((row) => ({ id: row.id, kind: 'session', name: row.title, session: presentSession(context, row) }));
}

async function findAll(context: Context, search: Search, near: Point | null): Promise<SearchResult[]> {
  const [teachers, studios, sessions] = await Promise.all([
    searchTeachers(context.db, search),
    searchStudios(context.db, search, near),
    findSessions(context, search, near),
  ]);
  return [...[...teachers, ...studios].map((row) => presentProfileSummary(context, row)), ...sessions];
}

/** Takes the words as they were typed. Only if that finds nothing, it allows a typo in each. */
export async function searchByName(
  context: Context,
  viewerId: string,
  query: SearchQuery,
): Promise<Page<SearchResult>> {
  const words = await readTypedWords(context.db, query.q);
  if (words.length === 0) return wholeList([]);

  const near = await whereViewerLooks(context, viewerId, query);
  const find = (keysByWord: string[][]): Promise<SearchResult[]> =>
    findAll(context, { viewerId, now: context.clock.now(), keysByWord }, near);

  const asTyped = await find(words.map(({ word }) => [word]));
  return wholeList(asTyped.length > 0 ? asTyped : await find(words.map(({ word, typoKeys }) => [word, ...typoKeys])));
}
