import { isRecurring } from '@eightcount/contract/rules/passes';
import type { Subscription } from '@eightcount/contract/schemas/plans';
import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import { inTransaction } from '../../core/transaction';
import { lockPasses } from '../../queries/plans/passes';
import { enforceRateLimit } from '../system/rateLimit';
import { getOwnPass } from './read';
import { checkMembership } from './renewal';
import { stopRenewals } from './stopRenewals';

const REFRESH_LIMIT = { name: 'membership-refresh', maxHits: 20, windowSec: 60 };

async function requireOwnMembership(context: Context, userId: string, passId: string): Promise<void> {
  if (!isRecurring(await getOwnPass(context, userId, passId))) throw new Refusal('pass_does_not_renew');
}

export async function cancelOwnMembership(context: Context, userId: string, passId: string): Promise<Subscription> {
  await requireOwnMembership(context, userId, passId);
  await inTransaction(context, async (tx) => stopRenewals(tx, await lockPasses(tx.db, [passId])));
  return getOwnPass(context, userId, passId);
}

export async function refreshOwnMembership(context: Context, userId: string, passId: string): Promise<Subscription> {
  await requireOwnMembership(context, userId, passId);
  await enforceRateLimit(context, REFRESH_LIMIT, userId);
  await checkMembership(context, { subscriptionId: passId });
  return getOwnPass(context, userId, passId);
}
