import { bookingRoutes } from '@eightcount/contract/routes/bookings';
import { ApiRefusal } from '@eightcount/dev/apiClient';
import {
  bookWithCredit,
  cancelBooking,
  holdSpot,
  joinWaitlist,
  payAtVendor,
  payByCard,
} from '@eightcount/dev/tests/builders/bookings';
import { addWalkIn, checkIn } from '@eightcount/dev/tests/builders/door';
import { somePeople } from '@eightcount/dev/tests/builders/people';
import { aPlan, buyPlan } from '@eightcount/dev/tests/builders/plans';
import { aSession, aStudio, cancelSession, editSession } from '@eightcount/dev/tests/builders/studios';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { server } from '../support/server';
import { letPass } from './arrangements';
import { brokenPromises, ourBooks, providersBooks } from './invariants';

const DANCERS = 5;

/** Two small sessions. As time passes, one crosses its cancellation deadline and the other begins. */
async function aSmallWorld() {
  const studio = await aStudio({ cancelWindowHours: 12 });
  const sessions = [
    await aSession(studio, { capacity: 2, startsInHours: 13 }),
    await aSession(studio, { capacity: 1, startsInHours: 1.5 }),
  ];
  const plan = await aPlan(studio, { credits: 2 });
  const dancers = await somePeople(DANCERS);
  await Promise.all(dancers.slice(0, 2).map((dancer) => buyPlan(dancer, plan)));

  // Each pair of dancer and session remembers its newest booking, as a phone would.
  return sessions.flatMap((session) => dancers.map((dancer) => ({ studio, plan, session, dancer, booking: null })));
}

async function bookOrWait(actor, book) {
  const { dancer, session } = actor;
  actor.booking = await book(dancer, session).catch((error) =>
    error.code === 'session_full' ? joinWaitlist(dancer, session) : Promise.reject(error),
  );
  return actor.booking;
}

async function bookAndPay(actor) {
  const booking = await bookOrWait(actor, holdSpot);
  if (booking.status === 'pending_payment') await payByCard(actor.dancer, booking);
}

const onBooking = (act) => (actor) => actor.booking && act(actor.dancer, actor.booking);

/** What can happen, and how often. */
const ACTIONS = {
  hold: [8, (actor) => bookOrWait(actor, holdSpot)],
  bookAndPay: [10, bookAndPay],
  bookWithCredit: [10, (actor) => bookOrWait(actor, bookWithCredit)],
  pay: [8, onBooking(payByCard)],
  payUnheard: [4, ({ dancer, booking }) => booking?.holdExpiresAt && payAtVendor(dancer, booking)],
  failToPay: [4, onBooking((dancer, { id }) => dancer.call(bookingRoutes.releaseHold, { params: { id } }))],
  cancel: [20, onBooking(cancelBooking)],
  buyPack: [2, ({ dancer, plan }) => buyPlan(dancer, plan)],
  passTime: [5, () => letPass({ minutes: 20 })],
  walkIn: [2, ({ studio, session, dancer }) => addWalkIn(studio.owner, session, dancer)],
  checkIn: [2, ({ studio, booking }) => booking && checkIn(studio.owner, booking)],
  addSpot: [2, ({ studio, session }) => editSession(studio, session, { capacity: session.capacity + 1 })],
  removeSpot: [2, ({ studio, session }) => editSession(studio, session, { capacity: session.capacity })],
  studioCancel: [1, ({ studio, session }) => cancelSession(studio, session)],
};

const step = fc.record({
  action: fc.oneof(...Object.entries(ACTIONS).map(([name, [weight]]) => ({ arbitrary: fc.constant(name), weight }))),
  actor: fc.nat(2 * DANCERS - 1),
});
const simultaneousSteps = fc.array(step, { minLength: 3, maxLength: 8 });
const story = fc.array(simultaneousSteps, { minLength: 14, maxLength: 14 });

/** A refusal is a fine outcome, and a server error is not. */
async function attempt(action, actor) {
  const [, act] = ACTIONS[action];
  try {
    await act(actor);
  } catch (error) {
    if (!(error instanceof ApiRefusal) || error.status >= 500) throw error;
  }
}

async function play(rounds) {
  await server.reset();
  const actors = await aSmallWorld();

  for (const steps of rounds) {
    await Promise.all(steps.map(({ action, actor }) => attempt(action, actors[actor])));
    expect(await brokenPromises()).toEqual([]);
  }

  await letPass({ days: 2 });
  expect(await brokenPromises()).toEqual([]);
  expect(await ourBooks()).toEqual(providersBooks());
}

test('no random mix of simultaneous actions loses a spot, a credit or a cent', { timeout: 600_000 }, () =>
  fc.assert(fc.asyncProperty(story, play), {
    seed: Number(process.env.BOOKING_SEED ?? 8),
    numRuns: Number(process.env.BOOKING_STORIES ?? 8),
    unbiased: true,
    // Races don't replay exactly, so shrinking would mislead.
    endOnFailure: true,
  }),
);
