import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';
import type { SubscriptionStatus } from '../schemas/plans';

interface Membership {
  status: SubscriptionStatus;
  periodEnd: Date;
  /** When we were asked to stop it. The vendor may hear of that later. */
  renewalStoppedAt: Date | null;
}

/** A charge that was made after the membership was stopped, or for a period that it will never have. */
export function isUnwantedRenewal(membership: Membership, paidAt: Date): boolean {
  if (membership.status === 'ended') return true;
  return membership.renewalStoppedAt !== null && paidAt >= membership.renewalStoppedAt;
}

/** The vendor's word counts, except that it can't revive a membership that has ended or been stopped. */
export function statusAfterReport(membership: Membership, reported: SubscriptionStatus, now: Date): SubscriptionStatus {
  if (membership.status === 'ended' || reported === 'ended') return 'ended';
  if (membership.renewalStoppedAt === null && reported !== 'cancelling') return reported;
  return membership.periodEnd > now ? 'cancelling' : 'ended';
}

/** Daily and at the period's end, then often until the charge is settled. Null once the vendor has ended it. */
export function nextCheckTime(periodEnd: Date, reported: SubscriptionStatus, now: Date): Date | null {
  if (reported === 'ended') return null;
  if (periodEnd > now) return min([periodEnd, addHours(now, 24)]);
  return reported === 'active' ? addMinutes(now, 5) : addHours(now, 1);
}
