import type { Context } from '../../core/context';
import { orNotFound, Refusal } from '../../core/refusal';
import type { Transaction } from '../../core/transaction';
import { lockVideo, type VideoRow } from '../../queries/videos/videos';
import { findVisibleVideo } from '../../queries/videos/visible';

/** A ready video that isn't hidden from the viewer. */
export async function requireVisibleVideo({ db }: Context, viewerId: string, videoId: string): Promise<VideoRow> {
  return orNotFound(await findVisibleVideo(db, viewerId, videoId));
}

export async function lockOwnVideo(tx: Transaction, userId: string, videoId: string): Promise<VideoRow> {
  const video = orNotFound(await lockVideo(tx.db, videoId));
  if (video.creatorId !== userId) throw new Refusal('forbidden');
  return video;
}
