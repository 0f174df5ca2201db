import { bookingRoutes } from '@eightcount/contract/routes/bookings';
import {
  bookFree,
  bookWithCredit,
  cancelBooking,
  holdSpot,
  joinWaitlist,
  payByCard,
  reloadBooking,
} from '@eightcount/dev/tests/builders/bookings';
import { notificationsOf } from '@eightcount/dev/tests/builders/notifications';
import { aPerson } from '@eightcount/dev/tests/builders/people';
import { aDancerWithPack, aPlan, buyPlan, creditsLeft } from '@eightcount/dev/tests/builders/plans';
import { addMinutes, subHours } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { server } from '../support/server';
import { aFullSession, aSessionAndDancer, jam, letPass, setClockBefore, someoneWaiting } from './arrangements';

describe('the line', () => {
  test('can’t be joined while there are spots', async () => {
    const { session, dancer } = await aSessionAndDancer();

    await expect(joinWaitlist(dancer, session)).rejects.toMatchObject({ code: 'session_has_spots' });
  });

  test('keeps the order of joining, even within one millisecond', async () => {
    const { session } = await aFullSession();
    server.clock.set(new Date());

    const line = [await someoneWaiting(session), await someoneWaiting(session), await someoneWaiting(session)];

    expect(line.map(([, place]) => place.waitlistPlace)).toEqual([1, 2, 3]);
  });

  test('gives the same place to someone who joins twice', async () => {
    const { session } = await aFullSession();
    const [b, place] = await someoneWaiting(session);

    expect(await joinWaitlist(b, session)).toEqual(place);
  });

  test('moves up when someone leaves', async () => {
    const { session } = await aFullSession();
    const [b, first] = await someoneWaiting(session);
    const [c, second] = await someoneWaiting(session);

    await cancelBooking(b, first);

    expect(await reloadBooking(c, second)).toMatchObject({ status: 'waitlisted', waitlistPlace: 1 });
  });

  test('is free to leave after the cancellation deadline', async () => {
    const { session } = await aFullSession({ startsInHours: 1 });
    const [b, place] = await someoneWaiting(session);

    expect(await cancelBooking(b, place)).toMatchObject({ cancellation: { reason: 'withdrawn', isLate: false } });
  });

  test('is never passed by a newcomer', async () => {
    const { session, dancer, ticket } = await aFullSession();
    await someoneWaiting(session);
    const newcomer = await aPerson();

    const [, attempt] = await Promise.allSettled([cancelBooking(dancer, ticket), holdSpot(newcomer, session)]);

    expect(attempt.reason).toMatchObject({ code: 'session_full' });
  });

  test('closes at the start', async () => {
    const { session } = await aFullSession();
    const [b, place] = await someoneWaiting(session);

    server.clock.set(session.startsAt);
    await server.runJobs();

    expect(await reloadBooking(b, place)).toMatchObject({ cancellation: { reason: 'waitlist_closed' } });
  });

  test('closes although an earlier session’s line can’t be', async () => {
    const [, stuck] = await someoneWaiting((await aFullSession({ startsInHours: 1 })).session);
    const [b, place] = await someoneWaiting((await aFullSession({ startsInHours: 2 })).session);
    await jam(stuck);

    await letPass({ hours: 2 });

    expect(await reloadBooking(b, place)).toMatchObject({ status: 'cancelled' });
  });

  test('closes with no offer when a hold ends after the start', async () => {
    const { session, dancer } = await aSessionAndDancer({ capacity: 1 });
    setClockBefore(session, { minutes: 5 });
    await holdSpot(dancer, session);
    const [b, place] = await someoneWaiting(session);

    await letPass({ minutes: 15 });

    expect(await reloadBooking(b, place)).toMatchObject({ cancellation: { reason: 'waitlist_closed' } });
    expect(await notificationsOf(b)).toEqual([]);
  });
});

describe('a promotion', () => {
  async function aPromotion(options) {
    const { studio, session, dancer, ticket } = await aFullSession(options);
    const [b, place] = await someoneWaiting(session, await aDancerWithPack(studio, { credits: 5 }));
    await cancelBooking(dancer, ticket);
    return { session, b, promoted: await reloadBooking(b, place) };
  }

  test('books the first in line with a credit', async () => {
    const { b, promoted } = await aPromotion();

    expect(promoted).toMatchObject({ status: 'confirmed', payMethod: 'credit', qrToken: expect.any(String) });
    expect(await creditsLeft(b)).toBe(4);
  });

  test('is announced', async () => {
    const { b, promoted } = await aPromotion();

    expect(await notificationsOf(b)).toMatchObject([
      { kind: 'waitlist_promoted', payload: { bookingId: promoted.id } },
    ]);
  });

  test('before the cancellation deadline keeps that deadline', async () => {
    const { session, promoted } = await aPromotion({ startsInHours: 24 });

    expect(promoted.freeCancellationUntil).toBe(subHours(session.startsAt, 12).toISOString());
  });

  test('after the cancellation deadline can be cancelled for free until the start', async () => {
    const { session, b, promoted } = await aPromotion({ startsInHours: 3 });
    setClockBefore(session, { seconds: 1 });

    await cancelBooking(b, promoted);

    expect(await creditsLeft(b)).toBe(5);
  });

  test('to a free session needs no payment', async () => {
    const { session, dancer } = await aSessionAndDancer({ capacity: 1, priceCents: 0 });
    const ticket = await bookFree(dancer, session);
    const [b, place] = await someoneWaiting(session);

    await cancelBooking(dancer, ticket);

    expect(await reloadBooking(b, place)).toMatchObject({ status: 'confirmed', payMethod: 'free' });
  });
});

describe('an offer', () => {
  /** B has the offer, and C is next. */
  async function anOffer(options) {
    const { studio, session, dancer, ticket } = await aFullSession(options);
    const [b, first] = await someoneWaiting(session);
    const [c, next] = await someoneWaiting(session);
    server.clock.set(new Date());
    await cancelBooking(dancer, ticket);
    return { studio, session, b, c, next, offer: await reloadBooking(b, first) };
  }

  test('holds the spot for 30 minutes for someone without a pass', async () => {
    const { b, offer } = await anOffer();
    const expiresAt = addMinutes(server.clock.now(), 30).toISOString();

    expect(offer).toMatchObject({ status: 'pending_payment', isOffer: true, holdExpiresAt: expiresAt });
    expect(await notificationsOf(b)).toMatchObject([{ kind: 'waitlist_offer', payload: { expiresAt } }]);
  });

  test('ends at the start, if that is sooner', async () => {
    const { session, offer } = await anOffer({ startsInHours: 0.25 });

    expect(offer.holdExpiresAt).toBe(session.startsAt);
  });

  test('can be taken with a pass bought since', async () => {
    const { studio, session, b, offer } = await anOffer();
    await buyPlan(b, await aPlan(studio));

    expect(await bookWithCredit(b, session)).toMatchObject({ id: offer.id, status: 'confirmed', payMethod: 'credit' });
  });

  test.each([
    ['is declined', (b, offer) => cancelBooking(b, offer)],
    ['fails to be paid', (b, { id }) => b.call(bookingRoutes.releaseHold, { params: { id } })],
    ['runs out', () => letPass({ minutes: 30 })],
    ['is accepted, then cancelled,', async (b, offer) => cancelBooking(b, await payByCard(b, offer))],
  ])('that %s passes to the next in line', async (_, end) => {
    const { b, offer, c, next } = await anOffer();

    await end(b, offer);

    expect(await reloadBooking(b, offer)).toMatchObject({ status: 'cancelled' });
    expect(await reloadBooking(c, next)).toMatchObject({ isOffer: true });
  });
});
