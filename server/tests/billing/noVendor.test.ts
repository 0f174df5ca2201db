import {
  bookWithCredit,
  cancelBooking,
  holdSpot,
  reloadBooking,
  spotsLeftIn,
  verifyPayment,
} from '@eightcount/dev/tests/builders/bookings';
import { acceptGrant, grantToAddress } from '@eightcount/dev/tests/builders/clients';
import { addWalkIn, goToMinute } from '@eightcount/dev/tests/builders/door';
import { aPerson } from '@eightcount/dev/tests/builders/people';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { aSessionAndDancer, someoneWaiting } from '../bookings/arrangements';
import { server } from '../support/server';

beforeEach(() => void (server.context.billing = null));
afterEach(() => void (server.context.billing = server.billing));

const grantPass = async (studio, person) => acceptGrant(person, await grantToAddress(studio, person.email));

/** Its one spot is taken on a granted pass, and B waits without a pass. */
async function aWaitlistLedWithoutPass() {
  const { studio, session, dancer } = await aSessionAndDancer({ capacity: 1 });
  await grantPass(studio, dancer);
  const ticket = await bookWithCredit(dancer, session);
  const [b, first] = await someoneWaiting(session);
  return { studio, session, b, first, freeTheSpot: () => cancelBooking(dancer, ticket) };
}

test('a card booking is refused before it holds a spot', async () => {
  const { session, dancer } = await aSessionAndDancer({ capacity: 2 });

  await expect(holdSpot(dancer, session)).rejects.toMatchObject({ code: 'payments_unavailable' });
  expect(await spotsLeftIn(dancer, session)).toBe(2);
});

test('no receipt is accepted', async () => {
  const attempt = verifyPayment(await aPerson(), { providerRef: 'fake-payment' });

  await expect(attempt).rejects.toMatchObject({ status: 409, code: 'payments_unavailable' });
});

test('the waitlist makes no offer, and serves the first with a usable pass', async () => {
  const { studio, session, b, first, freeTheSpot } = await aWaitlistLedWithoutPass();
  const [c, second] = await someoneWaiting(session);
  await grantPass(studio, c);

  await freeTheSpot();

  expect(await reloadBooking(b, first)).toMatchObject({ status: 'waitlisted', waitlistPlace: 1 });
  expect(await reloadBooking(c, second)).toMatchObject({ status: 'confirmed' });
});

test('someone who was passed over gets the free spot once they are given a pass', async () => {
  const { studio, b, first, freeTheSpot } = await aWaitlistLedWithoutPass();
  await freeTheSpot();

  await grantPass(studio, b);
  await server.runJobs();

  expect(await reloadBooking(b, first)).toMatchObject({ status: 'confirmed' });
});

test('a newcomer doesn’t pass someone in line who has only just been given a pass', async () => {
  const { studio, session, b, first, freeTheSpot } = await aWaitlistLedWithoutPass();
  const newcomer = await aPerson();
  await grantPass(studio, newcomer);
  await freeTheSpot();
  await grantPass(studio, b);

  await expect(bookWithCredit(newcomer, session)).rejects.toMatchObject({ code: 'session_full' });
  expect(await reloadBooking(b, first)).toMatchObject({ status: 'confirmed' });
});

test('a newcomer gets a spot that nobody in line can pay for', async () => {
  const { studio, session, freeTheSpot } = await aWaitlistLedWithoutPass();
  const newcomer = await aPerson();
  await grantPass(studio, newcomer);
  await freeTheSpot();

  expect(await bookWithCredit(newcomer, session)).toMatchObject({ status: 'confirmed' });
});

test('someone who was passed over can still be let in as a guest after the start', async () => {
  const { studio, session, b, freeTheSpot } = await aWaitlistLedWithoutPass();
  await freeTheSpot();
  await goToMinute(0, session);

  const ticket = await addWalkIn(studio.owner, session, b);

  expect(await reloadBooking(b, ticket)).toMatchObject({ status: 'attended', cancellation: null });
});
