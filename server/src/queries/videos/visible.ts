import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../core/database';
import { notHiddenFrom, type Viewer } from '../community/hidden';
import type { VideoRow } from './videos';

/** For a query that has `videos` in it: the video is ready, and neither it nor its author is hidden from the viewer. */
export function isVisibleTo(viewerId: Viewer): RawBuilder<boolean> {
  return sql`(videos.status = 'ready' and ${notHiddenFrom(viewerId, 'videos.id', 'videos.creatorId', 'videos.studioId')})`;
}

export function findVisibleVideo(db: Database, viewerId: string, id: string): Promise<VideoRow | undefined> {
  return db.selectFrom('videos').selectAll().where('id', '=', id).where(isVisibleTo(viewerId)).executeTakeFirst();
}
