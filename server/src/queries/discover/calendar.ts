import type { SessionKind } from '@eightcount/contract/schemas/sessions';
import { sql } from 'kysely';
import type { Database } from '../../core/database';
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
