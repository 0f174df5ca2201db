import type { Routes } from '../route';
import { paymentClaim, verifiedPayment } from '../schemas/billing';

export const billingRefusals = {
  receipt_not_yours: 403,
  receipt_unknown: 422,
  receipt_wrong_amount: 422,
  billing_unreachable: 503,
} as const;

export const billingRoutes = {
  verify: {
    method: 'POST',
    path: '/billing/verify',
    summary: 'Asks the billing provider what a payment bought, and hands that over. A repeat gives the same result',
    access: 'signedIn',
    body: paymentClaim,
    reply: verifiedPayment,
  },
} as const satisfies Routes;
