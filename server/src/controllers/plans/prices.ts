import { isDeepStrictEqual } from 'node:util';
import type { Context } from '../../core/context';
import type { PlanTerms } from '../../core/tables/plans';
import { inTransaction } from '../../core/transaction';
import { insertPlanPrice, listUnregisteredPlans, lockPlan, updatePlan, type PlanRow } from '../../queries/plans/plans';
import { eachAlone } from '../system/eachAlone';

const PRICES_PER_SWEEP = 100;

function termsOf({ name, priceCents, credits, days }: PlanTerms): PlanTerms {
  return { name, priceCents, credits, days };
}

export function hasSameTerms(a: PlanTerms, b: PlanTerms): boolean {
  return isDeepStrictEqual(termsOf(a), termsOf(b));
}

/** Puts a saved plan on sale. While there is no vendor to reach, it stays off sale until a sweep gets through. */
export async function registerPrice(context: Context, plan: PlanRow, currency: string): Promise<PlanRow> {
  if (!context.billing || plan.providerPriceId) return plan;

  const periodDays = plan.kind === 'membership' ? plan.days : null;
  const providerPriceId = await context.billing
    .registerPrice({ planId: plan.id, name: plan.name, amountCents: plan.priceCents, currency, periodDays })
    .catch((err) => context.log.warn({ err }, 'price not registered'));
  if (!providerPriceId) return plan;

  return inTransaction(context, async ({ db }) => {
    await insertPlanPrice(db, { ...termsOf(plan), planId: plan.id, providerPriceId });
    // The plan may have been edited or retired while the vendor answered.
    const current = await lockPlan(db, plan.studioId, plan.id);
    return current && hasSameTerms(current, plan) ? updatePlan(db, plan.id, { providerPriceId }) : plan;
  });
}

export async function registerMissingPrices(context: Context): Promise<void> {
  if (!context.billing) return;
  const plans = await listUnregisteredPlans(context.db, PRICES_PER_SWEEP);
  await eachAlone(context, plans, 'price not saved', (plan) => registerPrice(context, plan, plan.currency));
}
