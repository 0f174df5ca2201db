import { endpoint, type Endpoint } from '@eightcount/server/src/api/endpoint';
import { orNotFound } from '@eightcount/server/src/core/refusal';
import { findBooking } from '@eightcount/server/src/queries/bookings/bookings';
import { findSessionDetails } from '@eightcount/server/src/queries/sessions/details';
import { vendorRoutes } from '../routes';
import type { FakeBillingProvider } from './billingProvider.fake';
import type { FakePush } from './push.fake';

export function vendorEndpoints(billing: FakeBillingProvider, push: FakePush): Endpoint[] {
  return [
    endpoint(vendorRoutes.payForBooking, async ({ db, clock }, { userId, body }) => {
      const booking = orNotFound(await findBooking(db, body.bookingId));
      const { currency } = orNotFound(await findSessionDetails(db, booking.sessionId));
      const amountCents = body.amountCents ?? booking.priceCents;
      const item = { kind: 'booking', bookingId: booking.id } as const;
      return { providerRef: billing.takePayment({ userId, item, amountCents, currency }, clock.now()) };
    }),
    endpoint(vendorRoutes.purchasePlan, ({ clock }, { userId, body }) => {
      const newest = [...billing.books.prices].findLast(([, price]) => price.planId === body.planId);
      const [providerPriceId, { amountCents, currency }] = orNotFound(newest);
      const item = { kind: 'plan', providerPriceId } as const;
      return { providerRef: billing.takePayment({ userId, item, amountCents, currency }, clock.now()) };
    }),
    endpoint(vendorRoutes.plansOnSale, () => [...billing.books.prices.values()].map((price) => price.planId)),
    endpoint(vendorRoutes.ownPurchases, (_, { userId }) =>
      [...billing.books.receipts.values()].filter(
        (receipt) => receipt.userId === userId && receipt.item.kind === 'plan',
      ),
    ),
    endpoint(vendorRoutes.stopRenewal, (_, { body }) => billing.stopRenewal(body.providerRef)),
    endpoint(vendorRoutes.updatePaymentMethod, async (_, { body }) => {
      const { status } = await billing.getMembership(body.providerRef);
      if (status === 'past_due') billing.chargeRenewal(body.providerRef, 'paid');
    }),
    endpoint(vendorRoutes.pushMessages, (_, { query }) =>
      push.sent.filter((each) => each.deviceTokens.includes(query.deviceToken)),
    ),
  ];
}
