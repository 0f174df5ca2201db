import type { Database } from '../../core/database';
import type { NewRow, Row, RowChanges } from '../../core/tables';

export type RepeatRule = Row<'repeatRules'>;

export function insertRepeatRule(db: Database, rule: NewRow<'repeatRules'>): Promise<RepeatRule> {
  return db.insertInto('repeatRules').values(rule).returningAll().executeTakeFirstOrThrow();
}

export function getRepeatRule(db: Database, id: string): Promise<RepeatRule> {
  return db.selectFrom('repeatRules').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export function updateRepeatRule(db: Database, id: string, changes: RowChanges<'repeatRules'>): Promise<RepeatRule> {
  return db.updateTable('repeatRules').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();
}

export function listDueRules(db: Database, now: Date, limit: number): Promise<Pick<RepeatRule, 'id' | 'studioId'>[]> {
  return db
    .selectFrom('repeatRules')
    .select(['id', 'studioId'])
    .where('extendsAt', '<=', now)
    .orderBy('extendsAt')
    .limit(limit)
    .execute();
}

export async function endRulesOfStudio(db: Database, studioId: string): Promise<void> {
  await db.updateTable('repeatRules').set({ extendsAt: null }).where('studioId', '=', studioId).execute();
}

export async function clearTeacherOfRules(db: Database, studioId: string, teacherId: string): Promise<void> {
  await db
    .updateTable('repeatRules')
    .set({ teacherId: null })
    .where('studioId', '=', studioId)
    .where('teacherId', '=', teacherId)
    .execute();
}
