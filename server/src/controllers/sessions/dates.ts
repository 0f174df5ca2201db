import { addLocalDays } from '@eightcount/contract/rules/localDates';
import { addLocalWeeks, isClosedOn, WEEKS_AHEAD, weeksBetween, type Span } from '@eightcount/contract/rules/schedule';
import type { DayRange } from '@eightcount/contract/schemas/sessions';
import { addMinutes } from 'date-fns';
import { Refusal } from '../../core/refusal';
import { fromWallClock } from '../../core/time';
import type { RunningSeries, Slot } from '../../queries/sessions/occupancy';
import type { RepeatRule } from '../../queries/sessions/series';

export function spanOf(localStart: string, durationMin: number, timezone: string): Span {
  const startsAt = fromWallClock(localStart, timezone);
  return { startsAt, endsAt: addMinutes(startsAt, durationMin) };
}

/** From the first day's midnight up to the one that ends the last day. */
export function boundsOf({ firstDay, lastDay }: DayRange, timezone: string): { from: Date; to: Date } {
  if (lastDay < firstDay) throw new Refusal('ends_before_start');
  return { from: fromWallClock(firstDay, timezone), to: fromWallClock(addLocalDays(lastDay, 1), timezone) };
}

/** A series keeps its end as a week, so that moving it to another weekday loses no date. */
export function lastWeekOf(firstStart: string, repeatsUntil?: string | null): number | null {
  if (!repeatsUntil) return null;
  const lastWeek = Math.floor(weeksBetween(firstStart, repeatsUntil));
  if (lastWeek < 0) throw new Refusal('ends_before_start');
  return lastWeek;
}

/** When the series' next date comes within eight weeks, or null if it has none left. */
export function extensionTime(
  { firstStart, nextWeek, lastWeek }: Pick<RepeatRule, 'firstStart' | 'nextWeek' | 'lastWeek'>,
  timezone: string,
): Date | null {
  if (lastWeek !== null && nextWeek > lastWeek) return null;
  return fromWallClock(addLocalWeeks(firstStart, nextWeek - WEEKS_AHEAD), timezone);
}

/** The series' date that lies nearest to a moment, if that date is still to be made. */
export function unmadeDateNear(series: RunningSeries, at: Date): Slot | undefined {
  const { studioId, title, roomId, teacherId, firstStart, lastWeek } = series;
  const week = Math.round(weeksBetween(firstStart, at.toISOString()));
  if (week < series.nextWeek || (lastWeek !== null && week > lastWeek)) return undefined;

  const localStart = addLocalWeeks(firstStart, week);
  if (isClosedOn(series.closures, localStart)) return undefined;
  return { studioId, title, roomId, teacherId, ...spanOf(localStart, series.durationMin, series.timezone) };
}
