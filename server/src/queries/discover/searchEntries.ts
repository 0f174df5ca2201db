import type { StyleId } from '@eightcount/contract/schemas/styles';
import { sql } from 'kysely';
import type { Database } from '../../core/database';
import type { NewRow } from '../../core/tables';
import { anyOf } from '../anyOf';

export async function insertSearchEntries(db: Database, entries: NewRow<'searchEntries'>[]): Promise<void> {
  if (entries.length === 0) return;
  await sql`
    insert into search_entries (profile_id, kind, title, style_id, keys)
    select * from json_to_recordset(${JSON.stringify(entries)})
      as entry ("profileId" uuid, kind text, title text, "styleId" text, keys text[])
  `.execute(db);
}

export async function deleteSearchEntries(db: Database, profileIds: string[]): Promise<void> {
  await db.deleteFrom('searchEntries').where('profileId', '=', anyOf(profileIds)).execute();
}

/** Deletes the titles that a studio no longer offers, and gives those that it offers and that have no entry. */
export async function pruneTitles(db: Database, studioId: string): Promise<{ title: string; styleId: StyleId }[]> {
  const { rows } = await sql<{ title: string; styleId: StyleId }>`
    with offered as (
      select title, style_id from sessions where studio_id = ${studioId} and is_public and status = 'scheduled'
      union select title, style_id from repeat_rules where studio_id = ${studioId} and is_public and extends_at is not null
    ), pruned as (
      delete from search_entries
      where profile_id = ${studioId} and kind = 'session' and (title, style_id) not in (select * from offered)
    )
    select * from offered except select title, style_id from search_entries where profile_id = ${studioId}
  `.execute(db);
  return rows;
}
