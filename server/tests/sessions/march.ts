import { aStudio } from '@eightcount/dev/tests/builders/studios';
import { toWallClock } from '../../src/core/time';
import { server } from '../support/server';

/** Berlin's clocks go forward on the Sunday after it. */
export const TUESDAY_19 = '2027-03-23T19:00';

export const setClockBeforeTuesday = () => server.clock.set('2027-03-20T10:00:00Z');

export function aStudioInMarch() {
  setClockBeforeTuesday();
  return aStudio();
}

export async function passTimeUntil(day: string) {
  server.clock.set(`${day}T10:00:00Z`);
  await server.runJobs();
}

export const localStarts = (sessions) =>
  sessions.map(({ startsAt, timezone }) => toWallClock(new Date(startsAt), timezone));

export const stillOn = (sessions) => sessions.filter(({ status }) => status !== 'cancelled');
