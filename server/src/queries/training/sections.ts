import type { Database } from '../../core/database';
import type { NewRow, Row } from '../../core/tables';

export type SectionRow = Row<'videoSections'>;

export function listSections(db: Database, userId: string, videoId: string): Promise<SectionRow[]> {
  return db
    .selectFrom('videoSections')
    .selectAll()
    .where('videoId', '=', videoId)
    .where('userId', '=', userId)
    .orderBy('startSec')
    .orderBy('id')
    .execute();
}

export function insertSection(db: Database, section: NewRow<'videoSections'>): Promise<SectionRow> {
  return db.insertInto('videoSections').values(section).returningAll().executeTakeFirstOrThrow();
}

export function updateSectionLabel(
  db: Database,
  userId: string,
  id: string,
  label: string,
): Promise<SectionRow | undefined> {
  return db
    .updateTable('videoSections')
    .set({ label })
    .where('id', '=', id)
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirst();
}

export function deleteSection(db: Database, userId: string, id: string): Promise<SectionRow | undefined> {
  return db
    .deleteFrom('videoSections')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirst();
}
