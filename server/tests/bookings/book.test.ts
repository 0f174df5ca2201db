import { randomUUID } from 'node:crypto';
import { bookingRoutes } from '@eightcount/contract/routes/bookings';
import { bookByCard, bookFree, cancelBooking, holdSpot, spotsLeftIn } from '@eightcount/dev/tests/builders/bookings';
import { aPerson, somePeople } from '@eightcount/dev/tests/builders/people';
import { aSession, aStudio, aWeeklyClass, cancelSession } from '@eightcount/dev/tests/builders/studios';
import { expect, test } from 'vitest';
import { server } from '../support/server';
import { aFullSession, aSessionAndDancer } from './arrangements';

const listOf = (dancer, query = {}) => dancer.call(bookingRoutes.list, { query });

test('50 dancers at once on 2 spots leave 2 taken and 48 told that it is full', async () => {
  const session = await aSession(await aStudio(), { capacity: 2 });
  const dancers = await somePeople(50);

  const outcomes = await Promise.allSettled(dancers.map((dancer) => bookByCard(dancer, session)));

  expect(outcomes.filter((each) => each.value?.status === 'confirmed')).toHaveLength(2);
  expect(outcomes.filter((each) => each.reason?.code === 'session_full')).toHaveLength(48);
});

test('a free session gives a ticket at once', async () => {
  const { session, dancer } = await aSessionAndDancer({ priceCents: 0, capacity: 2 });

  expect(await bookFree(dancer, session)).toMatchObject({
    status: 'confirmed',
    qrToken: expect.any(String),
    session: { spotsLeft: 1 },
  });
});

test('a paid session can’t be booked as free', async () => {
  const { session, dancer } = await aSessionAndDancer();

  await expect(bookFree(dancer, session)).rejects.toMatchObject({ status: 402, code: 'payment_required' });
});

test('a card booking holds its spot, but has no code until it is paid for', async () => {
  const { session, dancer } = await aSessionAndDancer({ capacity: 2 });

  const hold = await holdSpot(dancer, session);

  expect(hold).toMatchObject({ status: 'pending_payment', qrToken: null });
  expect(await spotsLeftIn(dancer, session)).toBe(1);
});

test('booking closes at the start', async () => {
  const { session, dancer } = await aSessionAndDancer();
  server.clock.set(session.startsAt);

  await expect(holdSpot(dancer, session)).rejects.toMatchObject({ code: 'session_started' });
});

test('a cancelled session takes no bookings', async () => {
  const { studio, session, dancer } = await aSessionAndDancer();
  await cancelSession(studio, session);

  await expect(holdSpot(dancer, session)).rejects.toMatchObject({ code: 'session_cancelled' });
});

test('a session that doesn’t exist is not found', async () => {
  await expect(bookFree(await aPerson(), { id: randomUUID() })).rejects.toMatchObject({ status: 404 });
});

test('a video that is gone doesn’t stop the booking', async () => {
  const { session, dancer } = await aSessionAndDancer({ priceCents: 0 });

  expect(await bookFree(dancer, session, { videoId: randomUUID() })).toMatchObject({ status: 'confirmed' });
});

test.each(['get', 'cancel', 'releaseHold', 'checkPayment'])(
  '%s doesn’t find another person’s booking',
  async (name) => {
    const { ticket } = await aFullSession();
    const route = bookingRoutes[name];

    const attempt = (await aPerson()).call(route, { params: { id: ticket.id }, body: route.body && {} });

    await expect(attempt).rejects.toMatchObject({ status: 404 });
  },
);

test('a session tells each person of their own booking alone', async () => {
  const { session, dancer, ticket } = await aFullSession();
  const input = { params: { id: session.id } };

  expect(await dancer.call(bookingRoutes.ofSession, input)).toEqual({ booking: ticket });
  expect(await (await aPerson()).call(bookingRoutes.ofSession, input)).toEqual({ booking: null });
});

test('upcoming tickets come by start time, each once across pages', async () => {
  const sessions = await aWeeklyClass(await aStudio(), { priceCents: 0 });
  const dancer = await aPerson();
  await Promise.all(sessions.map((session) => bookFree(dancer, session)));

  const first = await listOf(dancer, { limit: 5 });
  const second = await listOf(dancer, { limit: 5, cursor: first.nextCursor });

  expect([...first.items, ...second.items].map((each) => each.sessionId)).toEqual(sessions.map((each) => each.id));
});

test('a ticket stays upcoming until its session ends', async () => {
  const { session, dancer, ticket } = await aFullSession({ durationMin: 60 });
  server.clock.set(session.startsAt);

  server.clock.advance({ minutes: 59 });
  expect((await listOf(dancer)).items).toMatchObject([{ id: ticket.id }]);

  server.clock.advance({ minutes: 1 });
  expect((await listOf(dancer, { when: 'past' })).items).toMatchObject([{ id: ticket.id }]);
});

test('the past lists a cancelled ticket, but no abandoned checkout', async () => {
  const { session, dancer, ticket } = await aFullSession();
  await cancelBooking(dancer, ticket);
  await cancelBooking(dancer, await holdSpot(dancer, session));

  expect((await listOf(dancer, { when: 'past' })).items).toMatchObject([{ id: ticket.id, qrToken: null }]);
});
