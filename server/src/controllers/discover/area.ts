import { addLocalDays } from '@eightcount/contract/rules/localDates';
import type { AreaQuery } from '@eightcount/contract/schemas/discover';
import { addMinutes } from 'date-fns';
import type { Context } from '../../core/context';
import { fromWallClock } from '../../core/time';
import { listTimezonesWithin, type Area } from '../../queries/discover/area';

const FIRST_DAY = '2000-01-01';
const LAST_DAY = '2099-12-31';

function endOf(dayOrMinute: string, timezone: string): Date {
  return dayOrMinute.includes('T')
    ? addMinutes(fromWallClock(dayOrMinute, timezone), 1)
    : fromWallClock(addLocalDays(dayOrMinute, 1), timezone);
}

/** Turns the wanted days into moments. A circle may cross into another time zone, where the days begin at other ones. */
export async function areaOf({ db, clock }: Context, viewerId: string, query: AreaQuery): Promise<Area> {
  const { from = FIRST_DAY, to = LAST_DAY, ...area } = query;
  const timezones = query.from || query.to ? await listTimezonesWithin(db, viewerId, area) : [];
  const periods = timezones.map((timezone) => ({
    timezone,
    start: fromWallClock(from, timezone),
    end: endOf(to, timezone),
  }));
  return { ...area, viewerId, now: clock.now(), periods };
}
