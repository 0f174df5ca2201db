import type { Context } from '../../core/context';
import { deleteLikes, deleteSaves, insertLike, insertSave } from '../../queries/videos/reactions';
import { requireVisibleVideo } from './access';

export async function likeVideo(context: Context, userId: string, videoId: string): Promise<void> {
  await requireVisibleVideo(context, userId, videoId);
  await insertLike(context.db, { userId, videoId, createdAt: context.clock.now() });
}

export function unlikeVideo({ db }: Context, userId: string, videoId: string): Promise<void> {
  return deleteLikes(db, { userId, videoId });
}

export async function saveVideo(context: Context, userId: string, videoId: string): Promise<void> {
  await requireVisibleVideo(context, userId, videoId);
  await insertSave(context.db, { userId, videoId, createdAt: context.clock.now() });
}

export function unsaveVideo({ db }: Context, userId: string, videoId: string): Promise<void> {
  return deleteSaves(db, { userId, videoId });
}

/** Takes back all of a person's likes and saves, and keeps the counts true. */
export async function eraseReactionsOf({ db }: Context, userId: string): Promise<void> {
  await deleteLikes(db, { userId });
  await deleteSaves(db, { userId });
}
