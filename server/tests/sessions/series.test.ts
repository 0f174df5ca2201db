import { sessionRoutes } from '@eightcount/contract/routes/sessions';
import { aSession, aWeeklyClass, cancelSession, editSession, scheduleOf } from '@eightcount/dev/tests/builders/studios';
import { beforeEach, expect, test } from 'vitest';
import { keepSeriesAhead } from '../../src/controllers/sessions/repeat';
import { server } from '../support/server';
import { aStudioInMarch, localStarts, passTimeUntil, stillOn, TUESDAY_19 } from './march';

let studio;

beforeEach(async () => {
  studio = await aStudioInMarch();
});

const tuesdays = (fields = {}) => aWeeklyClass(studio, { localStart: TUESDAY_19, ...fields });

const setEnd = (session, repeatsUntil) =>
  studio.owner.call(sessionRoutes.setSeriesEnd, { params: { id: session.id }, body: { repeatsUntil } });

test('weekly at 19:00 in Berlin is 18:00Z on 23 March 2027 and 17:00Z on 30 March', async () => {
  const [first, second] = await tuesdays();

  expect(first).toMatchObject({ startsAt: '2027-03-23T18:00:00.000Z', timezone: 'Europe/Berlin', utcOffsetMin: 60 });
  expect(second).toMatchObject({ startsAt: '2027-03-30T17:00:00.000Z', timezone: 'Europe/Berlin', utcOffsetMin: 120 });
});

test('an hour that the clocks skip shifts only that one date', async () => {
  const dates = await aWeeklyClass(studio, { localStart: '2027-03-21T02:30' });

  expect(localStarts(dates).slice(0, 3)).toEqual(['2027-03-21T02:30', '2027-03-28T03:30', '2027-04-04T02:30']);
});

test('an hour that the clocks show twice means the first', async () => {
  const session = await aSession(studio, { localStart: '2027-10-31T02:30' });

  expect(session).toMatchObject({ startsAt: '2027-10-31T00:30:00.000Z', utcOffsetMin: 120 });
});

test('a series begins with eight dates, and gains none before the first is over', async () => {
  await tuesdays();

  await passTimeUntil('2027-03-23');

  expect(await scheduleOf(studio)).toHaveLength(8);
});

test('a start in the past is refused', async () => {
  await expect(aSession(studio, { localStart: '2027-03-20T10:59' })).rejects.toMatchObject({ code: 'starts_in_past' });
});

test('the job keeps a series eight weeks ahead', async () => {
  await tuesdays({ capacity: 2 });

  await passTimeUntil('2027-04-07');

  const coming = (await scheduleOf(studio)).filter(({ startsAt }) => startsAt > '2027-04-07');
  expect(coming).toHaveLength(8);
  expect(coming.at(-1)).toMatchObject({
    startsAt: '2027-06-01T17:00:00.000Z',
    title: 'House Foundations',
    capacity: 2,
  });
});

test('two runs of the job at once make a date once', async () => {
  await tuesdays();
  server.clock.set('2027-03-24T10:00:00Z');

  await Promise.all([keepSeriesAhead(server.context), keepSeriesAhead(server.context)]);

  expect(await scheduleOf(studio)).toHaveLength(9);
});

test('after a long outage, the job makes no date in the past', async () => {
  await tuesdays();

  await passTimeUntil('2027-07-01');

  expect(localStarts(await scheduleOf(studio)).slice(7, 9)).toEqual(['2027-05-11T19:00', '2027-07-06T19:00']);
});

test('when week three is cancelled, seven remain', async () => {
  const [, , third] = await tuesdays();

  await cancelSession(studio, third);
  await server.runJobs();

  expect(stillOn(await scheduleOf(studio))).toHaveLength(7);
});

test('the job never brings a cancelled date back, even the newest', async () => {
  const dates = await tuesdays();
  await cancelSession(studio, dates[2]);
  await cancelSession(studio, dates[7]);

  await passTimeUntil('2027-03-24');

  const days = localStarts(stillOn(await scheduleOf(studio))).map((start) => start.slice(5, 10));
  expect(days).toEqual(['03-23', '03-30', '04-13', '04-20', '04-27', '05-04', '05-18']);
});

test('the job neither refills nor copies a moved date', async () => {
  const dates = await tuesdays();
  await editSession(studio, dates[7], { localStart: '2027-05-13T17:00' });

  await passTimeUntil('2027-03-24');

  expect(localStarts(await scheduleOf(studio)).slice(6)).toEqual([
    '2027-05-04T19:00',
    '2027-05-13T17:00',
    '2027-05-18T19:00',
  ]);
});

test('a series that ends within eight weeks has only its own dates', async () => {
  expect(await tuesdays({ repeatsUntil: '2027-04-06' })).toHaveLength(3);
});

test('the job stops at the end date', async () => {
  await tuesdays({ repeatsUntil: '2027-05-24' });

  await passTimeUntil('2027-04-21');

  expect(localStarts(await scheduleOf(studio)).at(-1)).toBe('2027-05-18T19:00');
});

test('an end date before the first date is refused', async () => {
  await expect(tuesdays({ repeatsUntil: '2027-03-22' })).rejects.toMatchObject({ code: 'ends_before_start' });
});

test('lifting the end date fills the eight weeks at once', async () => {
  const [first] = await tuesdays({ repeatsUntil: '2027-04-06' });

  await setEnd(first, null);

  expect(await scheduleOf(studio)).toHaveLength(8);
});

test('an end date is given back as the day of the last class', async () => {
  const [first] = await tuesdays();

  expect(await setEnd(first, '2027-06-30')).toEqual({ repeatsUntil: '2027-06-29' });
});

test('an end date can’t drop dates that people may have booked', async () => {
  const [first] = await tuesdays();

  await expect(setEnd(first, '2027-04-06')).rejects.toMatchObject({
    code: 'series_has_later_dates',
    details: { localStart: '2027-05-11T19:00' },
  });
});

test('cancelling the rest of a series ends it', async () => {
  const [, , third] = await tuesdays();

  await cancelSession(studio, third, { scope: 'following' });
  await passTimeUntil('2027-03-24');

  expect(localStarts(stillOn(await scheduleOf(studio)))).toEqual([TUESDAY_19, '2027-03-30T19:00']);
});
