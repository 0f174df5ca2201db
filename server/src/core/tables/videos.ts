import type { StyleId } from '@eightcount/contract/schemas/styles';
import type { Generated } from 'kysely';

export interface VideoTables {
  videos: {
    id: Generated<string>;
    creatorId: string;
    studioId: string | null;
    sessionId: string | null;
    storageKey: string | null;
    thumbKey: string | null;
    durationSec: number | null;
    styleIds: StyleId[];
    caption: string;
    status: 'processing' | 'ready' | 'failed' | 'removed';
    likeCount: Generated<number>;
    createdAt: Date;
  };
}
