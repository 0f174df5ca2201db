import type { Database } from '../../core/database';

export async function hasPublishedBreakdown(db: Database, videoId: string): Promise<boolean> {
  const row = await db.selectFrom('publishedBreakdowns').selectAll().where('videoId', '=', videoId).executeTakeFirst();
  return row !== undefined;
}

export async function insertPublishedBreakdown(db: Database, videoId: string): Promise<void> {
  await db
    .insertInto('publishedBreakdowns')
    .values({ videoId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deletePublishedBreakdown(db: Database, videoId: string): Promise<void> {
  await db.deleteFrom('publishedBreakdowns').where('videoId', '=', videoId).execute();
}

export async function deletePublishedBreakdownsOf(db: Database, creatorId: string): Promise<void> {
  const videoIds = db.selectFrom('videos').select('id').where('creatorId', '=', creatorId);
  await db.deleteFrom('publishedBreakdowns').where('videoId', 'in', videoIds).execute();
}
