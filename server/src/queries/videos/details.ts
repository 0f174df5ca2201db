import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../core/database';
import { commentCount } from '../community/commentCount';
import { offeredSessionId } from './offers';
import type { VideoPicks } from './picks';
import type { VideoRow } from './videos';

export interface VideoDetails extends VideoRow {
  /** The time that its list is ordered by. */
  listedAt: Date;
  creatorName: string;
  creatorAvatarKey: string | null;
  studioName: string | null;
  studioPictureKey: string | null;
  isSessionPublic: boolean | null;
  offeredSessionId: string | null;
  commentCount: number;
  isLiked: boolean;
  isSaved: boolean;
  isFollowing: boolean;
}

/** Not `exists`, which PostgreSQL may answer by reading all of the viewer's rows into a hash table first. */
function viewerHas(table: string, viewerId: string, condition: RawBuilder<boolean>): RawBuilder<boolean> {
  return sql`(select true from ${sql.table(table)} where user_id = ${viewerId} and ${condition}) is not null`;
}

/** The picked videos, newest first, with all that the viewer sees of them but their sessions. */
export function listVideoDetails(
  db: Database,
  viewerId: string,
  picks: VideoPicks,
  now: Date,
): Promise<VideoDetails[]> {
  return db
    .selectFrom(picks.as('picked'))
    .innerJoin('videos', 'videos.id', 'picked.id')
    .innerJoin('users as creators', 'creators.id', 'videos.creatorId')
    .leftJoin('studios', 'studios.id', 'videos.studioId')
    .leftJoin('sessions as linked', 'linked.id', 'videos.sessionId')
    .selectAll('videos')
    .select([
      'picked.at as listedAt',
      'creators.displayName as creatorName',
      'creators.avatarKey as creatorAvatarKey',
      'studios.name as studioName',
      'studios.pictureKey as studioPictureKey',
      'linked.isPublic as isSessionPublic',
      offeredSessionId(now).as('offeredSessionId'),
      commentCount.as('commentCount'),
      viewerHas('likes', viewerId, sql`video_id = videos.id`).as('isLiked'),
      viewerHas('saves', viewerId, sql`video_id = videos.id`).as('isSaved'),
      viewerHas('follows', viewerId, sql`target_id = coalesce(videos.studio_id, videos.creator_id)`).as('isFollowing'),
    ])
    .orderBy('picked.at', 'desc')
    .orderBy('picked.id', 'desc')
    .execute();
}
