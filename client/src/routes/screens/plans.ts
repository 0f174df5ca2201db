import { BuyPassScreen } from '../../screens/plans/BuyPassScreen';
import { PlanFormScreen } from '../../screens/plans/PlanFormScreen';
import { StudioPlansScreen } from '../../screens/plans/StudioPlansScreen';
import { SubscriptionScreen } from '../../screens/plans/SubscriptionScreen';
import { SubscriptionsScreen } from '../../screens/plans/SubscriptionsScreen';
import type { Screens } from '../params';
import type { PlanParams } from '../params/plans';

export const planScreens: Screens<PlanParams> = {
  Subscriptions: SubscriptionsScreen,
  Subscription: SubscriptionScreen,
  BuyPass: BuyPassScreen,
  StudioPlans: StudioPlansScreen,
  PlanForm: PlanFormScreen,
};
