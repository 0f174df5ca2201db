import type { Database } from '../../core/database';
import type { NewRow, Row } from '../../core/tables';

export type StudioRow = Row<'studios'>;

export function insertStudio(db: Database, studio: NewRow<'studios'>): Promise<StudioRow> {
  return db.insertInto('studios').values(studio).returningAll().executeTakeFirstOrThrow();
}

/** Finds no studio that has closed. */
export function findStudio(db: Database, id: string): Promise<StudioRow | undefined> {
  return db.selectFrom('studios').selectAll().where('id', '=', id).where('closedAt', 'is', null).executeTakeFirst();
}

export function listStudiosOf(db: Database, ownerId: string): Promise<StudioRow[]> {
  return db.selectFrom('studios').selectAll().where('ownerId', '=', ownerId).orderBy('createdAt').execute();
}
