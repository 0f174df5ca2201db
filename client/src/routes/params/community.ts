export type CommunityParams = {
  Comments: { videoId: string; atSec?: number };
  Report: {
    targetKind: 'video' | 'comment' | 'user' | 'studio';
    targetId: string;
    person?: { id: string; displayName: string };
  };
  BlockedPeople: undefined;
  ReviewQueue: undefined;
};
