import type { ContentKind, ReportReason } from '@eightcount/contract/schemas/community';
import type { Generated } from 'kysely';

export interface CommunityTables {
  comments: {
    id: Generated<string>;
    videoId: string;
    authorId: string;
    parentId: string | null;
    text: string;
    atSec: number | null;
    createdAt: Date;
  };
  blocks: { userId: string; blockedId: string; createdAt: Date };
  contentReports: {
    id: Generated<string>;
    reporterId: string;
    kind: ContentKind;
    targetId: string;
    reason: ReportReason;
    note: string;
    createdAt: Date;
    reviewedAt: Date | null;
  };
}
