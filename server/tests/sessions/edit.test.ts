import {
  bookByCard,
  bookFree,
  cancelBooking,
  holdSpot,
  joinWaitlist,
  reloadBooking,
} from '@eightcount/dev/tests/builders/bookings';
import { notificationsOf } from '@eightcount/dev/tests/builders/notifications';
import { aPerson, somePeople } from '@eightcount/dev/tests/builders/people';
import {
  aSession,
  aTeacherAt,
  aWeeklyClass,
  cancelSession,
  editSession,
  scheduleOf,
} from '@eightcount/dev/tests/builders/studios';
import { beforeEach, expect, test } from 'vitest';
import { server } from '../support/server';
import { aStudioInMarch, localStarts, passTimeUntil, stillOn, TUESDAY_19 } from './march';

let studio;

beforeEach(async () => {
  studio = await aStudioInMarch();
});

const tuesday = (fields = {}) => aSession(studio, { localStart: TUESDAY_19, ...fields });
const tuesdays = (fields = {}) => aWeeklyClass(studio, { localStart: TUESDAY_19, ...fields });

test('an edit of one date leaves the other dates, and those still to be made', async () => {
  const dates = await tuesdays({ capacity: 10 });

  await editSession(studio, dates[7], { capacity: 20 });
  await passTimeUntil('2027-03-24');

  expect((await scheduleOf(studio)).map(({ capacity }) => capacity)).toEqual([10, 10, 10, 10, 10, 10, 10, 20, 10]);
});

test('an edit of this and the following also reaches dates still to be made', async () => {
  const [, , third] = await tuesdays({ capacity: 10 });

  await editSession(studio, third, { scope: 'following', capacity: 20 });
  await passTimeUntil('2027-03-24');

  expect((await scheduleOf(studio)).map(({ capacity }) => capacity)).toEqual([10, 10, 20, 20, 20, 20, 20, 20, 20]);
});

test('renaming a series keeps a later date’s substitute', async () => {
  const substitute = await aTeacherAt(studio);
  const [first, second] = await tuesdays({ teacherId: studio.owner.id });
  await editSession(studio, second, { teacherId: substitute.id });

  await editSession(studio, first, { scope: 'following', title: 'House I' });

  expect((await scheduleOf(studio))[1]).toMatchObject({ title: 'House I', teacherId: substitute.id });
});

test('a series moves to another weekday and time, across the change of clocks', async () => {
  const [first] = await tuesdays();

  await editSession(studio, first, { scope: 'following', localStart: '2027-03-25T20:00' });
  await passTimeUntil('2027-03-26');

  const starts = localStarts(await scheduleOf(studio));
  expect([starts[0], starts[1], starts[8]]).toEqual(['2027-03-25T20:00', '2027-04-01T20:00', '2027-05-20T20:00']);
});

test('moving a series leaves its cancelled and its moved dates as they are', async () => {
  const [first, second, third] = await tuesdays({ repeatsUntil: '2027-04-13' });
  await cancelSession(studio, second);
  await editSession(studio, third, { localStart: '2027-04-10T12:00' });

  await editSession(studio, first, { scope: 'following', localStart: '2027-03-24T19:00' });

  expect(localStarts(stillOn(await scheduleOf(studio)))).toEqual([
    '2027-03-24T19:00',
    '2027-04-10T12:00',
    '2027-04-14T19:00',
  ]);
});

test('a date counts as moved only while it is off its usual time', async () => {
  const [first] = await tuesdays();

  expect(await editSession(studio, first, { localStart: '2027-03-23T20:00' })).toMatchObject({ isMoved: true });
  expect(await editSession(studio, first, { localStart: TUESDAY_19 })).toMatchObject({ isMoved: false });
});

test.each([
  ['time', () => ({ localStart: '2027-03-23T20:00' })],
  ['teacher', () => ({ teacherId: studio.owner.id })],
])('after a new %s, those booked are told and can cancel for a full return until the start', async (_, change) => {
  const session = await tuesday({ priceCents: 1500 });
  const dancer = await aPerson();
  const ticket = await bookByCard(dancer, session);

  await editSession(studio, session, change());
  server.clock.set('2027-03-23T17:59:00Z');
  await cancelBooking(dancer, ticket);
  await server.runJobs();

  expect(await notificationsOf(dancer, 'session_changed')).toHaveLength(1);
  expect(server.billing.refunds).toMatchObject([{ amountCents: 1500 }]);
});

test('the news of a substitute names them', async () => {
  const session = await tuesday({ priceCents: 0 });
  const dancer = await aPerson();
  await bookFree(dancer, session);

  await editSession(studio, session, { teacherId: (await aTeacherAt(studio, { displayName: 'Sam Sub' })).id });

  const [{ body }] = await notificationsOf(dancer, 'session_changed');
  expect(body).toContain('Tue 23 Mar at 19:00, with Sam Sub');
});

test('an edit that keeps the time and the teacher tells nobody', async () => {
  const session = await tuesday({ priceCents: 0 });
  const dancer = await aPerson();
  await bookFree(dancer, session);

  await editSession(studio, session, { title: 'House I', localStart: TUESDAY_19, teacherId: null });

  expect(await notificationsOf(dancer, 'session_changed')).toEqual([]);
});

test('when a series changes hands, the old and the new teacher are each told once', async () => {
  const [regular, successor] = [await aTeacherAt(studio), await aTeacherAt(studio)];
  const [first] = await tuesdays({ teacherId: regular.id });

  await editSession(studio, first, { scope: 'following', teacherId: successor.id });

  expect(await notificationsOf(regular, 'teaching_changed')).toHaveLength(1);
  expect(await notificationsOf(successor, 'teaching_changed')).toHaveLength(1);
});

test('when capacity rises from 2 to 4 with three waiting, the first two are served', async () => {
  const session = await tuesday({ capacity: 2, priceCents: 0 });
  for (const dancer of await somePeople(2)) await bookFree(dancer, session);
  const line = [];
  for (const dancer of await somePeople(3)) line.push([dancer, await joinWaitlist(dancer, session)]);

  await editSession(studio, session, { capacity: 4 });

  const bookings = await Promise.all(line.map(([dancer, booking]) => reloadBooking(dancer, booking)));
  expect(bookings.map(({ status }) => status)).toEqual(['confirmed', 'confirmed', 'waitlisted']);
});

test('a capacity below the spots taken, holds included, is refused with their number', async () => {
  const [first, second] = await tuesdays();
  for (const dancer of await somePeople(3)) await holdSpot(dancer, second);

  await expect(editSession(studio, first, { scope: 'following', capacity: 2 })).rejects.toMatchObject({
    code: 'capacity_below_taken',
    details: { taken: 3 },
  });
});

test('a session can’t be moved into the past', async () => {
  await expect(editSession(studio, await tuesday(), { localStart: '2027-03-19T19:00' })).rejects.toMatchObject({
    code: 'starts_in_past',
  });
});

test('a session that has started can’t be moved', async () => {
  const session = await tuesday();
  server.clock.set('2027-03-23T18:10:00Z');

  await expect(editSession(studio, session, { localStart: '2027-03-24T19:00' })).rejects.toMatchObject({
    code: 'session_started',
  });
});

test('a session that has started can still gain a spot for a walk-in', async () => {
  const session = await tuesday({ capacity: 10 });
  server.clock.set('2027-03-23T18:10:00Z');

  expect(await editSession(studio, session, { capacity: 11 })).toMatchObject({ spotsLeft: 11 });
});

test('a cancelled session can’t be edited', async () => {
  const session = await cancelSession(studio, await tuesday());

  await expect(editSession(studio, session, { capacity: 5 })).rejects.toMatchObject({ code: 'session_cancelled' });
});
