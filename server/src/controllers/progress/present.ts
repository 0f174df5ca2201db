import type { ProgressEntry, VideoGlimpse } from '@eightcount/contract/schemas/progress';
import type { Context } from '../../core/context';
import { mediaUrl } from '../../core/mediaLinks';
import type { Row } from '../../core/tables';
import type { EntryRow } from '../../queries/progress/entries';

export function toMinutes(seconds: number): number {
  return Math.round(seconds / 60);
}

export function presentGlimpse(
  context: Context,
  { id, caption, thumbKey }: Pick<Row<'videos'>, 'id' | 'caption' | 'thumbKey'>,
): VideoGlimpse {
  return { id, caption, thumbnailUrl: mediaUrl(context, thumbKey) };
}

export function presentEntry(
  { id, userId, type, sessionId, videoId, seconds, rating, note, at }: EntryRow,
  session: ProgressEntry['session'] = null,
  videos: VideoGlimpse[] = [],
): ProgressEntry {
  return {
    id,
    userId,
    type,
    sessionId,
    videoId,
    minutes: toMinutes(seconds),
    rating,
    note,
    at: at.toISOString(),
    session,
    videos,
  };
}
