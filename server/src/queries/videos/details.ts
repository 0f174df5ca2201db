import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../core/database';
import { commentCountFor } from '../community/commentCount';
import { readSession, sessionJson, type SessionDetails, type SessionJson } from '../sessions/details';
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
  /** What the Book button leads to. */
  offered: SessionDetails | null;
  commentCount: number;
  isLiked: boolean;
  isSaved: boolean;
  isFollowing: boolean;
}

/** Not `exists`, which PostgreSQL may answer by reading all of the viewer's rows into a hash table first. */
function viewerHas(table: string, viewerId: string, condition: RawBuilder<boolean>): RawBuilder<boolean> {
  return sql`(select true from ${sql.table(table)} where user_id = ${viewerId} and ${condition}) is not null`;
}

/** The picked videos, newest first, with all that the viewer sees of them. */
export async function listVideoDetails(
  db: Database,
  viewerId: string,
  picks: VideoPicks,
  now: Date,
): Promise<VideoDetails[]> {
  const { rows } = await sql<Omit<VideoDetails, 'offered'> & { offered: SessionJson | null }>`
    select videos.*, picked.at as listed_at, linked.is_public as is_session_public,
      creators.display_name as creator_name, creators.avatar_key as creator_avatar_key,
      studios.name as studio_name, studios.picture_key as studio_picture_key,
      (select ${sessionJson} from sessions where sessions.id = ${offeredSessionId(now)}) as offered,
      ${commentCountFor(viewerId)} as comment_count,
      ${viewerHas('likes', viewerId, sql`video_id = videos.id`)} as is_liked,
      ${viewerHas('saves', viewerId, sql`video_id = videos.id`)} as is_saved,
      ${viewerHas('follows', viewerId, sql`target_id = coalesce(videos.studio_id, videos.creator_id)`)} as is_following
    from ${picks} as picked
    join videos on videos.id = picked.id
    join users as creators on creators.id = videos.creator_id
    left join studios on studios.id = videos.studio_id
    left join sessions as linked on linked.id = videos.session_id
    order by picked.at desc, picked.id desc
  `.execute(db);
  return rows.map((row) => ({ ...row, offered: row.offered && readSession(row.offered) }));
}
