import type { Database } from '../../core/database';
import type { Row } from '../../core/tables';

export async function insertPendingFile(db: Database, file: Row<'pendingFiles'>): Promise<void> {
  await db.insertInto('pendingFiles').values(file).execute();
}

/** Waits for a transaction that is just deleting the row. */
export async function isFilePending(db: Database, key: string): Promise<boolean> {
  const row = await db.selectFrom('pendingFiles').select('key').where('key', '=', key).forShare().executeTakeFirst();
  return row !== undefined;
}

export async function deletePendingFile(db: Database, key: string): Promise<void> {
  await db.deleteFrom('pendingFiles').where('key', '=', key).execute();
}

export async function deletePendingFilesBefore(db: Database, before: Date): Promise<string[]> {
  const rows = await db.deleteFrom('pendingFiles').where('createdAt', '<', before).returning('key').execute();
  return rows.map((row) => row.key);
}
