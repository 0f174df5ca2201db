import { weekdayOf } from '@eightcount/contract/rules/localDates';
import type { ClassTurnout, Turnout } from '@eightcount/contract/schemas/reports';
import { toWallClock } from '../../core/time';
import type { HeldSession } from '../../queries/reports/sessions';
import { groupBy, sumOf } from './sums';

export function turnoutOf(sessions: HeldSession[]): Turnout {
  return {
    sessions: sessions.length,
    capacity: sumOf(sessions, 'capacity'),
    tickets: sumOf(sessions, 'tickets'),
    attended: sumOf(sessions, 'attended'),
    noShows: sumOf(sessions, 'noShows'),
    lateCancellations: sumOf(sessions, 'lateCancellations'),
    waitlisted: sumOf(sessions, 'waitlisted'),
  };
}

/** An owner thinks of "House on Tuesdays at seven", whether it was scheduled as a series or date by date. */
export function turnoutByClass(oldestFirst: HeldSession[], timezone: string): ClassTurnout[] {
  const newestFirst = oldestFirst.map((each) => ({ ...each, start: toWallClock(each.startsAt, timezone) })).reverse();
  const classes = groupBy(newestFirst, ({ title, start }) => `${weekdayOf(start)} ${start.slice(-5)} ${title}`);

  return [...classes.values()]
    .map((sessions) => ({ ...turnoutOf(sessions), title: sessions[0].title, lastLocalStart: sessions[0].start }))
    .sort((a, b) => b.tickets / b.capacity - a.tickets / a.capacity || b.waitlisted - a.waitlisted);
}
