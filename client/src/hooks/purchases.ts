import type { Plan, Subscription } from '@eightcount/contract/schemas/plans';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { Failure } from '../core/failure';
import type { Billing } from '../ports/billing';
import { usePorts } from '../providers/ports';
import {
  buyPlan,
  cancelMembership,
  restoreAll,
  restoreUnverified,
  updatePaymentMethod,
  type PurchaseOutcome,
} from '../services/purchases';
import { useTakesCards } from './bookings';
import { refreshData, useChange, type Change, type Data } from './serverData';

/** Null where this app or its server has no payment vendor. */
export function useBilling(): Billing | null {
  const { billing } = usePorts();
  return useTakesCards() ? billing : null;
}

function required(billing: Billing | null): Billing {
  if (!billing) throw new Failure('payments_unavailable');
  return billing;
}

/** Brings in a pass that was paid for and never verified: at start, and whenever the app or its connection is back. */
export function useRestoreAtStart(): void {
  const billing = useBilling();
  const client = useQueryClient();

  async function restore(): Promise<number> {
    const found = await restoreUnverified(required(billing));
    if (found > 0) void refreshData(client);
    return found;
  }

  useQuery({ queryKey: ['restore-purchases'], queryFn: billing ? restore : skipToken, meta: { isSteady: true } });
}

/** The ids of the plans that the vendor sells on this phone. */
export function usePlansOnSale(): Data<string[]> {
  const billing = useBilling();
  return useQuery({ queryKey: ['plans-on-sale'], queryFn: billing ? () => billing.listPlans() : skipToken });
}

export function useBuyPlan(onSuccess: (outcome: PurchaseOutcome) => void): Change<Plan, PurchaseOutcome> {
  const billing = useBilling();
  return useChange((plan: Plan) => buyPlan(required(billing), plan), { showsOwnFailure: true, onSuccess });
}

/** Gives the number of purchases that the vendor knows. */
export function useRestorePurchases(onSuccess: (found: number) => void): Change<void, number> {
  const billing = useBilling();
  return useChange(() => restoreAll(required(billing)), { onSuccess });
}

export function useCancelMembership(onSuccess: () => void): Change<Subscription, Subscription> {
  const billing = useBilling();
  return useChange((pass: Subscription) => cancelMembership(billing, pass), { onSuccess });
}

export function useUpdatePaymentMethod(onSuccess: () => void): Change<Subscription, Subscription> {
  const billing = useBilling();
  return useChange((pass: Subscription) => updatePaymentMethod(required(billing), pass), { onSuccess });
}
