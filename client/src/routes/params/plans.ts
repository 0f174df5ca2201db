import type { Plan } from '@eightcount/contract/schemas/plans';

export type PlanParams = {
  Subscriptions: undefined;
  Subscription: { subscriptionId: string };
  /** With a `planId`, it opens on that plan's purchase. */
  BuyPass: { studioId: string; planId?: string };
  StudioPlans: { studioId: string };
  PlanForm: { studioId: string; plan?: Plan };
};
