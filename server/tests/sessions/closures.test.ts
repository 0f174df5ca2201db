import { sessionRoutes } from '@eightcount/contract/routes/sessions';
import { bookByCard } from '@eightcount/dev/tests/builders/bookings';
import { notificationsOf } from '@eightcount/dev/tests/builders/notifications';
import { aPerson } from '@eightcount/dev/tests/builders/people';
import {
  aSession,
  aStudio,
  aTeacherAt,
  aWeeklyClass,
  editSession,
  scheduleOf,
} from '@eightcount/dev/tests/builders/studios';
import { beforeEach, expect, test } from 'vitest';
import { aStudioInMarch, localStarts, passTimeUntil, stillOn, TUESDAY_19 } from './march';

let studio;

beforeEach(async () => {
  studio = await aStudioInMarch();
});

const close = (firstDay, lastDay) =>
  studio.owner.call(sessionRoutes.close, { params: { id: studio.id }, body: { firstDay, lastDay } });
const reopen = (at, closure) => at.owner.call(sessionRoutes.reopen, { params: { id: at.id, closureId: closure.id } });

test('a closure cancels from its first midnight to its last, on the studio’s clock', async () => {
  for (const localStart of ['2027-03-25T23:30', '2027-03-26T00:00', '2027-03-29T23:30', '2027-03-30T00:00']) {
    await aSession(studio, { localStart });
  }

  await close('2027-03-26', '2027-03-29');

  expect(localStarts(stillOn(await scheduleOf(studio)))).toEqual(['2027-03-25T23:30', '2027-03-30T00:00']);
});

test('a closure holds for dates that the job hasn’t made yet', async () => {
  await aWeeklyClass(studio, { localStart: TUESDAY_19 });

  await close('2027-05-17', '2027-05-30');
  await passTimeUntil('2027-04-07');

  expect(localStarts(await scheduleOf(studio)).slice(7)).toEqual(['2027-05-11T19:00', '2027-06-01T19:00']);
});

test('a new series skips closed days', async () => {
  await close('2027-03-29', '2027-04-11');

  const dates = await aWeeklyClass(studio, { localStart: TUESDAY_19 });

  expect(localStarts(dates).slice(0, 2)).toEqual([TUESDAY_19, '2027-04-13T19:00']);
});

test('nothing can be scheduled on a closed day, or moved onto one', async () => {
  const session = await aSession(studio, { localStart: TUESDAY_19 });
  await close('2027-03-26', '2027-03-29');
  const localStart = '2027-03-27T12:00';

  await expect(aSession(studio, { localStart })).rejects.toMatchObject({ code: 'closed_that_day' });
  await expect(editSession(studio, session, { localStart })).rejects.toMatchObject({ code: 'closed_that_day' });
});

test('the impact of a closure counts a person once, and each of their refunds', async () => {
  const [first, second, third] = await aWeeklyClass(studio, { localStart: TUESDAY_19, priceCents: 1500 });
  const dancer = await aPerson();
  for (const session of [first, second, third]) await bookByCard(dancer, session);

  const impact = await studio.owner.call(sessionRoutes.closureImpact, {
    params: { id: studio.id },
    query: { firstDay: '2027-03-22', lastDay: '2027-04-04' },
  });

  expect(impact).toEqual({ sessions: 2, people: 1, refunds: 2, refundCents: 3000, credits: 0 });
});

test('a closure that ends before it begins is refused', async () => {
  await expect(close('2027-03-29', '2027-03-26')).rejects.toMatchObject({ code: 'ends_before_start' });
});

test('a retry gives the same closure', async () => {
  expect(await close('2027-03-26', '2027-03-29')).toEqual(await close('2027-03-26', '2027-03-29'));
});

test('another studio can’t lift a closure', async () => {
  const closure = await close('2027-03-26', '2027-03-29');

  await expect(reopen(await aStudio(), closure)).rejects.toMatchObject({ code: 'not_found' });
});

test('when a teacher took other work during a lifted closure, the date is made without them and the owner is told', async () => {
  const rival = await aStudio();
  const teacher = await aTeacherAt(rival, { person: await aTeacherAt(studio) });
  await aWeeklyClass(studio, { localStart: TUESDAY_19, teacherId: teacher.id });
  const closure = await close('2027-05-18', '2027-05-18');
  await aSession(rival, { localStart: '2027-05-18T19:00', teacherId: teacher.id });

  await reopen(studio, closure);
  await passTimeUntil('2027-03-31');

  expect((await scheduleOf(studio)).slice(8).map(({ teacherId }) => teacherId)).toEqual([null, teacher.id]);
  expect(await notificationsOf(studio.owner, 'schedule_clash')).toHaveLength(1);
});
