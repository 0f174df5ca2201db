import { sql } from 'kysely';
import type { Database } from '../../core/database';
import type { NewRow, Row, RowChanges } from '../../core/tables';
import { anyOf } from '../anyOf';

export type VideoRow = Row<'videos'>;

export async function insertVideo(db: Database, video: NewRow<'videos'>): Promise<void> {
  await db.insertInto('videos').values(video).execute();
}

export function findVideo(db: Database, id: string): Promise<VideoRow | undefined> {
  return db.selectFrom('videos').selectAll().where('id', '=', id).executeTakeFirst();
}

export function findVideoOfUpload(db: Database, creatorId: string, uploadId: string): Promise<VideoRow | undefined> {
  return db
    .selectFrom('videos')
    .selectAll()
    .where('creatorId', '=', creatorId)
    .where('uploadId', '=', uploadId)
    .executeTakeFirst();
}

export function lockVideo(db: Database, id: string): Promise<VideoRow | undefined> {
  return db.selectFrom('videos').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst();
}

/** Follows every change to a video, so that `videoStyles` lists exactly the ready ones. */
async function reindexStyles(db: Database, ids: string[]): Promise<void> {
  const tags = db
    .selectFrom('videos')
    .select(['id', sql`unnest(style_ids)`.as('styleId'), 'createdAt'])
    .where('id', '=', anyOf(ids))
    .where('status', '=', 'ready');

  await db.deleteFrom('videoStyles').where('videoId', '=', anyOf(ids)).execute();
  await db.insertInto('videoStyles').columns(['videoId', 'styleId', 'createdAt']).expression(tags).execute();
}

export async function updateVideo(db: Database, id: string, changes: RowChanges<'videos'>): Promise<void> {
  await db.updateTable('videos').set(changes).where('id', '=', id).execute();
  await reindexStyles(db, [id]);
}

export async function listVideoIdsOf(db: Database, creatorId: string): Promise<string[]> {
  const rows = await db.selectFrom('videos').select('id').where('creatorId', '=', creatorId).execute();
  return rows.map((row) => row.id);
}

/** The rows stay, emptied, since bookings and progress refer to them. Gives the ids that weren't removed before. */
export async function markVideosRemoved(db: Database, ids: string[]): Promise<string[]> {
  const rows = await db
    .updateTable('videos')
    .set({ status: 'removed', caption: '', uploadId: null, storageKey: null, thumbKey: null })
    .where('id', '=', anyOf(ids))
    .where('status', '<>', 'removed')
    .returning('id')
    .execute();
  await reindexStyles(db, ids);
  return rows.map((row) => row.id);
}

/** What people added to the videos, and could no longer reach. */
export async function deleteAdditionsTo(db: Database, videoIds: string[]): Promise<void> {
  for (const table of ['saves', 'comments', 'videoSections', 'videoCounts', 'publishedBreakdowns'] as const) {
    await db.deleteFrom(table).where('videoId', '=', anyOf(videoIds)).execute();
  }
}
