import { sql } from 'kysely';
import type { Database } from '../../core/database';
import type { NewRow } from '../../core/tables';

/** The count moves in the same statement, and only if the like is new. */
export async function insertLike(db: Database, like: NewRow<'likes'>): Promise<void> {
  await db
    .with('added', (query) =>
      query
        .insertInto('likes')
        .values(like)
        .onConflict((on) => on.doNothing())
        .returning('videoId'),
    )
    .updateTable('videos')
    .from('added')
    .set({ likeCount: sql`like_count + 1` })
    .whereRef('videos.id', '=', 'added.videoId')
    .execute();
}

/** Without a video, all of the user's. */
interface ReactionFilter {
  userId: string;
  videoId?: string;
}

export async function deleteLikes(db: Database, filter: ReactionFilter): Promise<void> {
  await db
    .with('deleted', (query) =>
      query
        .deleteFrom('likes')
        .where((eb) => eb.and(filter))
        .returning('videoId'),
    )
    .updateTable('videos')
    .from('deleted')
    .set({ likeCount: sql`like_count - 1` })
    .whereRef('videos.id', '=', 'deleted.videoId')
    .execute();
}

export async function insertSave(db: Database, save: NewRow<'saves'>): Promise<void> {
  await db
    .insertInto('saves')
    .values(save)
    .onConflict((on) => on.doNothing())
    .execute();
}

export async function deleteSaves(db: Database, filter: ReactionFilter): Promise<void> {
  await db
    .deleteFrom('saves')
    .where((eb) => eb.and(filter))
    .execute();
}
