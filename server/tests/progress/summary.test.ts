import { randomUUID } from 'node:crypto';
import { bookFree } from '@eightcount/dev/tests/builders/bookings';
import { checkIn, goToMinute } from '@eightcount/dev/tests/builders/door';
import { aPerson } from '@eightcount/dev/tests/builders/people';
import { aNote, practise, progressOf, timelineOf } from '@eightcount/dev/tests/builders/progress';
import { aSession, aStudio } from '@eightcount/dev/tests/builders/studios';
import { aCreator, anUpload } from '@eightcount/dev/tests/builders/videos';
import { expect, test } from 'vitest';
import { server } from '../support/server';

const aVideo = async () => anUpload(await aCreator());

async function streakAfterNotesAt(times, timezone) {
  const dancer = await aPerson({ timezone });
  for (const time of times) {
    server.clock.set(time);
    await aNote(dancer);
  }
  return (await progressOf(dancer)).streakWeeks;
}

async function attend(dancer, studio, localStart) {
  const session = await aSession(studio, { localStart, priceCents: 0 });
  const ticket = await bookFree(dancer, session);
  await goToMinute(-30, session);
  await checkIn(studio.owner, ticket);
}

test('a new dancer has twelve empty weeks and no streak', async () => {
  const { weeks, ...totals } = await progressOf(await aPerson());

  expect(weeks.map((week) => week.classes)).toEqual(Array(12).fill(0));
  expect(totals).toEqual({
    streakWeeks: 0,
    hasEntryThisWeek: false,
    classesAttended: 0,
    videosPractised: 0,
    practiceMinutes: 0,
  });
});

test('entries in 2026-W53 and 2027-W01 make a streak of 2', async () => {
  expect(await streakAfterNotesAt(['2026-12-30T12:00Z', '2027-01-05T12:00Z'], 'Europe/Berlin')).toBe(2);
});

test.each([
  ['America/Chicago', 'Sunday 23:30', 2],
  ['Europe/Berlin', 'Monday 06:30', 1],
  ['Asia/Calcutta', 'Monday 11:00', 1],
])('in %s one moment is %s, which with a note on Wednesday makes a streak of %i', async (timezone, _, streak) => {
  expect(await streakAfterNotesAt(['2027-01-18T05:30Z', '2027-01-20T12:00Z'], timezone)).toBe(streak);
});

test('Sunday night in winter stays in its week once the clocks have gone forward', async () => {
  const sundayNight = '2027-03-21T23:30+01:00';

  expect(await streakAfterNotesAt([sundayNight, '2027-03-24T12:00Z', '2027-03-31T12:00Z'], 'Europe/Berlin')).toBe(3);
});

test('a streak can be longer than the graph', async () => {
  const fifteenWednesdays = Array.from({ length: 15 }, (_, week) => new Date(Date.UTC(2027, 0, 6 + 7 * week)));

  expect(await streakAfterNotesAt(fifteenWednesdays, 'Europe/Berlin')).toBe(15);
});

test('the graph counts classes by week, and no notes', async () => {
  server.clock.set('2027-03-01T12:00Z');
  const [studio, dancer] = [await aStudio(), await aPerson({ timezone: 'Europe/Berlin' })];
  for (const start of ['2027-03-09T19:00', '2027-03-14T19:00', '2027-03-23T19:00']) await attend(dancer, studio, start);
  await aNote(dancer);

  expect((await progressOf(dancer)).weeks.slice(-3)).toEqual([
    { monday: '2027-03-08', classes: 2 },
    { monday: '2027-03-15', classes: 0 },
    { monday: '2027-03-22', classes: 1 },
  ]);
});

test("a check-in on Sunday night for a class after midnight doesn't count for the week that is ending", async () => {
  server.clock.set('2027-03-01T12:00Z');
  const dancer = await aPerson({ timezone: 'Europe/Berlin' });

  await attend(dancer, await aStudio(), '2027-03-15T00:15');

  expect(await progressOf(dancer)).toMatchObject({ classesAttended: 1, hasEntryThisWeek: false });
});

test('three drills of 40 s on two videos are two minutes and two videos', async () => {
  const [dancer, first, second] = [await aPerson(), await aVideo(), await aVideo()];

  for (const video of [first, first, second]) await practise(dancer, video, { seconds: 40 });

  expect(await progressOf(dancer)).toMatchObject({ practiceMinutes: 2, videosPractised: 2 });
});

test('a practice that is sent twice at once counts once', async () => {
  const [dancer, video, id] = [await aPerson(), await aVideo(), randomUUID()];

  await Promise.all([practise(dancer, video, { id, seconds: 300 }), practise(dancer, video, { id, seconds: 300 })]);

  expect(await progressOf(dancer)).toMatchObject({ practiceMinutes: 5 });
});

test.each([
  ['last week keeps its time', '2027-03-17T18:00:00.000Z', '2027-03-17T18:00:00.000Z'],
  ['the future is dated now', '2031-01-01T00:00:00.000Z', '2027-03-24T12:00:00.000Z'],
  ['1970 is dated now', '1970-01-01T00:00:00.000Z', '2027-03-24T12:00:00.000Z'],
])('practice from %s', async (_, claimed, kept) => {
  server.clock.set('2027-03-24T12:00Z');
  const dancer = await aPerson();

  await practise(dancer, await aVideo(), { at: claimed });

  expect(await timelineOf(dancer)).toMatchObject([{ at: kept }]);
});

test('practice of a video that never existed is refused', async () => {
  await expect(practise(await aPerson(), { id: randomUUID() })).rejects.toThrow('not_found');
});
