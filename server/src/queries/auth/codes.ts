import type { Database } from '../../core/database';
import type { NewRow, Row, RowChanges } from '../../core/tables';

/** Newest first. */
export function listCodesSince(db: Database, emailHash: string, since: Date): Promise<Row<'signInCodes'>[]> {
  return db
    .selectFrom('signInCodes')
    .selectAll()
    .where('emailHash', '=', emailHash)
    .where('createdAt', '>', since)
    .orderBy('createdAt', 'desc')
    .execute();
}

export function insertCode(db: Database, code: NewRow<'signInCodes'>): Promise<{ id: string }> {
  return db.insertInto('signInCodes').values(code).returning('id').executeTakeFirstOrThrow();
}

export async function updateCode(db: Database, id: string, changes: RowChanges<'signInCodes'>): Promise<void> {
  await db.updateTable('signInCodes').set(changes).where('id', '=', id).execute();
}

/** A code that was guessed at stays, so that it counts towards its address's limit. */
export async function deleteUntriedCode(db: Database, id: string): Promise<void> {
  await db.deleteFrom('signInCodes').where('id', '=', id).where('wrongTries', '=', 0).execute();
}

export async function deleteCodesBefore(db: Database, before: Date): Promise<void> {
  await db.deleteFrom('signInCodes').where('createdAt', '<', before).execute();
}
