import type { CreditReason, PassSource, PlanKind, SubscriptionStatus } from '@eightcount/contract/schemas/plans';
import type { Generated } from 'kysely';

export interface PlanTerms {
  name: string;
  priceCents: number;
  credits: number | null;
  days: number;
}

export interface PlanTables {
  plans: PlanTerms & {
    id: Generated<string>;
    studioId: string;
    kind: PlanKind;
    providerPriceId: string | null;
    createdAt: Date;
    retiredAt: Date | null;
  };
  planPrices: PlanTerms & { providerPriceId: string; planId: string };
  subscriptions: {
    id: Generated<string>;
    userId: string;
    studioId: string;
    planId: string | null;
    source: PassSource;
    kind: PlanKind;
    name: string;
    note: string | null;
    priceCents: number | null;
    credits: number | null;
    creditsLeft: number | null;
    status: Generated<SubscriptionStatus>;
    periodStart: Date;
    periodEnd: Date;
    providerRef: string | null;
    paymentRef: string | null;
    renewalStoppedAt: Date | null;
    checkAt: Date | null;
    warnAt: Date | null;
    createdAt: Date;
  };
  creditChanges: {
    id: Generated<string>;
    serial: Generated<string>;
    subscriptionId: string;
    bookingId: string | null;
    delta: number;
    reason: CreditReason;
    note: string | null;
    createdAt: Date;
  };
  passGrants: {
    id: Generated<string>;
    studioId: string;
    email: string;
    clientName: string;
    kind: PlanKind;
    name: string;
    credits: number | null;
    periodEnd: Date;
    note: string | null;
    isImported: boolean;
    acceptedBy: string | null;
    isDeclined: Generated<boolean>;
    createdAt: Date;
  };
  studioClients: { studioId: string; userId: string; createdAt: Date };
}
