import { addLocalDays, mondayOf } from '@eightcount/contract/rules/localDates';
import { addLocalMonths, monthOf } from '@eightcount/contract/rules/months';
import type { DateRange } from '@eightcount/contract/schemas/reports';

function firstOfMonth(day: string, monthsBack: number): string {
  return `${addLocalMonths(monthOf(day), -monthsBack)}-01`;
}

/** Each takes today on the studio's calendar. The running week or month counts as one. */
export const PERIODS = {
  thisMonth: (today) => ({ from: firstOfMonth(today, 0), to: addLocalDays(firstOfMonth(today, -1), -1) }),
  lastMonth: (today) => ({ from: firstOfMonth(today, 1), to: addLocalDays(firstOfMonth(today, 0), -1) }),
  twelveWeeks: (today) => ({ from: addLocalDays(mondayOf(today), -7 * 11), to: today }),
  twelveMonths: (today) => ({ from: firstOfMonth(today, 11), to: today }),
} satisfies Record<string, (today: string) => DateRange>;

export type PeriodName = keyof typeof PERIODS;

export interface Period {
  name: PeriodName | 'custom';
  range: DateRange;
}

export function periodNamed(name: PeriodName, today: string): Period {
  return { name, range: PERIODS[name](today) };
}
