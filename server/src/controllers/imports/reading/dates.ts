import { localDate } from '@eightcount/contract/schemas/common';
import { Unreadable } from './problems';
import { monthNamed, weekdayNamed } from './words';

type Order = 'dayFirst' | 'monthFirst';

const TIME_OF_DAY = /[ T]\d{1,2}:\d{2}(:\d{2})?( ?[AP]M)?$/i;
const YEAR_FIRST = /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})$/;
const DOTTED = /^(?<day>\d{1,2})\. ?(?<month>\d{1,2})\. ?(?<year>\d{4}|\d{2})$/;
const DAY_THEN_NAME = /^(?<day>\d{1,2})(st|nd|rd|th)?[-. /]*(of )?(?<month>\p{L}+)[-., /]+(?<year>\d{4}|\d{2})$/iu;
const NAME_THEN_DAY = /^(?<month>\p{L}+)[-. ]+(?<day>\d{1,2})(st|nd|rd|th)?[-, ]+(?<year>\d{4})$/iu;
const EITHER_ORDER = /^(\d{1,2})[-/](\d{1,2})[-/](\d{4}|(?<=\/)\d{2})$/;

/** Undefined if there is no such day. */
function toIso({ year = '', month = '', day = '' }: Partial<Record<string, string>>): string | undefined {
  const monthDigits = String(monthNamed(month) ?? month);
  return localDate.safeParse(`${year.padStart(4, '20')}-${monthDigits.padStart(2, '0')}-${day.padStart(2, '0')}`).data;
}

/** What a date means to someone who writes the day first, and to someone who writes the month first. */
function meanings(typed: string): Record<Order, string | undefined> {
  const text = typed.replace(TIME_OF_DAY, '').replace(/^\p{L}+[., ]+/u, (word) => (weekdayNamed(word) ? '' : word));

  const [, first, second, year] = EITHER_ORDER.exec(text) ?? [];
  if (year) {
    return {
      dayFirst: toIso({ year, month: second, day: first }),
      monthFirst: toIso({ year, month: first, day: second }),
    };
  }
  const match = YEAR_FIRST.exec(text) ?? DOTTED.exec(text) ?? DAY_THEN_NAME.exec(text) ?? NAME_THEN_DAY.exec(text);
  const date = match?.groups && toIso(match.groups);
  return { dayFirst: date, monthFirst: date };
}

/** Reads dates as `2030-03-31`. 03/04/2030 is read only if others in its column, such as 31/03/2030, settle the order. */
export function dateReader(column: string[]): (text: string) => string | Unreadable {
  const known = new Map([...new Set(column)].map((text) => [text, meanings(text)]));
  const all = [...known.values()];
  const hasDayFirst = all.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
  const hasMonthFirst = all.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);

  return (text) => {
    const { dayFirst, monthFirst } = known.get(text) ?? meanings(text);
    if (!dayFirst || !monthFirst || dayFirst === monthFirst)
      return dayFirst ?? monthFirst ?? new Unreadable('not_a_date');
    if (hasDayFirst !== hasMonthFirst) return hasDayFirst ? dayFirst : monthFirst;

    const [earlier = '', later = ''] = [dayFirst, monthFirst].sort();
    return new Unreadable('ambiguous_date', {
      earlier,
      later,
      earlierMonth: earlier.slice(5, 7),
      laterMonth: later.slice(5, 7),
    });
  };
}
