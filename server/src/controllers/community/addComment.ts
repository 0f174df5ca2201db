import { randomUUID } from 'node:crypto';
import type { Comment, NewComment } from '@eightcount/contract/schemas/community';
import type { NotificationKind } from '@eightcount/contract/schemas/notifications';
import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import { inTransaction, type Transaction } from '../../core/transaction';
import { holdComment, insertComment, type CommentDetails } from '../../queries/community/comments';
import { notify } from '../notifications/notify';
import { enforceRateLimit, type RateLimit } from '../system/rateLimit';
import { requireWithinVideo } from '../training/withinVideo';
import { lockLivingUser } from '../users/ownUser';
import { requireVisibleVideo } from '../videos/access';
import { requireVisibleComment } from './comments';
import { requireMayPost } from './posting';
import { presentComment } from './present';

const RATE_LIMITS: RateLimit[] = [
  { name: 'comments-a-minute', maxHits: 10, windowSec: 60 },
  { name: 'comments-a-day', maxHits: 300, windowSec: 24 * 60 * 60 },
];

async function holdAnswered(tx: Transaction, userId: string, videoId: string, id: string): Promise<CommentDetails> {
  await holdComment(tx.db, id);
  const answered = await requireVisibleComment(tx, userId, id);
  if (answered.videoId !== videoId) throw new Refusal('comment_gone');
  return answered;
}

async function announce(tx: Transaction, comment: CommentDetails, answered: CommentDetails | null): Promise<void> {
  const { id: commentId, videoId, authorId, creatorId } = comment;
  // A creator who is answered hears of it once, as a reply.
  const recipients = new Map<string, NotificationKind>([[creatorId, 'video_comment']]);
  if (answered) recipients.set(answered.authorId, 'comment_reply');
  recipients.delete(authorId);

  await notify(
    tx,
    [...recipients].map(([userId, kind]) => ({ userId, kind, authorId, payload: { videoId, commentId } })),
  );
}

export async function addComment(
  context: Context,
  authorId: string,
  videoId: string,
  { id = randomUUID(), text, atSec = null, replyToId }: NewComment,
): Promise<Comment> {
  for (const limit of RATE_LIMITS) await enforceRateLimit(context, limit, authorId);
  const video = await requireVisibleVideo(context, authorId, videoId);
  if (atSec !== null) requireWithinVideo(video, atSec);

  return inTransaction(context, async (tx) => {
    await lockLivingUser(tx, authorId);
    await requireMayPost(tx, authorId);
    const answered = replyToId ? await holdAnswered(tx, authorId, video.id, replyToId) : null;
    const parentId = answered && (answered.parentId ?? answered.id);

    const isNew = await insertComment(tx.db, {
      id,
      videoId,
      authorId,
      parentId,
      text,
      atSec,
      createdAt: tx.clock.now(),
    });
    const comment = await requireVisibleComment(tx, authorId, id);
    if (comment.authorId !== authorId) throw new Refusal('invalid_input', { field: 'id' });

    if (isNew) await announce(tx, comment, answered);
    return presentComment(tx, authorId, comment);
  });
}
