import type { PassSource, PlanKind, SubscriptionStatus } from '../schemas/plans';

const DAY_MS = 24 * 60 * 60 * 1000;
const RETURNED_CREDIT_DAYS = 14;
const EXPIRY_WARNING_DAYS = 7;

/** A membership's period, or how long a pack is valid. A plan has one or the other. */
export function daysOf(plan: { periodDays?: number | null; validDays?: number | null }): number {
  return plan.periodDays ?? plan.validDays ?? 0;
}

export interface PassState {
  status: SubscriptionStatus;
  /** Null means unlimited. */
  creditsLeft: number | null;
  periodEnd: Date;
}

export type PassObstacle = 'past_due' | 'ended' | 'no_credits' | 'ends_before_session';

/** Why a pass can't pay for a session at its studio, or null if it can. */
export function passObstacle(pass: PassState, startsAt: Date): PassObstacle | null {
  if (pass.status === 'past_due' || pass.status === 'ended') return pass.status;
  if (pass.creditsLeft === 0) return 'no_credits';
  if (startsAt >= pass.periodEnd) return 'ends_before_session';
  return null;
}

/** The usable pass that ends soonest. */
export function bestPass<Pass extends PassState>(passes: Pass[], startsAt: Date): Pass | undefined {
  return passes
    .filter((pass) => passObstacle(pass, startsAt) === null)
    .sort((a, b) => a.periodEnd.getTime() - b.periodEnd.getTime())[0];
}

/** Only a bought membership is charged again. Every other pass simply runs out. */
export function isRecurring(pass: { kind: PlanKind; source: PassSource }): boolean {
  return pass.kind === 'membership' && pass.source === 'purchase';
}

/** Nobody pays for the same membership twice over. Packs add up, and a cancelled membership can be bought anew. */
export function blocksPurchaseOf(
  pass: { kind: PlanKind; planId: string | null; status: SubscriptionStatus },
  planId: string,
): boolean {
  const renews = pass.kind === 'membership' && (pass.status === 'active' || pass.status === 'past_due');
  return renews && pass.planId === planId;
}

export function returnedCreditEnd(now: Date): Date {
  return new Date(now.getTime() + RETURNED_CREDIT_DAYS * DAY_MS);
}

/**
 * Whether a returned credit would run out too soon on the pass that it came from, where a renewal counts as running
 * out. A studio's cancellation owes it 14 days. A dancer's own only needs the pass to be running still.
 */
export function outlivesPass(pass: Omit<PassState, 'creditsLeft'>, byStudio: boolean, now: Date): boolean {
  if (pass.status === 'ended' || pass.status === 'past_due') return true;
  return pass.periodEnd <= (byStudio ? returnedCreditEnd(now) : now);
}

interface Period {
  periodStart: Date;
  periodEnd: Date;
}

/** A week before the end, or halfway through a short period, so that nobody is warned as they buy. */
export function expiryWarningTime({ periodStart, periodEnd }: Period): Date {
  const half = (periodEnd.getTime() - periodStart.getTime()) / 2;
  return new Date(periodEnd.getTime() - Math.min(half, EXPIRY_WARNING_DAYS * DAY_MS));
}

export interface PaidPeriod extends Period {
  amountCents: number;
  /** What the payment bought. Null means unlimited. */
  credits: number | null;
  unusedCredits: number;
}

/** The unused part of a payment: by credits, or by time for an unlimited pass. Rounds in the dancer's favour. */
export function unusedCents(paid: PaidPeriod, now: Date): number {
  const end = paid.periodEnd.getTime();
  const [unused, whole] =
    paid.credits === null
      ? [end - now.getTime(), end - paid.periodStart.getTime()]
      : [paid.unusedCredits, paid.credits];
  if (unused <= 0) return 0;
  return unused >= whole ? paid.amountCents : Math.ceil((paid.amountCents * unused) / whole);
}
