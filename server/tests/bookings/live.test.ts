import { cancelBooking, holdSpot } from '@eightcount/dev/tests/builders/bookings';
import { aPerson } from '@eightcount/dev/tests/builders/people';
import { aSession, cancelSession } from '@eightcount/dev/tests/builders/studios';
import { addMinutes } from 'date-fns';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test, vi } from 'vitest';
import { server } from '../support/server';
import { aFullSession, aSessionAndDancer, someoneWaiting } from './arrangements';

/** Connects as a phone does. `heard` gives an event's payloads, once all earlier news has arrived. */
async function aPhoneOf(person, watchedSession?) {
  const socket = io(server.url, {
    forceNew: true,
    transports: ['websocket'],
    extraHeaders: { authorization: `Bearer ${person.token}` },
  });
  onTestFinished(() => void socket.disconnect());
  await new Promise((resolve) => socket.once('connect', resolve));
  if (watchedSession) socket.emit('session:watch', watchedSession.id);

  function catchUp() {
    server.context.live.toUser(person.id, 'caught-up', {});
    return new Promise((resolve) => socket.once('caught-up', resolve));
  }

  await catchUp();
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));

  return {
    async heard(name) {
      await catchUp();
      return events.filter((event) => event.name === name).map((event) => event.payload);
    },
  };
}

test('session:spots reaches those who watch that session, and no others', async () => {
  const { studio, session, dancer } = await aSessionAndDancer({ capacity: 2 });
  const watcher = await aPhoneOf(await aPerson(), session);
  const elsewhere = await aPhoneOf(await aPerson(), await aSession(studio));

  await holdSpot(dancer, session);

  await vi.waitFor(
    async () => expect(await watcher.heard('session:spots')).toMatchObject([{ sessionId: session.id, spotsLeft: 1 }]),
    20_000,
  );
  expect(await elsewhere.heard('session:spots')).toEqual([]);
});

test('session:spots tells those who only watch that a session is cancelled', async () => {
  const { studio, session, dancer } = await aSessionAndDancer();
  const watcher = await aPhoneOf(dancer, session);

  await cancelSession(studio, session);

  await expect.poll(() => watcher.heard('session:spots')).toMatchObject([{ status: 'cancelled' }]);
});

test('booking:update reaches the booking’s holder alone', async () => {
  const { studio, session, dancer, ticket } = await aFullSession();
  const [holder, owner] = await Promise.all([aPhoneOf(dancer), aPhoneOf(studio.owner, session)]);

  await cancelBooking(dancer, ticket);

  expect(await holder.heard('booking:update')).toEqual([
    { bookingId: ticket.id, sessionId: session.id, status: 'cancelled' },
  ]);
  expect(await owner.heard('booking:update')).toEqual([]);
});

test('waitlist:hold reaches the first in line alone', async () => {
  const { session, dancer, ticket } = await aFullSession();
  const [b, place] = await someoneWaiting(session);
  const [c] = await someoneWaiting(session);
  const [first, second] = await Promise.all([aPhoneOf(b), aPhoneOf(c, session)]);
  server.clock.set(new Date());

  await cancelBooking(dancer, ticket);

  expect(await first.heard('waitlist:hold')).toEqual([
    { bookingId: place.id, sessionId: session.id, expiresAt: addMinutes(server.clock.now(), 30).toISOString() },
  ]);
  expect(await second.heard('waitlist:hold')).toEqual([]);
});
