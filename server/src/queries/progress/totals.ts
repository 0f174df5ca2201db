import { sql } from 'kysely';
import type { Database } from '../../core/database';
import { bucketOf } from '../bucketOf';

interface ProgressTotals {
  classes: number;
  videos: number;
  practiceSeconds: number;
  firstEntryAt: Date | null;
}

const classes = sql<number>`count(*) filter (where type = 'class')::int`;

export function sumEntries(db: Database, userId: string): Promise<ProgressTotals> {
  return db
    .selectFrom('progressEntries')
    .select([
      classes.as('classes'),
      sql<number>`count(distinct video_id)::int`.as('videos'),
      sql<number>`coalesce(sum(seconds) filter (where type = 'practice'), 0)::float8`.as('practiceSeconds'),
      sql<Date | null>`min(at)`.as('firstEntryAt'),
    ])
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
}

/** One row for each week that has any entry. `week` is an index into `weekStarts`. */
export function listActiveWeeks(
  db: Database,
  userId: string,
  weekStarts: Date[],
): Promise<{ week: number; classes: number }[]> {
  return db
    .selectFrom('progressEntries')
    .select([bucketOf('at', weekStarts).as('week'), classes.as('classes')])
    .where('userId', '=', userId)
    .groupBy('week')
    .execute();
}
