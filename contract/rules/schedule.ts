import type { DayRange } from '../schemas/sessions';
import { addLocalDays } from './localDates';

export const WEEKS_AHEAD = 8;

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

export interface Span {
  startsAt: Date;
  endsAt: Date;
}

/** Back to back is no overlap. */
export function overlaps(a: Span, b: Span): boolean {
  return a.startsAt < b.endsAt && b.startsAt < a.endsAt;
}

export function addLocalWeeks(local: string, weeks: number): string {
  return addLocalDays(local, 7 * weeks);
}

/** With fractions, and whatever the times of day. */
export function weeksBetween(earlier: string, later: string): number {
  return (Date.parse(later.slice(0, 10)) - Date.parse(earlier.slice(0, 10))) / WEEK_MS;
}

export function isClosedOn(closures: DayRange[], local: string): boolean {
  const day = local.slice(0, 10);
  return closures.some(({ firstDay, lastDay }) => firstDay <= day && day <= lastDay);
}
