import type { SubscriptionStatus } from '../schemas/plans';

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
