import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subWeeks } from 'date-fns/subWeeks';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addLocalDays } from './localDates';
import { streakWeeks } from './streak';

test('no entries make no streak', () => {
  expect(streakWeeks([], '2027-03-24')).toBe(0);
});

test('Monday and Sunday of one week count once', () => {
  expect(streakWeeks(['2027-03-22', '2027-03-28'], '2027-03-28')).toBe(1);
});

test("a current week with no entry yet doesn't break the streak", () => {
  expect(streakWeeks(['2027-03-10', '2027-03-17'], '2027-03-28')).toBe(2);
});

test('the streak is gone once a whole week has passed without an entry', () => {
  expect(streakWeeks(['2027-03-10', '2027-03-17'], '2027-03-29')).toBe(0);
});

test('weeks before a gap are not counted', () => {
  expect(streakWeeks(['2027-03-03', '2027-03-17', '2027-03-24'], '2027-03-24')).toBe(2);
});

test("a streak runs across a year's end, from 2027-W52 into 2028-W01", () => {
  expect(streakWeeks(['2027-12-28', '2028-01-04'], '2028-01-05')).toBe(2);
});

test('entries in 2026-W53 and 2027-W01 make a streak of 2', () => {
  expect(streakWeeks(['2026-12-30', '2027-01-05'], '2027-01-06')).toBe(2);
});

test('in a year of 53 weeks, week 52 and week 1 are not in a row', () => {
  expect(streakWeeks(['2026-12-23', '2027-01-05'], '2027-01-06')).toBe(1);
});

test("the streak agrees with date-fns's ISO week numbers", () => {
  const isoWeek = (day: Date) => format(day, 'RRRR-II');

  fc.assert(
    fc.property(fc.nat(4000), fc.array(fc.nat(40)), (dayNumber, daysAgo) => {
      const today = addLocalDays('2026-01-01', dayNumber);
      const days = daysAgo.map((ago) => addLocalDays(today, -ago));
      const weeks = new Set(days.map((day) => isoWeek(parseISO(day))));
      const [now, ...before] = [0, 1, 2, 3, 4, 5, 6, 7].map((ago) =>
        weeks.has(isoWeek(subWeeks(parseISO(today), ago))),
      );

      expect(streakWeeks(days, today)).toBe(Number(now) + before.indexOf(false));
    }),
    { seed: 8 },
  );
});
