import { sessionKind, type SessionKind } from '@eightcount/contract/schemas/sessions';
import { sql } from 'kysely';
import type { Database } from '../../core/database';
import type { Row } from '../../core/tables';
import { sessionsIn, type Area } from './area';

interface DayCount extends Record<SessionKind, number> {
  /** Counts from 0 at the first of `dayStarts`. */
  day: number;
}

export async function countSessionsByDay(db: Database, area: Area, dayStarts: Date[]): Promise<DayCount[]> {
  const counts = sessionKind.options.map(
    (kind) => sql`count(*) filter (where kind = ${sql.lit(kind)})::int as ${sql.id(kind)}`,
  );
  const { rows } = await sql<DayCount>`
    select width_bucket(starts_at, ${dayStarts}::timestamptz[]) - 1 as day, ${sql.join(counts)}
    from ${sessionsIn(area)}
    group by day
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
