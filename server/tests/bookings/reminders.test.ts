import { cancelBooking } from '@eightcount/dev/tests/builders/bookings';
import { notificationsOf } from '@eightcount/dev/tests/builders/notifications';
import { wallClockIn, editSession } from '@eightcount/dev/tests/builders/studios';
import { expect, test } from 'vitest';
import { server } from '../support/server';
import { aFullSession, setClockBefore, someoneWaiting } from './arrangements';

async function remindersBefore(session, duration, person) {
  setClockBefore(session, duration);
  await server.runJobs();
  return notificationsOf(person, 'class_reminder');
}

test('one reminder comes, two hours before class', async () => {
  const { session, dancer } = await aFullSession();

  expect(await remindersBefore(session, { minutes: 121 }, dancer)).toHaveLength(0);
  expect(await remindersBefore(session, { minutes: 120 }, dancer)).toHaveLength(1);
  expect(await remindersBefore(session, { minutes: 60 }, dancer)).toHaveLength(1);
});

test('a cancelled booking gets no reminder', async () => {
  const { session, dancer, ticket } = await aFullSession();
  await cancelBooking(dancer, ticket);

  expect(await remindersBefore(session, { hours: 2 }, dancer)).toEqual([]);
});

test('the waitlist gets no reminder', async () => {
  const { session } = await aFullSession();
  const [waiter] = await someoneWaiting(session);

  expect(await remindersBefore(session, { hours: 2 }, waiter)).toEqual([]);
});

test('someone who has only just booked gets no reminder', async () => {
  const { session, dancer } = await aFullSession({ startsInHours: 1 });

  expect(await remindersBefore(session, { minutes: 30 }, dancer)).toEqual([]);
});

test('a class that is put off after its reminder earns another', async () => {
  const { studio, session, dancer } = await aFullSession({ startsInHours: 24 });
  await remindersBefore(session, { hours: 2 }, dancer);

  const moved = await editSession(studio, session, { localStart: wallClockIn(48, studio.timezone) });

  expect(await remindersBefore(moved, { hours: 2 }, dancer)).toHaveLength(2);
});
