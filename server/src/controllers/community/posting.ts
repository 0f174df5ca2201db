import type { Page, PageQuery } from '@eightcount/contract/schemas/common';
import type { ReportReason } from '@eightcount/contract/schemas/community';
import type { Person } from '@eightcount/contract/schemas/users';
import type { Context } from '../../core/context';
import { readCursor, toPage } from '../../core/paging';
import { Refusal } from '../../core/refusal';
import type { Transaction } from '../../core/transaction';
import { clearPostingStop, listStoppedUsers } from '../../queries/community/stoppedUsers';
import { deletePublishedBreakdownsOf } from '../../queries/training/published';
import { getUser, lockUser, updateUser } from '../../queries/users/users';
import { notify } from '../notifications/notify';
import { presentPerson } from '../users/present';

export async function requireMayPost({ db }: Context, userId: string): Promise<void> {
  const { postingStoppedAt } = await getUser(db, userId);
  if (postingStoppedAt) throw new Refusal('posting_stopped');
}

export async function stopPosting(tx: Transaction, userId: string, reason: ReportReason): Promise<void> {
  const { postingStoppedAt } = await lockUser(tx.db, userId);
  if (postingStoppedAt) return;

  await updateUser(tx.db, userId, { postingStoppedAt: tx.clock.now() });
  // Otherwise renaming a published section would be a way to go on posting.
  await deletePublishedBreakdownsOf(tx.db, userId);
  await notify(tx, [{ userId, kind: 'posting_stopped', payload: { reason } }]);
}

export function allowPosting({ db }: Context, userId: string): Promise<void> {
  return clearPostingStop(db, userId);
}

export async function listStoppedAccounts(context: Context, { cursor, limit }: PageQuery): Promise<Page<Person>> {
  const rows = await listStoppedUsers(context.db, { after: readCursor(cursor), limit: limit + 1 });
  return toPage(
    rows,
    limit,
    (row) => row.postingStoppedAt,
    (row) => presentPerson(context, row),
  );
}
