import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../core/database';
import type { NewRow, RowChanges, Tables } from '../../core/tables';
import { anyOf } from '../anyOf';

type IdQuery = SelectQueryBuilder<Tables, 'sessions', { id: string }>;

export async function lockSessionsInOrder(db: Database, ids: string[]): Promise<void> {
  await db.selectFrom('sessions').select('id').where('id', '=', anyOf(ids)).orderBy('id').forNoKeyUpdate().execute();
}

export async function insertSessions(db: Database, sessions: NewRow<'sessions'>[]): Promise<string[]> {
  const rows = await db.insertInto('sessions').values(sessions).returning('id').execute();
  return rows.map((row) => row.id);
}

export async function updateSessions(db: Database, ids: string[], changes: RowChanges<'sessions'>): Promise<void> {
  await db.updateTable('sessions').set(changes).where('id', '=', anyOf(ids)).execute();
}

export async function moveSessionsToCell(db: Database, studioId: string, cell: number): Promise<void> {
  await db.updateTable('sessions').set({ cell }).where('studioId', '=', studioId).execute();
}

function selectComing(db: Database, now: Date): IdQuery {
  return db.selectFrom('sessions').select('id').where('status', '=', sql.lit('scheduled')).where('startsAt', '>', now);
}

async function idsOf(query: IdQuery): Promise<string[]> {
  return (await query.execute()).map((row) => row.id);
}

export function listComingAtStudio(db: Database, studioId: string, now: Date): Promise<string[]> {
  return idsOf(selectComing(db, now).where('studioId', '=', studioId));
}

export function listComingBetween(
  db: Database,
  studioId: string,
  { from, to }: { from: Date; to: Date },
  now: Date,
): Promise<string[]> {
  return idsOf(
    selectComing(db, now).where('studioId', '=', studioId).where('startsAt', '>=', from).where('startsAt', '<', to),
  );
}

export function listComingOfTeacher(db: Database, studioId: string, teacherId: string, now: Date): Promise<string[]> {
  return idsOf(selectComing(db, now).where('studioId', '=', studioId).where('teacherId', '=', teacherId));
}

export function listComingAfterWeek(db: Database, repeatRuleId: string, week: number, now: Date): Promise<string[]> {
  return idsOf(selectComing(db, now).where('repeatRuleId', '=', repeatRuleId).where('seriesWeek', '>', week));
}
