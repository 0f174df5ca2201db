import { addLocalDays, mondayOf } from './localDates';

/**
 * Counts the ISO weeks in a row that have an entry, back from today. A week is known by its Monday, so that a year's
 * end needs no care. This week isn't over, so it can't break the streak.
 */
export function streakWeeks(activeDays: string[], today: string): number {
  const activeWeeks = new Set(activeDays.map(mondayOf));
  const thisWeek = mondayOf(today);

  let streak = activeWeeks.has(thisWeek) ? 1 : 0;
  for (let week = addLocalDays(thisWeek, -7); activeWeeks.has(week); week = addLocalDays(week, -7)) streak++;
  return streak;
}
