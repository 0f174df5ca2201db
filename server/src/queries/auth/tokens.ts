import type { Database } from '../../core/database';
import type { NewRow } from '../../core/tables';

export async function insertToken(db: Database, token: NewRow<'tokens'>): Promise<void> {
  await db.insertInto('tokens').values(token).execute();
}

export function findToken(db: Database, hash: string): Promise<{ id: string; userId: string } | undefined> {
  return db.selectFrom('tokens').select(['id', 'userId']).where('hash', '=', hash).executeTakeFirst();
}

export async function deleteTokens(db: Database, userId: string, onlyTokenId?: string): Promise<string[]> {
  const ofUser = db.deleteFrom('tokens').where('userId', '=', userId).returning('id');
  const rows = await (onlyTokenId ? ofUser.where('id', '=', onlyTokenId) : ofUser).execute();
  return rows.map((row) => row.id);
}
