import type { SessionKind } from '@eightcount/contract/schemas/sessions';
import { sql } from 'kysely';
import type { Database } from '../../core/database';
import type { Row } from '../../core/tables';
import { sessionsIn, type Area } from './area';

interface DayCount {
  /** Counts from 0 at the first of `dayStarts`. */
  day: number;
  kind: SessionKind;
  count: number;
}

export async function countSessionsByDay(db: Database, area: Area, dayStarts: Date[]): Promise<DayCount[]> {
  const { rows } = await sql<DayCount>`
    select width_bucket(starts_at, ${dayStarts}::timestamptz[]) - 1 as day, kind, count(*)::int
    from ${sessionsIn(area)}
    group by day, kind
  `.execute(db);
  return rows;
}

type EntryRow = Pick<Row<'sessions'>, 'id' | 'title' | 'kind' | 'startsAt' | 'durationMin' | 'status' | 'isMoved'> & {
  timezone: string;
};

export async function listEntriesIn(db: Database, area: Area): Promise<EntryRow[]> {
  const { rows } = await sql<EntryRow>`
    select found.id, title, kind, starts_at, duration_min, status, is_moved, timezone
    from ${sessionsIn(area)} join studios on studios.id = found.studio_id
    order by starts_at, found.id
  `.execute(db);
  return rows;
}
