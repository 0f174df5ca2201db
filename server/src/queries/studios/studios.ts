import type { Database } from '../../core/database';
import type { NewRow, Row, RowChanges } from '../../core/tables';

export type StudioRow = Row<'studios'>;

export function insertStudio(db: Database, studio: NewRow<'studios'>): Promise<StudioRow> {
  return db.insertInto('studios').values(studio).returningAll().executeTakeFirstOrThrow();
}

/** Finds no studio that has closed. */
export function findStudio(db: Database, id: string): Promise<StudioRow | undefined> {
  return db.selectFrom('studios').selectAll().where('id', '=', id).where('closedAt', 'is', null).executeTakeFirst();
}

/** Open or closed. */
export function lockStudio(db: Database, id: string): Promise<StudioRow> {
  return db.selectFrom('studios').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirstOrThrow();
}

export function updateStudio(db: Database, id: string, changes: RowChanges<'studios'>): Promise<StudioRow> {
  return db.updateTable('studios').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();
}

export function listStudiosOf(db: Database, ownerId: string): Promise<StudioRow[]> {
  return db.selectFrom('studios').selectAll().where('ownerId', '=', ownerId).orderBy('createdAt').execute();
}

export async function hasSessionsOrPlans(db: Database, studioId: string): Promise<boolean> {
  const row = await db
    .selectFrom('sessions')
    .select('id')
    .where('studioId', '=', studioId)
    .unionAll(db.selectFrom('plans').select('id').where('studioId', '=', studioId))
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}
