import type { Pass, Plan, Subscription } from '@eightcount/contract/schemas/plans';
import type { Context } from '../../core/context';
import { utcOffsetMin } from '../../core/time';
import type { PassDetails } from '../../queries/plans/details';
import type { PlanRow } from '../../queries/plans/plans';
import { presentStudioSummary } from '../studios/present';

export function presentPlan(row: PlanRow, currency: string): Plan {
  const { id, studioId, kind, name, priceCents, credits, days, providerPriceId } = row;
  const periodDays = kind === 'membership' ? days : null;
  const validDays = kind === 'pack' ? days : null;
  return { id, studioId, kind, name, priceCents, currency, credits, periodDays, validDays, providerPriceId };
}

export function presentPass(row: PassDetails): Pass {
  return {
    id: row.id,
    userId: row.userId,
    studioId: row.studioId,
    planId: row.planId,
    source: row.source,
    kind: row.kind,
    name: row.name,
    note: row.note,
    credits: row.credits,
    creditsLeft: row.creditsLeft,
    status: row.status,
    periodEnd: row.periodEnd.toISOString(),
    utcOffsetMin: utcOffsetMin(row.timezone, row.periodEnd),
    priceCents: row.priceCents,
    currency: row.currency,
    createdAt: row.createdAt.toISOString(),
  };
}

/** Only for the holder, since it carries the vendor's reference. */
export function presentSubscription(context: Context, row: PassDetails): Subscription {
  return {
    ...presentPass(row),
    providerRef: row.providerRef,
    studio: presentStudioSummary(context, { ...row, id: row.studioId, name: row.studioName }),
  };
}
