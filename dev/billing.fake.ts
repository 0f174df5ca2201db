import { Failure } from '@eightcount/client/src/core/failure';
import type { Billing } from '@eightcount/client/src/ports/billing';
import { serviceOf } from '@eightcount/client/src/services/api';
import { vendorRoutes } from './routes';

export type PaymentOutcome = 'succeed' | 'decline' | 'cancel' | 'time_out' | 'pay_then_time_out';

/** The outcomes that a person can pick. An Android alert has room for three. */
export const OUTCOME_LABELS: [PaymentOutcome, string][] = [
  ['time_out', 'Time out'],
  ['decline', 'Decline'],
  ['succeed', 'Approve'],
];

const vendor = serviceOf(vendorRoutes);

/** Pays at the dev server's fake vendor. `chooseOutcome` stands in for the vendor's payment sheet. */
export function createFakeBilling(chooseOutcome: () => Promise<PaymentOutcome>): Billing {
  async function attempt<Result>(pay: () => Promise<Result>): Promise<Result> {
    const outcome = await chooseOutcome();
    if (outcome === 'succeed') return pay();
    if (outcome === 'decline') throw new Failure('payment_declined');
    if (outcome === 'cancel') throw new Failure('payment_cancelled');
    if (outcome === 'pay_then_time_out') await pay();
    throw new Failure('payment_timed_out');
  }

  return {
    listPlans: () => vendor.plansOnSale(),
    restore: () => vendor.ownPurchases(),
    purchase: (planId) => attempt(() => vendor.purchasePlan({ body: { planId } })),
    payForBooking: (bookingId) => attempt(() => vendor.payForBooking({ body: { bookingId } })),
    cancelAtPeriodEnd: (providerRef) => vendor.stopRenewal({ body: { providerRef } }),
    updatePaymentMethod: (providerRef) => attempt(() => vendor.updatePaymentMethod({ body: { providerRef } })),
  };
}
