import type { Database } from '../../core/database';
import type { NewRow } from '../../core/tables';

export async function lockSession(db: Database, id: string): Promise<void> {
  await db.selectFrom('sessions').select('id').where('id', '=', id).forNoKeyUpdate().execute();
}

export async function insertSessions(db: Database, sessions: NewRow<'sessions'>[]): Promise<string[]> {
  const rows = await db.insertInto('sessions').values(sessions).returning('id').execute();
  return rows.map((row) => row.id);
}

export function insertRepeatRule(db: Database, rule: NewRow<'repeatRules'>): Promise<{ id: string }> {
  return db.insertInto('repeatRules').values(rule).returning('id').executeTakeFirstOrThrow();
}
