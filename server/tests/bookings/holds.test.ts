import { bookingRoutes } from '@eightcount/contract/routes/bookings';
import {
  bookByCard,
  cancelBooking,
  holdSpot,
  payAtVendor,
  payByCard,
  reloadBooking,
  spotsLeftIn,
} from '@eightcount/dev/tests/builders/bookings';
import { notificationsOf } from '@eightcount/dev/tests/builders/notifications';
import { editSession } from '@eightcount/dev/tests/builders/studios';
import { expect, test } from 'vitest';
import { server } from '../support/server';
import { aHold, letPass, refundsPaid } from './arrangements';

const releaseHold = (dancer, { id }) => dancer.call(bookingRoutes.releaseHold, { params: { id } });

test('a hold keeps its spot for 15 minutes', async () => {
  const { session, dancer } = await aHold();

  await letPass({ minutes: 14, seconds: 59 });
  expect(await spotsLeftIn(dancer, session)).toBe(0);

  await letPass({ seconds: 1 });
  expect(await spotsLeftIn(dancer, session)).toBe(1);
});

test('a dancer is told once that their hold ran out', async () => {
  const { dancer } = await aHold();

  await letPass({ minutes: 15 });
  await letPass({ hours: 1 });

  expect(await notificationsOf(dancer, 'hold_expired')).toHaveLength(1);
});

test('booking again doesn’t lengthen a hold', async () => {
  const { session, dancer, hold } = await aHold();
  server.clock.advance({ minutes: 10 });

  expect(await holdSpot(dancer, session)).toEqual(hold);
});

test('a hold keeps its price when the session’s goes up', async () => {
  const { studio, session, dancer, hold } = await aHold();
  await editSession(studio, session, { priceCents: 2500 });

  expect(await payByCard(dancer, hold)).toMatchObject({ status: 'confirmed', priceCents: 1500 });
});

test('a failed payment releases the spot at once', async () => {
  const { dancer, hold } = await aHold();

  expect(await releaseHold(dancer, hold)).toMatchObject({ status: 'cancelled', session: { spotsLeft: 1 } });
});

test('a first attempt that fails after a second was paid leaves the ticket', async () => {
  const { dancer, hold } = await aHold();
  await payAtVendor(dancer, hold);

  expect(await releaseHold(dancer, hold)).toMatchObject({ status: 'confirmed' });
});

test('a first attempt that expires after a second was paid leaves the ticket', async () => {
  const { session, dancer } = await aHold();
  server.clock.advance({ minutes: 10 });
  const ticket = await bookByCard(dancer, session);

  await letPass({ minutes: 10 });

  expect(await reloadBooking(dancer, ticket)).toMatchObject({ status: 'confirmed', refund: null });
});

test('when the app is killed after paying, the hold is confirmed and not released', async () => {
  const { dancer, hold } = await aHold();
  await payAtVendor(dancer, hold);

  await letPass({ minutes: 15 });

  expect(await reloadBooking(dancer, hold)).toMatchObject({ status: 'confirmed' });
});

test('after a timeout, the phone can have its payment looked up', async () => {
  const { dancer, hold } = await aHold();
  await payAtVendor(dancer, hold);

  expect(await dancer.call(bookingRoutes.checkPayment, { params: { id: hold.id } })).toMatchObject({
    status: 'confirmed',
  });
});

test('an overdue hold can be paid for until it is released', async () => {
  const { dancer, hold } = await aHold();
  server.clock.advance({ minutes: 16 });

  expect(await payByCard(dancer, hold)).toMatchObject({ status: 'confirmed' });
});

test('giving up a hold that was paid for unheard refunds it', async () => {
  const { dancer, hold } = await aHold();
  await payAtVendor(dancer, hold);

  await cancelBooking(dancer, hold);

  expect(await refundsPaid()).toEqual([1500]);
});

test('a payment after the release is refunded, even if no phone reports it', async () => {
  const { dancer, hold } = await aHold();
  await letPass({ minutes: 15 });
  await payAtVendor(dancer, hold);

  server.clock.advance({ hours: 1 });

  expect(await refundsPaid()).toEqual([1500]);
});
