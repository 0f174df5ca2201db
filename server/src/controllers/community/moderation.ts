import type { Page, PageQuery } from '@eightcount/contract/schemas/common';
import type { ReviewCase, Verdict } from '@eightcount/contract/schemas/community';
import type { Context } from '../../core/context';
import { readCursor, toPage } from '../../core/paging';
import { orNotFound, Refusal } from '../../core/refusal';
import { inTransaction, type Transaction } from '../../core/transaction';
import { deleteComment } from '../../queries/community/comments';
import { findContent, isPersonalProfile, listContent, type ContentRow } from '../../queries/community/content';
import { closeReports, listOpenCases } from '../../queries/community/reports';
import { updateStudio } from '../../queries/studios/studios';
import { updateUser } from '../../queries/users/users';
import { queueFileRemoval } from '../media/removal';
import { notify } from '../notifications/notify';
import { removeVideos } from '../videos/remove';
import { stopPosting } from './posting';
import { presentCase } from './present';

export async function listReviewCases(context: Context, { cursor, limit }: PageQuery): Promise<Page<ReviewCase>> {
  const cases = await listOpenCases(context.db, { after: readCursor(cursor), limit: limit + 1 });
  const content = await listContent(
    context.db,
    cases.map((row) => row.targetId),
  );
  const contentById = new Map(content.map((row) => [row.id, row]));

  return toPage(
    cases,
    limit,
    (row) => row.createdAt,
    (row) => presentCase(context, row, contentById.get(row.targetId)),
  );
}

/** Of two moderators who decide at once, the second is refused. */
export async function closeCase({ db, clock }: Context, contentId: string): Promise<void> {
  if (!(await closeReports(db, contentId, clock.now()))) throw new Refusal('already_reviewed');
}

/** A profile keeps its name, which rosters and tickets need. */
async function clearProfile(tx: Transaction, profile: ContentRow): Promise<void> {
  if (isPersonalProfile(profile)) await updateUser(tx.db, profile.id, { bio: '', avatarKey: null });
  else await updateStudio(tx.db, profile.id, { bio: '', pictureKey: null });
  await queueFileRemoval(tx, [profile.pictureKey]);
}

async function removeContent(tx: Transaction, content: ContentRow, reason: Verdict['reason']): Promise<void> {
  if (content.kind === 'video') await removeVideos(tx, [content.id]);
  else if (content.kind === 'comment') await deleteComment(tx.db, content.id);
  else await clearProfile(tx, content);

  await notify(tx, [{ userId: content.authorId, kind: 'content_removed', payload: { content: content.kind, reason } }]);
}

export function upholdCase(context: Context, contentId: string, verdict: Verdict): Promise<void> {
  return inTransaction(context, async (tx) => {
    await closeCase(tx, contentId);
    const content = orNotFound(await findContent(tx.db, contentId));
    if (verdict.stopsPosting) await stopPosting(tx, content.authorId, verdict.reason);
    if (verdict.removesContent) await removeContent(tx, content, verdict.reason);
  });
}
