import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../core/database';
import { cellsAround, type Circle, type Point } from '../../core/mapCells';
import { selectStudios, selectTeachers, type SummaryRow } from '../profiles/summaries';
import { isListedSession, isVisibleStudio } from '../profiles/visible';
import { distanceFrom } from './area';

export interface Search {
  viewerId: string;
  now: Date;
  /** For each typed word, the keys of which a name must have one. The migration says what a name's keys are. */
  keysByWord: string[][];
}

export const RESULTS_OF_A_KIND = 10;
const MOST_WORDS = 6;
// A word that begins more names than this is too vague for their order to matter.
const MOST_RANKED = sql.lit(1_000);
const FIRST_RESULTS = sql`limit ${sql.lit(RESULTS_OF_A_KIND)}`;

/** The database splits and folds what was typed, so that it comes out exactly as the names did. */
export async function readTypedWords(db: Database, typed: string): Promise<{ word: string; typoKeys: string[] }[]> {
  const { rows } = await sql<{ word: string; typoKeys: string[] }>`
    select word, typo_keys(word) from unnest(search_words(${typed})) as word limit ${sql.lit(MOST_WORDS)}
  `.execute(db);
  return rows;
}

function matches(name: RawBuilder<unknown>, { keysByWord }: Search): RawBuilder<unknown> {
  return sql.join(
    keysByWord.map((keys) => sql`search_keys(${name}) collate "C" && ${keys}`),
    sql` and `,
  );
}

/** The shorter a name, the more of it was typed. */
export async function searchTeachers(db: Database, search: Search): Promise<SummaryRow[]> {
  const { rows } = await sql<SummaryRow>`
    with found as materialized (${selectTeachers(search.viewerId)} and ${matches(sql`display_name`, search)})
    select * from (select * from found limit ${MOST_RANKED}) as ranked
    order by length(name), name, id ${FIRST_RESULTS}
  `.execute(db);
  return rows;
}

export async function searchStudios(db: Database, search: Search, near: Point | null): Promise<SummaryRow[]> {
  const { rows } = await sql<SummaryRow>`
    ${selectStudios(search.viewerId)} and ${matches(sql`name`, search)}
    order by ${near ? distanceFrom(near) : sql`length(name)`}, id ${FIRST_RESULTS}
  `.execute(db);
  return rows;
}

/** The id of each matching title's next date: the nearest within the circle or, without one, any. */
export async function searchSessions(db: Database, search: Search, within: Circle | null): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    with found as materialized (
      select * from session_titles
      where ${matches(sql`title || ' ' || style_id`, search)}
        ${within ? sql`and array[cell] && ${cellsAround(within)}` : sql``}
    )
    select next.id
    from (
      select titles.* from (select * from found limit ${MOST_RANKED}) as titles,
      lateral (select * from studios where id = titles.studio_id and ${isVisibleStudio(search.viewerId)} limit 1) as studios
      ${within ? sql`order by ${distanceFrom(within)}` : sql``}
    ) as titles,
    lateral (
      select id from sessions
      where (studio_id, title, style_id) = (titles.studio_id, titles.title, titles.style_id)
        and ${isListedSession(search.viewerId, search.now)}
      order by starts_at limit 1
    ) as next
    ${FIRST_RESULTS}
  `.execute(db);
  return rows.map((row) => row.id);
}
