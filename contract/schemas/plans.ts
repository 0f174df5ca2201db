import { z } from 'zod';

export const planKind = z.enum(['membership', 'pack']);
export type PlanKind = z.output<typeof planKind>;

export const subscriptionStatus = z.enum(['active', 'past_due', 'cancelling', 'ended']);
export type SubscriptionStatus = z.output<typeof subscriptionStatus>;

export const creditReason = z.enum(['purchase', 'grant', 'renewal', 'booking', 'return', 'adjustment', 'expiry']);
export type CreditReason = z.output<typeof creditReason>;
