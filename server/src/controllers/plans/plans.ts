import { daysOf } from '@eightcount/contract/rules/passes';
import type { Page } from '@eightcount/contract/schemas/common';
import { MAX_PLANS, type NewPlan, type Plan } from '@eightcount/contract/schemas/plans';
import type { Context } from '../../core/context';
import { wholeList } from '../../core/paging';
import { orNotFound, Refusal } from '../../core/refusal';
import type { PlanTerms } from '../../core/tables/plans';
import { inTransaction } from '../../core/transaction';
import { insertPlan, listPlansOnSale, lockPlan, updatePlan, type PlanRow } from '../../queries/plans/plans';
import { findStudio } from '../../queries/studios/studios';
import { withLockedStudio } from '../studios/lock';
import { presentPlan } from './present';
import { hasSameTerms, registerPrice } from './prices';

function requestedTerms(request: NewPlan): PlanTerms {
  const { name, priceCents, credits } = request;
  return { name, priceCents, credits, days: daysOf(request) };
}

async function putOnSale(context: Context, plan: PlanRow): Promise<Plan> {
  const { currency } = orNotFound(await findStudio(context.db, plan.studioId));
  return presentPlan(await registerPrice(context, plan, currency), currency);
}

export async function listPlans({ db }: Context, studioId: string): Promise<Page<Plan>> {
  const { currency } = orNotFound(await findStudio(db, studioId));
  const plans = await listPlansOnSale(db, studioId);
  return wholeList(plans.map((plan) => presentPlan(plan, currency)));
}

/** Under the studio's lock, so that its currency can't change as its first plan is added. */
export async function createPlan(context: Context, studioId: string, request: NewPlan): Promise<Plan> {
  const plan = await withLockedStudio(context, studioId, async ({ db, clock }) => {
    const others = await listPlansOnSale(db, studioId);
    if (others.length >= MAX_PLANS) throw new Refusal('too_many_plans', { max: MAX_PLANS });
    return insertPlan(db, { ...requestedTerms(request), kind: request.kind, studioId, createdAt: clock.now() });
  });
  return putOnSale(context, plan);
}

export async function editPlan(context: Context, studioId: string, planId: string, request: NewPlan): Promise<Plan> {
  const terms = requestedTerms(request);
  const plan = await inTransaction(context, async ({ db }) => {
    const current = orNotFound(await lockPlan(db, studioId, planId));
    if (current.kind !== request.kind) throw new Refusal('plan_kind_fixed');
    return hasSameTerms(current, terms) ? current : updatePlan(db, planId, { ...terms, providerPriceId: null });
  });
  return putOnSale(context, plan);
}

/** No plan is deleted, even an unsold one: a receipt for it may still be on its way. */
export function retirePlan(context: Context, studioId: string, planId: string): Promise<void> {
  return inTransaction(context, async ({ db, clock }) => {
    const plan = orNotFound(await lockPlan(db, studioId, planId));
    await updatePlan(db, plan.id, { retiredAt: clock.now() });
  });
}
