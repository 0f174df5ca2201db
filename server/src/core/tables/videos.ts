import type { StyleId } from '@eightcount/contract/schemas/styles';
import type { VideoFailure, VideoStatus } from '@eightcount/contract/schemas/videos';
import type { Generated } from 'kysely';

export interface VideoTables {
  videos: {
    id: Generated<string>;
    creatorId: string;
    studioId: string | null;
    sessionId: string | null;
    uploadId: string | null;
    trimStartSec: Generated<number>;
    trimEndSec: number | null;
    encoderCrashes: Generated<number>;
    storageKey: string | null;
    thumbKey: string | null;
    durationSec: number | null;
    width: number | null;
    height: number | null;
    sizeBytes: number | null;
    styleIds: StyleId[];
    caption: string;
    status: VideoStatus;
    failureReason: VideoFailure | null;
    likeCount: Generated<number>;
    createdAt: Date;
  };
  videoStyles: { styleId: StyleId; createdAt: Date; videoId: string };
  likes: { userId: string; videoId: string; createdAt: Date };
  saves: { userId: string; videoId: string; createdAt: Date };
  pendingFiles: { key: string; createdAt: Date };
}
