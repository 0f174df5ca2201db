import type { Database } from '../../core/database';
import type { NewRow, Row } from '../../core/tables';

/** The same days again give the same closure. */
export function insertClosure(db: Database, closure: NewRow<'closures'>): Promise<Row<'closures'>> {
  return db
    .insertInto('closures')
    .values(closure)
    .onConflict((on) => on.columns(['studioId', 'lastDay', 'firstDay']).doUpdateSet(closure))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function listClosuresFrom(db: Database, studioId: string, day: string): Promise<Row<'closures'>[]> {
  return db
    .selectFrom('closures')
    .selectAll()
    .where('studioId', '=', studioId)
    .where('lastDay', '>=', day)
    .orderBy('firstDay')
    .execute();
}

export function deleteClosure(db: Database, studioId: string, id: string): Promise<{ id: string } | undefined> {
  return db
    .deleteFrom('closures')
    .where('studioId', '=', studioId)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();
}
