import { randomUUID } from 'node:crypto';
import {
  cancelBooking,
  payAtVendor,
  payByCard,
  reloadBooking,
  verifyPayment,
} from '@eightcount/dev/tests/builders/bookings';
import { notificationsOf } from '@eightcount/dev/tests/builders/notifications';
import { aPerson } from '@eightcount/dev/tests/builders/people';
import { addHours } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { aHold, letPass, refundsPaid } from '../bookings/arrangements';
import { server } from '../support/server';

test('a verified payment turns the hold into a ticket', async () => {
  const { dancer, hold } = await aHold();

  expect(await verifyPayment(dancer, await payAtVendor(dancer, hold))).toMatchObject({
    booking: { id: hold.id, status: 'confirmed', qrToken: expect.any(String), holdExpiresAt: null },
    isRefunded: false,
  });
});

test('the same providerRef twice gives the same result', async () => {
  const { dancer, hold } = await aHold();
  const payment = await payAtVendor(dancer, hold);

  const [first, second] = await Promise.all([verifyPayment(dancer, payment), verifyPayment(dancer, payment)]);

  expect(second).toEqual(first);
  expect(await refundsPaid()).toEqual([]);
});

test('a providerRef that the provider doesn’t know is refused', async () => {
  const attempt = verifyPayment(await aPerson(), { providerRef: 'made-up' });

  await expect(attempt).rejects.toMatchObject({ status: 422, code: 'receipt_unknown' });
});

test('another user’s providerRef is refused', async () => {
  const { dancer, hold } = await aHold();

  const attempt = verifyPayment(await aPerson(), await payAtVendor(dancer, hold));

  await expect(attempt).rejects.toMatchObject({ status: 403, code: 'receipt_not_yours' });
});

test('a payment of less than the price is refused and refunded', async () => {
  const { dancer, hold } = await aHold();

  const attempt = verifyPayment(dancer, await payAtVendor(dancer, hold, 500));

  await expect(attempt).rejects.toMatchObject({ code: 'receipt_wrong_amount' });
  expect(await reloadBooking(dancer, hold)).toMatchObject({ status: 'pending_payment' });
  expect(await refundsPaid()).toEqual([500]);
});

test('paying for another person’s hold reveals nothing of it, and is refunded', async () => {
  const { hold } = await aHold();
  const stranger = await aPerson();

  const attempt = verifyPayment(stranger, await payAtVendor(stranger, hold));

  await expect(attempt).rejects.toMatchObject({ status: 404 });
  expect(await refundsPaid()).toEqual([1500]);
});

test('a payment after the hold was released gives one refund, and the dancer is told', async () => {
  const { dancer, hold } = await aHold();
  await letPass({ minutes: 15 });

  const verified = await verifyPayment(dancer, await payAtVendor(dancer, hold));
  await letPass({ hours: 1 });

  expect(verified).toMatchObject({ isRefunded: true, booking: { status: 'cancelled' } });
  expect(await refundsPaid()).toEqual([1500]);
  expect(await notificationsOf(dancer, 'payment_refunded')).toMatchObject([{ payload: { amountCents: 1500 } }]);
});

test('of two receipts for one booking, the first buys the ticket and the second is refunded', async () => {
  const { dancer, hold } = await aHold();
  const [first, second] = [await payAtVendor(dancer, hold), await payAtVendor(dancer, hold)];

  await verifyPayment(dancer, first);
  await verifyPayment(dancer, second);
  await server.runJobs();

  expect(await reloadBooking(dancer, hold)).toMatchObject({ status: 'confirmed' });
  expect(server.billing.refunds).toMatchObject([second]);
});

test('cancelling a ticket that was paid for twice refunds each payment once', async () => {
  const { dancer, hold } = await aHold();
  await payByCard(dancer, hold);
  await payByCard(dancer, hold);

  await cancelBooking(dancer, hold);

  expect(await refundsPaid()).toEqual([1500, 1500]);
});

test('a charge that timed out on the phone is refunded once the retry has bought the ticket', async () => {
  const { dancer, hold } = await aHold();
  const timedOut = await payAtVendor(dancer, hold);

  await verifyPayment(dancer, await payAtVendor(dancer, hold));
  await server.runJobs();

  expect(server.billing.refunds).toMatchObject([timedOut]);
});

test('a payment that is found only after the class has ended is refunded', async () => {
  const { session, dancer, hold } = await aHold();
  await payAtVendor(dancer, hold);

  server.clock.set(addHours(session.startsAt, 1));

  expect(await refundsPaid()).toEqual([1500]);
});

describe('a payment for something that the server has no record of', () => {
  const payFor = (item, { id: userId }) => ({
    providerRef: server.billing.takePayment({ userId, item, amountCents: 1500, currency: 'EUR' }, new Date()),
  });

  async function anUnknownPlan(periodDays = null) {
    const price = { planId: randomUUID(), name: 'Lost plan', amountCents: 1500, currency: 'EUR', periodDays };
    return { kind: 'plan', providerPriceId: await server.billing.registerPrice(price) };
  }

  test.each([
    ['booking', () => ({ kind: 'booking', bookingId: randomUUID() })],
    ['plan', () => anUnknownPlan()],
  ])('is refunded once, if it names a %s', async (_, anItem) => {
    const dancer = await aPerson();
    const payment = payFor(await anItem(), dancer);

    const replies = await Promise.all([verifyPayment(dancer, payment), verifyPayment(dancer, payment)]);

    expect(replies).toMatchObject([{ isRefunded: true }, { isRefunded: true }]);
    expect(await refundsPaid()).toEqual([1500]);
  });

  test('is explained to the dancer without a studio’s name', async () => {
    const dancer = await aPerson();

    await verifyPayment(dancer, payFor(await anUnknownPlan(), dancer));

    const [{ body }] = await notificationsOf(dancer, 'payment_refunded');
    expect(body).toMatch(/^We couldn't complete your purchase\. .*€15\.00/);
  });

  test('stops renewing once a renewal is seen', async () => {
    const dancer = await aPerson();
    const { providerRef } = payFor(await anUnknownPlan(30), dancer);
    await verifyPayment(dancer, { providerRef });
    server.billing.chargeRenewal(providerRef, 'paid');

    await verifyPayment(dancer, (await server.billing.getMembership(providerRef)).renewals[0]);
    await server.runJobs();

    expect(await server.billing.getMembership(providerRef)).toMatchObject({ status: 'cancelling' });
  });
});
