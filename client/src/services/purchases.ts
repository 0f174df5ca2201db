import type { VerifiedPayment } from '@eightcount/contract/schemas/billing';
import type { Plan, Subscription } from '@eightcount/contract/schemas/plans';
import { Failure, failureCode, isUnanswered } from '../core/failure';
import type { Billing, Purchase } from '../ports/billing';
import { useReceiptStore } from '../stores/receipts';
import { billingService } from './billing';
import { planService } from './plans';

export type PurchaseOutcome = 'bought' | 'refunded';

async function verify({ providerRef }: Purchase): Promise<VerifiedPayment> {
  const payment = await billingService.verify({ body: { providerRef } });
  useReceiptStore.setState(({ verifiedRefs }) => ({ verifiedRefs: [...new Set([...verifiedRefs, providerRef])] }));
  return payment;
}

/** A refused receipt, such as that of another account on this phone, doesn't keep the rest from arriving. */
async function verifyEach(purchases: Purchase[]): Promise<number> {
  let verified = 0;
  for (const purchase of purchases) {
    try {
      await verify(purchase);
      verified++;
    } catch (error) {
      if (isUnanswered(error)) throw error;
    }
  }
  return verified;
}

export async function restoreAll(billing: Billing): Promise<number> {
  return verifyEach(await billing.restore());
}

export async function restoreUnverified(billing: Billing): Promise<number> {
  const purchases = await billing.restore();
  const { verifiedRefs } = useReceiptStore.getState();
  return verifyEach(purchases.filter((purchase) => !verifiedRefs.includes(purchase.providerRef)));
}

async function passIdsOf(plan: Plan): Promise<string[]> {
  const { items } = await planService.subscriptions({ query: { studioId: plan.studioId, limit: 100 } });
  return items.filter((pass) => pass.planId === plan.id).map((pass) => pass.id);
}

export async function buyPlan(billing: Billing, plan: Plan): Promise<PurchaseOutcome> {
  // This also keeps anyone from paying while the server is out of reach.
  const heldBefore = await passIdsOf(plan);

  async function arrivesByRestore(): Promise<boolean> {
    await restoreUnverified(billing);
    return (await passIdsOf(plan)).some((id) => !heldBefore.includes(id));
  }

  // An earlier try may have been paid after all.
  if (await arrivesByRestore()) return 'bought';

  try {
    const { isRefunded } = await verify(await billing.purchase(plan.id));
    return isRefunded ? 'refunded' : 'bought';
  } catch (error) {
    if (!isUnanswered(error)) throw error;
    if (await arrivesByRestore().catch(() => false)) return 'bought';
    throw new Failure('payment_timed_out');
  }
}

export async function cancelMembership(
  billing: Billing | null,
  { id, providerRef }: Subscription,
): Promise<Subscription> {
  try {
    if (providerRef) await billing?.cancelAtPeriodEnd(providerRef);
  } catch (error) {
    // Only a change of mind stops it. If the vendor is down, the server tells it later.
    if (failureCode(error) === 'payment_cancelled') throw error;
  }
  return planService.cancel({ params: { id } });
}

export async function updatePaymentMethod(billing: Billing, { id, providerRef }: Subscription): Promise<Subscription> {
  if (providerRef) await billing.updatePaymentMethod(providerRef);
  return planService.refresh({ params: { id } });
}
