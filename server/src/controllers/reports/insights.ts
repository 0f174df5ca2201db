import { addLocalDays, weekdayOf } from '@eightcount/contract/rules/localDates';
import type { DateRange, Insights, PeriodFigures } from '@eightcount/contract/schemas/reports';
import type { Context } from '../../core/context';
import { fromWallClock } from '../../core/time';
import { listVisitors, type Visitor } from '../../queries/reports/clients';
import { listLedger } from '../../queries/reports/ledger';
import { listHeldSessions } from '../../queries/reports/sessions';
import { scopeOf } from './scope';
import { groupBy, takingsOf } from './sums';
import { turnoutByClass, turnoutOf } from './turnout';

const MAX_DAYS_BY_WEEK = 100;

/** The range's first day, and each later Monday or first of a month. */
function firstDaysOf({ from, to }: DateRange, length: Insights['periodLength']): string[] {
  const days = [from];
  for (let day = addLocalDays(from, 1); day <= to; day = addLocalDays(day, 1)) {
    if (length === 'week' ? weekdayOf(day) === 1 : day.endsWith('-01')) days.push(day);
  }
  return days;
}

function countDancers(
  visitors: Visitor[],
  isNew: (visitor: Visitor) => boolean,
): Pick<PeriodFigures, 'newDancers' | 'returningDancers'> {
  const newDancers = visitors.filter(isNew).length;
  return { newDancers, returningDancers: visitors.length - newDancers };
}

export async function getInsights(context: Context, studioId: string, range: DateRange): Promise<Insights> {
  const { studio, span, spanSoFar } = await scopeOf(context, studioId, range);
  const periodLength = range.to < addLocalDays(range.from, MAX_DAYS_BY_WEEK) ? 'week' : 'month';
  const firstDays = firstDaysOf(range, periodLength);
  const periodStarts = firstDays.map((day) => fromWallClock(day, studio.timezone));

  const ledger = await listLedger(context.db, span);
  const sessions = await listHeldSessions(context.db, spanSoFar);
  const visitors = await listVisitors(context.db, spanSoFar, periodStarts);
  const ledgerByPeriod = groupBy(ledger, (line) => periodStarts.findLastIndex((start) => start <= line.at));

  return {
    ...takingsOf(ledger),
    ...countDancers(visitors, ({ isNew }) => isNew),
    currency: studio.currency,
    turnout: turnoutOf(sessions),
    classes: turnoutByClass(sessions, studio.timezone),
    periodLength,
    periods: firstDays.map((from, period) => ({
      from,
      ...takingsOf(ledgerByPeriod.get(period)),
      ...countDancers(
        visitors.filter(({ periods }) => periods.includes(period)),
        ({ isNew, periods }) => isNew && Math.min(...periods) === period,
      ),
    })),
  };
}
