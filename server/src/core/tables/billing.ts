import type { Generated } from 'kysely';

export interface BillingTables {
  payments: {
    id: Generated<string>;
    userId: string;
    studioId: string | null;
    bookingId: string | null;
    subscriptionId: string | null;
    providerRef: string;
    amountCents: number;
    currency: string;
    createdAt: Date;
  };
  refunds: { id: Generated<string>; paymentId: string; amountCents: number; createdAt: Date };
  refundPayouts: { refundId: string; hasFailed: Generated<boolean>; createdAt: Date };
}
