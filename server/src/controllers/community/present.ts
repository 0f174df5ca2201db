import type { Comment, ReportedContent, ReviewCase } from '@eightcount/contract/schemas/community';
import type { Context } from '../../core/context';
import { mediaUrl } from '../../core/mediaLinks';
import type { CommentDetails } from '../../queries/community/comments';
import type { ContentRow } from '../../queries/community/content';
import type { CaseRow } from '../../queries/community/reports';
import { presentPerson } from '../users/present';

export function mayRemoveComment(userId: string, { authorId, creatorId }: CommentDetails): boolean {
  return userId === authorId || userId === creatorId;
}

export function presentComment(context: Context, viewerId: string, row: CommentDetails): Comment {
  const { id, videoId, parentId, text, atSec, replyCount, hasCreatorReply } = row;
  return {
    id,
    videoId,
    parentId,
    author: presentPerson(context, { ...row, id: row.authorId }),
    text,
    atSec,
    isByCreator: row.authorId === row.creatorId,
    canRemove: mayRemoveComment(viewerId, row),
    replyCount,
    hasCreatorReply,
    createdAt: row.createdAt.toISOString(),
  };
}

function presentContent(context: Context, row: ContentRow): ReportedContent {
  return {
    author: presentPerson(context, { ...row, id: row.authorId }),
    isPostingStopped: row.postingStoppedAt !== null,
    name: row.name,
    text: row.text,
    pictureUrl: mediaUrl(context, row.pictureKey),
    playbackUrl: mediaUrl(context, row.videoKey),
  };
}

export function presentCase(context: Context, row: CaseRow, content: ContentRow | undefined): ReviewCase {
  return {
    id: row.targetId,
    kind: row.kind,
    content: content ? presentContent(context, content) : null,
    reasons: row.reasons,
    notes: row.notes,
    firstReportedAt: row.createdAt.toISOString(),
  };
}
