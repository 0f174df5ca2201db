import type { OfferedGrant } from '@eightcount/contract/schemas/clients';
import type { Page, PageQuery } from '@eightcount/contract/schemas/common';
import type { Subscription } from '@eightcount/contract/schemas/plans';
import type { Context } from '../../core/context';
import { readCursor, toPage } from '../../core/paging';
import { Refusal } from '../../core/refusal';
import { inTransaction, type Transaction } from '../../core/transaction';
import { listGrantsOfferedTo, lockGrant, updateGrant, type GrantRow } from '../../queries/clients/grants';
import { lockUser } from '../../queries/users/users';
import { issuePass } from '../plans/lifecycle';
import { getOwnPass } from '../plans/read';
import { presentOfferedGrant } from './present';

async function lockOwnGrant({ db }: Transaction, userId: string, grantId: string): Promise<GrantRow> {
  const { email } = await lockUser(db, userId);
  const grant = await lockGrant(db, grantId);
  if (!grant || grant.email !== email) throw new Refusal('not_found');
  return grant;
}

export async function listOfferedGrants(
  context: Context,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<OfferedGrant>> {
  const now = context.clock.now();
  const grants = await listGrantsOfferedTo(context.db, userId, { now, after: readCursor(cursor), limit: limit + 1 });
  return toPage(
    grants,
    limit,
    (grant) => grant.createdAt,
    (grant) => presentOfferedGrant(context, grant),
  );
}

/** The pass takes the grant's id, so that accepting again finds it. */
export function acceptGrant(context: Context, userId: string, grantId: string): Promise<Subscription> {
  return inTransaction(context, async (tx) => {
    const grant = await lockOwnGrant(tx, userId, grantId);
    if (grant.acceptedBy) return getOwnPass(tx, userId, grant.id);
    if (grant.isDeclined) throw new Refusal('not_found');
    if (grant.periodEnd <= tx.clock.now()) throw new Refusal('pass_ended');

    const { id, studioId, kind, name, note, credits, periodEnd } = grant;
    await updateGrant(tx.db, id, { acceptedBy: userId });
    await issuePass(tx, { id, userId, studioId, source: 'grant', kind, name, note, credits, periodEnd });
    return getOwnPass(tx, userId, id);
  });
}

export function declineGrant(context: Context, userId: string, grantId: string): Promise<void> {
  return inTransaction(context, async (tx) => {
    const grant = await lockOwnGrant(tx, userId, grantId);
    if (grant.acceptedBy) throw new Refusal('not_found');
    await updateGrant(tx.db, grant.id, { isDeclined: true });
  });
}
