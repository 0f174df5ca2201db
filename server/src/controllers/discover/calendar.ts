import { addLocalDays } from '@eightcount/contract/rules/localDates';
import { daysOfMonth } from '@eightcount/contract/rules/months';
import type { Page } from '@eightcount/contract/schemas/common';
import {
  CITY_RADIUS_KM,
  type CalendarDay,
  type CalendarEntry,
  type MonthQuery,
  type WeekQuery,
} from '@eightcount/contract/schemas/discover';
import { sessionKind } from '@eightcount/contract/schemas/sessions';
import type { Context } from '../../core/context';
import { wholeList } from '../../core/paging';
import { fromWallClock, utcOffsetMin } from '../../core/time';
import { countSessionsByDay, listEntriesIn } from '../../queries/discover/calendar';
import { areaOf } from './area';

export async function countMonth(
  context: Context,
  viewerId: string,
  { month, ...city }: MonthQuery,
): Promise<Page<CalendarDay>> {
  const dates = daysOfMonth(month);
  const from = `${month}-01`;
  const area = await areaOf(context, viewerId, { ...city, radiusKm: CITY_RADIUS_KM, from, to: dates.at(-1) });
  const days = new Map<string, CalendarDay>();

  for (const period of area.periods) {
    const dayStarts = dates.map((date) => fromWallClock(date, period.timezone));
    for (const row of await countSessionsByDay(context.db, { ...area, periods: [period] }, dayStarts)) {
      const date = addLocalDays(from, row.day);
      const day = days.get(date) ?? { date, counts: { class: 0, workshop: 0, event: 0 } };
      for (const kind of sessionKind.options) day.counts[kind] += row[kind];
      days.set(date, day);
    }
  }
  return wholeList(dates.flatMap((date) => days.get(date) ?? []));
}

export async function listWeek(
  context: Context,
  viewerId: string,
  { monday, ...city }: WeekQuery,
): Promise<Page<CalendarEntry>> {
  const week = { from: monday, to: addLocalDays(monday, 6) };
  const area = await areaOf(context, viewerId, { ...city, ...week, radiusKm: CITY_RADIUS_KM });
  const rows = await listEntriesIn(context.db, area);

  return wholeList(
    rows.map(({ timezone, startsAt, ...row }) => ({
      ...row,
      startsAt: startsAt.toISOString(),
      utcOffsetMin: utcOffsetMin(timezone, startsAt),
    })),
  );
}
