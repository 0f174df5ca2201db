import { sql, type RawBuilder } from 'kysely';

/** One studio's stretch of time. `end` is the first moment after it. */
export interface Span {
  studioId: string;
  start: Date;
  end: Date;
}

/** For a query that has `sessions` in it. A cancelled session is in no report. */
export function isSessionIn({ studioId, start, end }: Span): RawBuilder<boolean> {
  return sql<boolean>`(
    sessions.studio_id = ${studioId} and sessions.starts_at >= ${start} and sessions.starts_at < ${end}
    and sessions.status <> 'cancelled'
  )`;
}
