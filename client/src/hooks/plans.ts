import type { Page } from '@eightcount/contract/schemas/common';
import type { CreditEntry, NewPlan, PassesQuery, Plan, Subscription } from '@eightcount/contract/schemas/plans';
import { planService } from '../services/plans';
import { useChange, useData, usePagedData, type Change, type Data, type PagedData } from './serverData';

export function useStudioPlans(studioId: string): Data<Page<Plan>> {
  return useData(planService.list, { params: { id: studioId } });
}

/** Without a `planId`, it adds a plan. */
export function useSavePlan(studioId: string, planId?: string): Change<NewPlan, Plan> {
  return useChange(
    (body: NewPlan) =>
      planId
        ? planService.update({ params: { id: studioId, planId }, body })
        : planService.create({ params: { id: studioId }, body }),
    { showsOwnFailure: true },
  );
}

export function useRetirePlan(onSuccess: () => void): Change<Plan> {
  return useChange((plan: Plan) => planService.retire({ params: { id: plan.studioId, planId: plan.id } }), {
    onSuccess,
  });
}

/** The user's passes at one studio that haven't ended. */
export function useSubscriptions(studioId: string): Data<Page<Subscription>> {
  return useData(planService.subscriptions, { query: { studioId, limit: 100 } });
}

/** The user's passes at every studio. */
export function useAllSubscriptions(when: PassesQuery['when']): PagedData<Subscription> {
  return usePagedData(planService.subscriptions, { query: { when } }, { keepOffline: when === 'current' });
}

export function useSubscription(id: string): Data<Subscription> {
  return useData(planService.subscription, { params: { id } });
}

export function useCreditHistory(id: string): PagedData<CreditEntry> {
  return usePagedData(planService.creditHistory, { params: { id }, query: {} });
}
