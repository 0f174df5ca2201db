import type { Context } from '../../core/context';
import { inTransaction, type Transaction } from '../../core/transaction';
import { deleteAdditionsTo, listVideoIdsOf, markVideosRemoved } from '../../queries/videos/videos';
import { queueFileRemoval } from '../media/removal';
import { lockOwnVideo } from './access';
import { everyKeyOf } from './files';

/** Takes videos out of every list, and erases their captions, comments, sections and files. Safe to run twice. */
export async function removeVideos(tx: Transaction, ids: string[]): Promise<void> {
  const removedIds = await markVideosRemoved(tx.db, ids);
  await deleteAdditionsTo(tx.db, removedIds);
  await queueFileRemoval(tx, removedIds.flatMap(everyKeyOf));
}

export async function removeVideosOf(tx: Transaction, userId: string): Promise<void> {
  await removeVideos(tx, await listVideoIdsOf(tx.db, userId));
}

export function removeOwnVideo(context: Context, userId: string, videoId: string): Promise<void> {
  return inTransaction(context, async (tx) => {
    await lockOwnVideo(tx, userId, videoId);
    await removeVideos(tx, [videoId]);
  });
}
