import { sql, type RawBuilder } from 'kysely';

/**
 * The index of the last of `starts` that a time column has reached. The caller works out where weeks or months
 * begin, since PostgreSQL doesn't know every zone name that phones use.
 */
export function bucketOf(column: string, starts: Date[]): RawBuilder<number> {
  return sql<number>`width_bucket(${sql.ref(column)}, ${starts}::timestamptz[]) - 1`;
}
