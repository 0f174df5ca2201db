import type { Page, PageQuery } from '@eightcount/contract/schemas/common';
import type { ProgressEntry } from '@eightcount/contract/schemas/progress';
import type { Context } from '../../core/context';
import { readCursor, toPage } from '../../core/paging';
import { listEntries } from '../../queries/progress/timeline';
import { listWatchableVideos } from '../../queries/progress/videos';
import { presentEntry, presentGlimpse } from './present';

export async function listTimeline(
  context: Context,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ProgressEntry>> {
  const entries = await listEntries(context.db, userId, { after: readCursor(cursor), limit: limit + 1 });
  const videos = await listWatchableVideos(context.db, userId, {
    videoIds: entries.flatMap((entry) => entry.videoId ?? []),
    sessionIds: entries.flatMap((entry) => entry.sessionId ?? []),
  });

  function present({ title, studioName, ...entry }: (typeof entries)[number]): ProgressEntry {
    const glimpses = videos
      .filter((video) => (entry.type === 'class' ? video.sessionId === entry.sessionId : video.id === entry.videoId))
      .map((video) => presentGlimpse(context, video));
    return presentEntry(entry, title === null || studioName === null ? null : { title, studioName }, glimpses);
  }

  return toPage(entries, limit, (entry) => entry.at, present);
}
