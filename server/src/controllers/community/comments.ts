import type { Page, PageQuery } from '@eightcount/contract/schemas/common';
import type { Comment } from '@eightcount/contract/schemas/community';
import type { Context } from '../../core/context';
import { readCursor, toPage } from '../../core/paging';
import { Refusal } from '../../core/refusal';
import { inTransaction } from '../../core/transaction';
import {
  deleteComment,
  findVisibleComment,
  listVisibleComments,
  listVisibleReplies,
  type CommentDetails,
} from '../../queries/community/comments';
import { requireVisibleVideo } from '../videos/access';
import { mayRemoveComment, presentComment } from './present';

export async function requireVisibleComment({ db }: Context, viewerId: string, id: string): Promise<CommentDetails> {
  const comment = await findVisibleComment(db, viewerId, id);
  if (!comment) throw new Refusal('comment_gone');
  return comment;
}

function toCommentPage(context: Context, viewerId: string, rows: CommentDetails[], limit: number): Page<Comment> {
  return toPage(
    rows,
    limit,
    (row) => row.createdAt,
    (row) => presentComment(context, viewerId, row),
  );
}

export async function listComments(
  context: Context,
  viewerId: string,
  videoId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Comment>> {
  await requireVisibleVideo(context, viewerId, videoId);
  const rows = await listVisibleComments(context.db, viewerId, videoId, {
    after: readCursor(cursor),
    limit: limit + 1,
  });
  return toCommentPage(context, viewerId, rows, limit);
}

export async function listReplies(
  context: Context,
  viewerId: string,
  commentId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Comment>> {
  const { videoId } = await requireVisibleComment(context, viewerId, commentId);
  await requireVisibleVideo(context, viewerId, videoId);
  const rows = await listVisibleReplies(context.db, viewerId, commentId, {
    after: readCursor(cursor),
    limit: limit + 1,
  });
  return toCommentPage(context, viewerId, rows, limit);
}

export function removeComment(context: Context, userId: string, commentId: string): Promise<void> {
  return inTransaction(context, async (tx) => {
    if (!mayRemoveComment(userId, await requireVisibleComment(tx, userId, commentId))) throw new Refusal('forbidden');
    await deleteComment(tx.db, commentId);
  });
}
