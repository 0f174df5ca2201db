export type PlanParams = {
  Subscriptions: undefined;
  BuyPass: { studioId: string };
  StudioPlans: { studioId: string };
};
