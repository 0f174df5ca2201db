import { z } from 'zod';
import { cents, id, instant, pageQuery, text } from './common';
import { studioSummary } from './studios';

export const MAX_PLANS = 50;
export const MAX_CREDITS = 1000;

export const planKind = z.enum(['membership', 'pack']);
export type PlanKind = z.output<typeof planKind>;

const subscriptionStatus = z.enum(['active', 'past_due', 'cancelling', 'ended']);
export type SubscriptionStatus = z.output<typeof subscriptionStatus>;

/** `return` is a pack of credits that came back too late for the pass that they were taken from. */
const passSource = z.enum(['purchase', 'grant', 'return']);
export type PassSource = z.output<typeof passSource>;

const creditReason = z.enum(['purchase', 'grant', 'renewal', 'booking', 'return', 'adjustment', 'expiry']);
export type CreditReason = z.output<typeof creditReason>;

export const plan = z.object({
  id,
  studioId: id,
  kind: planKind,
  name: z.string(),
  priceCents: z.int(),
  currency: z.string(),
  /** Null means unlimited. */
  credits: z.int().nullable(),
  periodDays: z.int().nullable(),
  validDays: z.int().nullable(),
  /** Null while the plan can't be bought, because no vendor knows its price. */
  providerPriceId: z.string().nullable(),
});
export type Plan = z.output<typeof plan>;

export const passName = text(80).min(1);
export const creditCount = z.int().min(1).max(MAX_CREDITS);
export const planDays = z.int().min(1).max(1095);

export const planFields = z.object({ name: passName, priceCents: cents.min(1), credits: creditCount.nullable() });

export const newPlan = z.discriminatedUnion('kind', [
  planFields.extend({ kind: z.literal('membership'), periodDays: planDays }),
  planFields.extend({ kind: z.literal('pack'), validDays: planDays }),
]);
export type NewPlan = z.output<typeof newPlan>;

/** A membership or pack that someone holds, as its studio may see it. */
export const pass = z.object({
  id,
  userId: id,
  studioId: id,
  planId: id.nullable(),
  source: passSource,
  kind: planKind,
  name: z.string(),
  /** Why the studio granted it. */
  note: z.string().nullable(),
  /** What the pass, and each renewal of it, starts with. Null means unlimited. */
  credits: z.int().nullable(),
  creditsLeft: z.int().nullable(),
  status: subscriptionStatus,
  periodEnd: instant,
  /** The studio's offset at `periodEnd`. */
  utcOffsetMin: z.int(),
  /** Null unless it was bought. */
  priceCents: z.int().nullable(),
  currency: z.string(),
  createdAt: instant,
});
export type Pass = z.output<typeof pass>;

/** A pass as its holder sees it. */
export const subscription = pass.extend({ providerRef: z.string().nullable(), studio: studioSummary });
export type Subscription = z.output<typeof subscription>;

export const passesQuery = pageQuery.extend({ when: z.enum(['current', 'ended']).default('current') });
export type PassesQuery = z.output<typeof passesQuery>;

export const subscriptionsQuery = passesQuery.extend({ studioId: id.optional() });
export type SubscriptionsQuery = z.output<typeof subscriptionsQuery>;

export const creditEntry = z.object({
  id,
  delta: z.int(),
  reason: creditReason,
  note: z.string().nullable(),
  sessionTitle: z.string().nullable(),
  createdAt: instant,
});
export type CreditEntry = z.output<typeof creditEntry>;
