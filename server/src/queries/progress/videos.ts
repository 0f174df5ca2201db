import type { Database } from '../../core/database';
import type { Row } from '../../core/tables';
import { anyOf } from '../anyOf';
import { isVisibleTo } from '../videos/visible';

export async function isKnownVideo(db: Database, id: string): Promise<boolean> {
  return (await db.selectFrom('videos').select('id').where('id', '=', id).executeTakeFirst()) !== undefined;
}

/** The named videos and those linked to the sessions, as far as the viewer may watch them. Oldest first. */
export function listWatchableVideos(
  db: Database,
  viewerId: string,
  { videoIds, sessionIds }: { videoIds: string[]; sessionIds: string[] },
): Promise<Pick<Row<'videos'>, 'id' | 'sessionId' | 'caption' | 'thumbKey'>[]> {
  return db
    .selectFrom('videos')
    .select(['id', 'sessionId', 'caption', 'thumbKey'])
    .where((eb) => eb.or([eb('id', '=', anyOf(videoIds)), eb('sessionId', '=', anyOf(sessionIds))]))
    .where(isVisibleTo(viewerId))
    .orderBy('createdAt')
    .execute();
}
