import type { CreditAdjustment, NewClientPass } from '@eightcount/contract/schemas/clients';
import type { Page, PageQuery } from '@eightcount/contract/schemas/common';
import { MAX_CREDITS, type CreditEntry, type Pass, type PassesQuery } from '@eightcount/contract/schemas/plans';
import type { Context } from '../../core/context';
import { orNotFound, Refusal } from '../../core/refusal';
import { inTransaction, type Transaction } from '../../core/transaction';
import { findPassDetails } from '../../queries/plans/details';
import { lockPass, type SubscriptionRow } from '../../queries/plans/passes';
import { findStudio } from '../../queries/studios/studios';
import { notify } from '../notifications/notify';
import { changeCredits } from '../plans/credits';
import { endPasses, issuePass } from '../plans/lifecycle';
import { presentPass } from '../plans/present';
import { pageOfCredits, pageOfPasses } from '../plans/read';
import { requireClient } from './clients';
import { endOfGrant } from './grants';

async function lockStudioPass({ db }: Transaction, studioId: string, passId: string): Promise<SubscriptionRow> {
  const pass = await lockPass(db, passId);
  if (pass?.studioId !== studioId) throw new Refusal('not_found');
  return pass;
}

export async function getStudioPass({ db }: Context, studioId: string, passId: string): Promise<Pass> {
  const pass = await findPassDetails(db, passId);
  if (pass?.studioId !== studioId) throw new Refusal('not_found');
  return presentPass(pass);
}

export async function listClientPasses(
  context: Context,
  studioId: string,
  userId: string,
  query: PassesQuery,
): Promise<Page<Pass>> {
  await requireClient(context, studioId, userId);
  return pageOfPasses(context, userId, { ...query, studioId }, presentPass);
}

export async function listStudioPassCredits(
  context: Context,
  studioId: string,
  passId: string,
  query: PageQuery,
): Promise<Page<CreditEntry>> {
  const pass = await getStudioPass(context, studioId, passId);
  return pageOfCredits(context, pass.id, query);
}

export function grantToClient(
  context: Context,
  studioId: string,
  userId: string,
  { endsOn, reason, ...terms }: NewClientPass,
): Promise<Pass> {
  return inTransaction(context, async (tx) => {
    await requireClient(tx, studioId, userId);
    const { timezone } = orNotFound(await findStudio(tx.db, studioId));
    const periodEnd = endOfGrant(endsOn, timezone, tx.clock.now());

    const subscriptionId = await issuePass(tx, {
      ...terms,
      userId,
      studioId,
      source: 'grant',
      note: reason,
      periodEnd,
    });
    await notify(tx, [{ userId, kind: 'pass_granted', payload: { studioId, subscriptionId } }]);
    return getStudioPass(tx, studioId, subscriptionId);
  });
}

export function adjustCredits(
  context: Context,
  studioId: string,
  passId: string,
  { delta, reason }: CreditAdjustment,
): Promise<Pass> {
  return inTransaction(context, async (tx) => {
    const { status, creditsLeft } = await lockStudioPass(tx, studioId, passId);
    if (status === 'ended') throw new Refusal('pass_ended');
    if (creditsLeft === null) throw new Refusal('pass_unlimited');
    if (creditsLeft + delta < 0) throw new Refusal('too_few_credits', { creditsLeft });
    if (delta > 0 && creditsLeft + delta > MAX_CREDITS) throw new Refusal('too_many_credits', { max: MAX_CREDITS });

    await changeCredits(tx, [{ subscriptionId: passId, delta, reason: 'adjustment', note: reason }]);
    return getStudioPass(tx, studioId, passId);
  });
}

/** Undoes a mistaken grant. What someone paid for isn't the studio's to end. */
export function endGrantedPass(context: Context, studioId: string, passId: string): Promise<Pass> {
  return inTransaction(context, async (tx) => {
    const pass = await lockStudioPass(tx, studioId, passId);
    if (pass.paymentRef) throw new Refusal('pass_was_bought');
    await endPasses(tx, [pass]);
    return getStudioPass(tx, studioId, passId);
  });
}
