import type { Comment, ReviewCase } from '@eightcount/contract/schemas/community';

export type CommunityParams = {
  /** `atSec` is where the Training Player stands, and what a new comment can be pinned to. */
  Comments: { videoId: string; atSec?: number };
  Replies: { comment: Comment; atSec?: number };
  Report: {
    targetKind: 'video' | 'comment' | 'user' | 'studio';
    targetId: string;
    person?: { id: string; displayName: string };
    /** What else is out of sight once `person` is blocked. */
    hiddenByBlock?: string[];
  };
  BlockedPeople: undefined;
  ReviewQueue: undefined;
  ReviewCase: { reviewCase: ReviewCase };
  StoppedAccounts: undefined;
};
