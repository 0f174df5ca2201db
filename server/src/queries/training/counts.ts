import type { Database } from '../../core/database';
import type { Row } from '../../core/tables';

type CountsRow = Row<'videoCounts'>;

export function findCounts(db: Database, userId: string, videoId: string): Promise<CountsRow | undefined> {
  return db
    .selectFrom('videoCounts')
    .selectAll()
    .where('videoId', '=', videoId)
    .where('userId', '=', userId)
    .executeTakeFirst();
}

export async function upsertCounts(db: Database, counts: CountsRow): Promise<void> {
  await db
    .insertInto('videoCounts')
    .values(counts)
    .onConflict((conflict) => conflict.columns(['videoId', 'userId']).doUpdateSet(counts))
    .execute();
}

export async function deleteCounts(db: Database, userId: string, videoId: string): Promise<void> {
  await db.deleteFrom('videoCounts').where('videoId', '=', videoId).where('userId', '=', userId).execute();
}
