import type { CreditReason, PlanKind, SubscriptionStatus } from '@eightcount/contract/schemas/plans';
import type { Generated } from 'kysely';

export interface PlanTables {
  plans: {
    id: Generated<string>;
    studioId: string;
    kind: PlanKind;
    name: string;
    priceCents: number;
    credits: number | null;
    periodDays: number | null;
    validDays: number | null;
    providerPriceId: string | null;
    createdAt: Date;
    retiredAt: Date | null;
  };
  subscriptions: {
    id: Generated<string>;
    userId: string;
    studioId: string;
    planId: string | null;
    kind: PlanKind;
    name: string;
    creditsLeft: number | null;
    status: SubscriptionStatus;
    periodEnd: Date;
    providerRef: string | null;
    createdAt: Date;
  };
  creditChanges: {
    id: Generated<string>;
    subscriptionId: string;
    bookingId: string | null;
    delta: number;
    reason: CreditReason;
    note: string | null;
    createdAt: Date;
  };
}
