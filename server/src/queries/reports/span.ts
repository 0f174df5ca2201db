import { sql, type RawBuilder } from 'kysely';

/** One studio's stretch of time. `to` is the first moment after it. */
export interface Span {
  studioId: string;
  from: Date;
  to: Date;
}

/** For a query that has `sessions` in it. A cancelled session is in no report. */
export function isSessionIn({ studioId, from, to }: Span): RawBuilder<boolean> {
  return sql<boolean>`(
    sessions.studio_id = ${studioId} and sessions.starts_at >= ${from} and sessions.starts_at < ${to}
    and sessions.status <> 'cancelled'
  )`;
}
