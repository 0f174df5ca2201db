import type { Page, PageQuery } from '@eightcount/contract/schemas/common';
import type { ReviewCase, Verdict } from '@eightcount/contract/schemas/community';
import type { Context } from '../../core/context';
import { readCursor, toPage } from '../../core/paging';
import { orNotFound, Refusal } from '../../core/refusal';
import { inTransaction } from '../../core/transaction';
import { findContent, listContent } from '../../queries/community/content';
import { closeReports, listOpenCases } from '../../queries/community/reports';
import { lockUser } from '../../queries/users/users';
import { notify } from '../notifications/notify';
import { stopPosting } from './posting';
import { presentCase } from './present';
import { removeContent, removeName } from './takeDown';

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

export function upholdCase(context: Context, contentId: string, { reason, ...verdict }: Verdict): Promise<void> {
  return inTransaction(context, async (tx) => {
    await closeCase(tx, contentId);
    const content = orNotFound(await findContent(tx.db, contentId));
    const { id: userId, deletedAt } = await lockUser(tx.db, content.authorId);
    if (deletedAt) throw new Refusal('not_found');

    if (verdict.stopsPosting) await stopPosting(tx, userId, reason);
    if (verdict.removesContent) {
      await removeContent(tx, content);
      await notify(tx, [{ userId, kind: 'content_removed', payload: { content: content.kind, reason } }]);
    }
    if (verdict.removesName) {
      await removeName(tx, content);
      await notify(tx, [{ userId, kind: 'content_removed', payload: { content: 'name', reason } }]);
    }
  });
}
