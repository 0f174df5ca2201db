import { cancelBooking, payAtVendor, reloadBooking, verifyPayment } from '@eightcount/dev/tests/builders/bookings';
import { registerPhone } from '@eightcount/dev/tests/builders/notifications';
import { mailsTo, setOutages } from '@eightcount/dev/tests/builders/server';
import { expect, test, vi } from 'vitest';
import { aFullSession, aHold, letPass, refundsPaid, someoneWaiting } from '../bookings/arrangements';
import { server } from '../support/server';

async function aPaidHoldDuringAnOutage() {
  const { session, dancer, hold } = await aHold();
  const payment = await payAtVendor(dancer, hold);
  await setOutages('billing');
  return { session, dancer, hold, payment };
}

test('with the provider down, a cancellation stands and its refund is pending until a retry succeeds', async () => {
  const { dancer, ticket } = await aFullSession();
  await setOutages('billing');

  await cancelBooking(dancer, ticket);
  await server.runJobs();
  expect(await reloadBooking(dancer, ticket)).toMatchObject({ status: 'cancelled', refund: { status: 'pending' } });

  await setOutages();
  await server.runJobs();
  expect(await reloadBooking(dancer, ticket)).toMatchObject({ refund: { status: 'paid', amountCents: 1500 } });
});

test('a refund whose answer is lost is retried, and paid once', async () => {
  const { dancer, ticket } = await aFullSession();
  const refund = vi.spyOn(server.billing, 'refund').mockImplementationOnce(async (request) => {
    refund.mockRestore();
    await server.billing.refund(request);
    throw new Error('The answer was lost');
  });

  await cancelBooking(dancer, ticket);
  await server.runJobs();

  expect(await refundsPaid()).toEqual([1500]);
  expect(await reloadBooking(dancer, ticket)).toMatchObject({ refund: { status: 'paid' } });
});

test('with the provider down, no receipt is taken on trust', async () => {
  const { dancer, payment } = await aPaidHoldDuringAnOutage();

  await expect(verifyPayment(dancer, payment)).rejects.toMatchObject({ status: 503, code: 'billing_unreachable' });
});

test('a paid hold outlasts a short outage, and is confirmed afterwards', async () => {
  const { dancer, hold } = await aPaidHoldDuringAnOutage();
  await letPass({ minutes: 44 });

  await setOutages();
  await server.runJobs();

  expect(await reloadBooking(dancer, hold)).toMatchObject({ status: 'confirmed' });
});

test('a long outage keeps a spot from the waitlist for 30 extra minutes at most', async () => {
  const { session } = await aPaidHoldDuringAnOutage();
  const [waiter, place] = await someoneWaiting(session);

  await letPass({ minutes: 45 });

  expect(await reloadBooking(waiter, place)).toMatchObject({ isOffer: true });
});

test('a paid hold that a long outage released is refunded afterwards', async () => {
  await aPaidHoldDuringAnOutage();
  await letPass({ minutes: 45 });

  await setOutages();

  expect(await refundsPaid()).toEqual([1500]);
});

test('with push and mail down an offer is still made, and its messages follow when they are back', async () => {
  const { session, dancer, ticket } = await aFullSession();
  const [waiter, place] = await someoneWaiting(session);
  await registerPhone(waiter);
  await setOutages('push', 'mail');

  await cancelBooking(dancer, ticket);
  await server.runJobs();
  expect(await reloadBooking(waiter, place)).toMatchObject({ isOffer: true });

  await setOutages();
  await server.runJobs();
  expect(server.push.sent).toMatchObject([{ userId: waiter.id }]);
  expect(await mailsTo(waiter.email)).toHaveLength(1);
});
