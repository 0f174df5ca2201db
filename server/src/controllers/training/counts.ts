import type { Counts } from '@eightcount/contract/schemas/training';
import type { Context } from '../../core/context';
import { deleteCounts, upsertCounts } from '../../queries/training/counts';
import { requireVisibleVideo } from '../videos/access';
import { requireWithinVideo } from './withinVideo';

export async function setCounts(context: Context, userId: string, videoId: string, counts: Counts): Promise<void> {
  requireWithinVideo(await requireVisibleVideo(context, userId, videoId), counts.firstOneSec);
  await upsertCounts(context.db, { ...counts, userId, videoId });
}

export function removeCounts({ db }: Context, userId: string, videoId: string): Promise<void> {
  return deleteCounts(db, userId, videoId);
}
