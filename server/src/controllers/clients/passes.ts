import { randomUUID } from 'node:crypto';
import type { CreditAdjustment } from '@eightcount/contract/schemas/clients';
import type { Page, PageQuery } from '@eightcount/contract/schemas/common';
import { MAX_CREDITS, type CreditEntry, type Pass, type PassesQuery } from '@eightcount/contract/schemas/plans';
import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import { inTransaction, type Transaction } from '../../core/transaction';
import { findPassDetails } from '../../queries/plans/details';
import { lockPass, type SubscriptionRow } from '../../queries/plans/passes';
import { changeCredits } from '../plans/credits';
import { endPasses } from '../plans/lifecycle';
import { presentPass } from '../plans/present';
import { pageOfCredits, pageOfPasses } from '../plans/read';
import { requireClient } from './clients';
import { isSavedAlready } from './repeats';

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

export function adjustCredits(
  context: Context,
  studioId: string,
  passId: string,
  { id = randomUUID(), delta, reason }: CreditAdjustment,
): Promise<Pass> {
  const change = { id, subscriptionId: passId, delta, reason: 'adjustment', note: reason } as const;

  return inTransaction(context, async (tx) => {
    if (await isSavedAlready(tx, change)) return getStudioPass(tx, studioId, passId);

    const { status, creditsLeft } = await lockStudioPass(tx, studioId, passId);
    if (status === 'ended') throw new Refusal('pass_ended');
    if (creditsLeft === null) throw new Refusal('pass_unlimited');
    if (creditsLeft + delta < 0) throw new Refusal('too_few_credits', { creditsLeft });
    if (delta > 0 && creditsLeft + delta > MAX_CREDITS) throw new Refusal('too_many_credits', { max: MAX_CREDITS });

    await changeCredits(tx, [change]);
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
