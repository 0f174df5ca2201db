import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../core/database';
import { commentCountFor } from '../community/commentCount';
import { readSession, sessionJson, type SessionDetails, type SessionJson } from '../sessions/details';
import { offeredSessionId } from './offers';
import type { VideoPicks } from './picks';
import type { VideoRow } from './videos';

export interface VideoDetails extends Omit<VideoRow, 'uploadId' | 'trimStartSec' | 'trimEndSec' | 'encoderCrashes'> {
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

type VideoJson = Omit<VideoDetails, 'createdAt' | 'listedAt' | 'offered'> & {
  createdAt: string;
  listedAt: string;
  offered: SessionJson | null;
};

function readVideo(json: VideoJson): VideoDetails {
  const { createdAt, listedAt, offered } = json;
  return Object.assign(json, {
    createdAt: new Date(createdAt),
    listedAt: new Date(listedAt),
    offered: offered && readSession(offered),
  });
}

/** Not `exists`, which PostgreSQL may answer by reading all of the viewer's rows into a hash table first. */
function viewerHas(table: string, viewerId: string, condition: RawBuilder<boolean>): RawBuilder<boolean> {
  return sql`(select true from ${sql.table(table)} where user_id = ${viewerId} and ${condition}) is not null`;
}

/** The picked videos, newest first, with all that the viewer sees of them. Like a session, each comes as one value. */
export async function listVideoDetails(
  db: Database,
  viewerId: string,
  picks: VideoPicks,
  now: Date,
): Promise<VideoDetails[]> {
  const { rows } = await sql<{ video: VideoJson }>`
    select to_json(details) as video from (
      select videos.id, videos.caption, videos.status, videos.width, videos.height, videos.creator_id as "creatorId",
        videos.studio_id as "studioId", videos.session_id as "sessionId", videos.style_ids as "styleIds",
        videos.storage_key as "storageKey", videos.thumb_key as "thumbKey", videos.duration_sec as "durationSec",
        videos.size_bytes as "sizeBytes", videos.failure_reason as "failureReason", videos.like_count as "likeCount",
        videos.created_at as "createdAt", picked.at as "listedAt", linked.is_public as "isSessionPublic",
        creators.display_name as "creatorName", creators.avatar_key as "creatorAvatarKey",
        studios.name as "studioName", studios.picture_key as "studioPictureKey",
        (select ${sessionJson} from sessions where sessions.id = ${offeredSessionId(now)}) as offered,
        ${commentCountFor(viewerId)} as "commentCount",
        ${viewerHas('likes', viewerId, sql`video_id = videos.id`)} as "isLiked",
        ${viewerHas('saves', viewerId, sql`video_id = videos.id`)} as "isSaved",
        ${viewerHas('follows', viewerId, sql`target_id = coalesce(videos.studio_id, videos.creator_id)`)} as "isFollowing"
      from ${picks} as picked
      join videos on videos.id = picked.id
      join users as creators on creators.id = videos.creator_id
      left join studios on studios.id = videos.studio_id
      left join sessions as linked on linked.id = videos.session_id
    ) as details
    order by "listedAt" desc, id desc
  `.execute(db);
  return rows.map(({ video }) => readVideo(video));
}
