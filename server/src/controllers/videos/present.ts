import type { Video } from '@eightcount/contract/schemas/videos';
import type { Context } from '../../core/context';
import { mediaUrl } from '../../core/mediaLinks';
import type { VideoDetails } from '../../queries/videos/details';
import { presentSession } from '../sessions/present';
import { presentPerson } from '../users/present';

export function presentVideo(context: Context, row: VideoDetails): Video {
  const { creatorId, studioId, studioName } = row;
  const offered = row.offered && presentSession(context, row.offered);

  return {
    id: row.id,
    creatorId,
    studioId,
    sessionId: row.isSessionPublic ? row.sessionId : null,
    creator: presentPerson(context, { id: creatorId, displayName: row.creatorName, avatarKey: row.creatorAvatarKey }),
    studio:
      studioId && studioName
        ? { id: studioId, name: studioName, pictureUrl: mediaUrl(context, row.studioPictureKey) }
        : null,
    caption: row.caption,
    styleIds: row.styleIds,
    status: row.status,
    failureReason: row.failureReason,
    durationSec: row.durationSec,
    width: row.width,
    height: row.height,
    sizeBytes: row.sizeBytes,
    playbackUrl: mediaUrl(context, row.storageKey),
    thumbnailUrl: mediaUrl(context, row.thumbKey),
    likeCount: row.likeCount,
    commentCount: row.commentCount,
    isLiked: row.isLiked,
    isSaved: row.isSaved,
    isFollowing: row.isFollowing,
    offer: offered ? { kind: offered.id === row.sessionId ? 'linked' : 'next', session: offered } : null,
    createdAt: row.createdAt.toISOString(),
  };
}
