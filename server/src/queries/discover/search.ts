import type { SearchResult } from '@eightcount/contract/schemas/discover';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../core/database';
import type { Point } from '../../core/mapCells';
import { selectTeachers, type SummaryRow } from '../profiles/summaries';
import { isListedSession, isVisibleStudio } from '../profiles/visible';
import { distanceFrom } from './area';

export interface Search {
  viewerId: string;
  now: Date;
  /** An entry matches if it has a key from each of these groups. */
  keyGroups: string[][];
  near: Point | null;
}

export const RESULTS_OF_A_KIND = 10;
const FIRST_RESULTS = sql`limit ${sql.lit(RESULTS_OF_A_KIND)}`;
// Words that match more names than this are too vague for the order to matter.
const MOST_RANKED = 300;

/** Materialized, or the limit would tempt PostgreSQL to read the whole table in place of the index. */
function entriesMatching(kind: SearchResult['kind'], { keyGroups }: Search): RawBuilder<unknown> {
  const hasKeys = keyGroups.map((keys) => sql`keys && ${keys}`);
  return sql`(
    with matching as materialized (
      select profile_id, title, style_id from search_entries
      where kind = ${sql.lit(kind)} and ${sql.join(hasKeys, sql` and `)}
    )
    select * from matching limit ${sql.lit(MOST_RANKED)}
  ) as entries`;
}

function nearestFirst(kind: 'studio' | 'session', search: Search): RawBuilder<unknown> {
  return sql`(
    select * from ${entriesMatching(kind, search)},
    lateral (select * from studios where id = profile_id and ${isVisibleStudio(search.viewerId)} limit 1) as studios
    order by ${search.near ? distanceFrom(search.near) : sql`length(coalesce(title, name))`}, id, title
  ) as found`;
}

/** The shorter a name, the more of it was typed. */
export async function searchTeachers(db: Database, search: Search): Promise<SummaryRow[]> {
  const { rows } = await sql<SummaryRow>`
    select teacher.* from ${entriesMatching('teacher', search)},
    lateral (${selectTeachers(search.viewerId)} and id = profile_id limit 1) as teacher
    order by length(name), name, id ${FIRST_RESULTS}
  `.execute(db);
  return rows;
}

export async function searchStudios(db: Database, search: Search): Promise<SummaryRow[]> {
  const { rows } = await sql<SummaryRow>`
    select id, 'studio' as kind, name, picture_key, address from ${nearestFirst('studio', search)} ${FIRST_RESULTS}
  `.execute(db);
  return rows;
}

/** The next date of each matching title. */
export async function searchSessions(db: Database, search: Search): Promise<{ id: string }[]> {
  const { rows } = await sql<{ id: string }>`
    select next.id from ${nearestFirst('session', search)},
    lateral (
      select id from sessions
      where (studio_id, title, style_id) = (found.id, found.title, found.style_id)
        and ${isListedSession(search.viewerId, search.now)}
      order by starts_at limit 1
    ) as next
    ${FIRST_RESULTS}
  `.execute(db);
  return rows;
}
