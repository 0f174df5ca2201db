import type { StyleId } from '@eightcount/contract/schemas/styles';
import { sql } from 'kysely';
import type { Database } from '../../core/database';
import type { Row } from '../../core/tables';
import { pagedBy, type Paging } from '../pagedBy';
import { selectSessionDetails, type SessionDetails } from '../sessions/details';
import { isListedSession, isVisibleStudio, isVisibleTeacher } from './visible';

/** The upcoming public sessions of one teacher or studio. */
export interface Timetable {
  viewerId: string;
  kind: 'teacher' | 'studio';
  id: string;
  now: Date;
}

export function findVisibleTeacher(db: Database, viewerId: string, id: string): Promise<Row<'users'> | undefined> {
  return db.selectFrom('users').selectAll().where('id', '=', id).where(isVisibleTeacher(viewerId)).executeTakeFirst();
}

export function findVisibleStudio(db: Database, viewerId: string, id: string): Promise<Row<'studios'> | undefined> {
  return db.selectFrom('studios').selectAll().where('id', '=', id).where(isVisibleStudio(viewerId)).executeTakeFirst();
}

/** The most taught first. */
export async function listTaughtStyles(db: Database, { viewerId, kind, id, now }: Timetable): Promise<StyleId[]> {
  const rows = await db
    .selectFrom('sessions')
    .select('styleId')
    .where(`sessions.${kind}Id`, '=', id)
    .where(isListedSession(viewerId, now))
    .groupBy('styleId')
    .orderBy(sql`count(*)`, 'desc')
    .orderBy('styleId')
    .execute();
  return rows.map((row) => row.styleId);
}

export function listTimetable(
  db: Database,
  { viewerId, kind, id, now }: Timetable,
  paging: Paging,
): Promise<SessionDetails[]> {
  return selectSessionDetails(db)
    .where(`sessions.${kind}Id`, '=', id)
    .where(isListedSession(viewerId, now))
    .where(isVisibleStudio(viewerId))
    .$call(pagedBy('sessions.startsAt', 'sessions.id', 'asc', paging))
    .execute();
}
