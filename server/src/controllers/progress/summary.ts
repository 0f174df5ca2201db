import { addLocalDays, mondayOf } from '@eightcount/contract/rules/localDates';
import { streakWeeks } from '@eightcount/contract/rules/streak';
import type { ProgressSummary } from '@eightcount/contract/schemas/progress';
import type { Context } from '../../core/context';
import { fromWallClock, toWallClock } from '../../core/time';
import { listActiveWeeks, sumEntries } from '../../queries/progress/totals';
import { getUser, type UserRow } from '../../queries/users/users';
import { toMinutes } from './present';

const WEEKS_IN_GRAPH = 12;

/** Classes by Monday, for each week up to this one that has any entry, in the user's time zone. */
async function countClassesByWeek(
  { db }: Context,
  { id, timezone }: UserRow,
  firstWeek: string,
  thisWeek: string,
): Promise<Map<string, number>> {
  const mondayAt = (week: number): string => addLocalDays(firstWeek, 7 * week);

  // One week more, since a check-in late on Sunday may be for a class on Monday.
  const weekStarts: Date[] = [];
  for (let week = 0; mondayAt(week - 1) <= thisWeek; week++) weekStarts.push(fromWallClock(mondayAt(week), timezone));

  const rows = await listActiveWeeks(db, id, weekStarts);
  return new Map(rows.map(({ week, classes }) => [mondayAt(week), classes]));
}

export async function summariseProgress(context: Context, userId: string): Promise<ProgressSummary> {
  const user = await getUser(context.db, userId);
  const totals = await sumEntries(context.db, userId);

  const weekOf = (at: Date): string => mondayOf(toWallClock(at, user.timezone));
  const thisWeek = weekOf(context.clock.now());
  const firstWeek = totals.firstEntryAt ? weekOf(totals.firstEntryAt) : thisWeek;
  const classesByWeek = await countClassesByWeek(context, user, firstWeek, thisWeek);

  return {
    streakWeeks: streakWeeks([...classesByWeek.keys()], thisWeek),
    hasEntryThisWeek: classesByWeek.has(thisWeek),
    classesAttended: totals.classes,
    videosPractised: totals.videos,
    practiceMinutes: toMinutes(totals.practiceSeconds),
    weeks: Array.from({ length: WEEKS_IN_GRAPH }, (_, index) => {
      const monday = addLocalDays(thisWeek, 7 * (index + 1 - WEEKS_IN_GRAPH));
      return { monday, classes: classesByWeek.get(monday) ?? 0 };
    }),
  };
}
