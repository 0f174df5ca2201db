import { TZDate, tzOffset } from '@date-fns/tz';
import { addMinutes } from 'date-fns';
import { Refusal } from './refusal';
import { remembered } from './remembered';

export function requireKnownTimezone(timeZone: string): void {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
  } catch {
    throw new Refusal('unknown_timezone');
  }
}

const QUARTER_HOUR_MS = 15 * 60 * 1000;

// Asking Intl is slow, and clocks change only on a quarter hour.
const offsetIn = remembered((zoneAndQuarter) => {
  const [timezone = '', quarter] = zoneAndQuarter.split(' ');
  return tzOffset(timezone, new Date(Number(quarter) * QUARTER_HOUR_MS));
});

export function utcOffsetMin(timezone: string, at: Date): number {
  return offsetIn(`${timezone} ${Math.floor(at.getTime() / QUARTER_HOUR_MS)}`);
}

/** The moment when a wall clock in `timezone` shows `2027-03-23T19:00`, or the day `2027-03-23` begins. */
export function fromWallClock(local: string, timezone: string): Date {
  const [year = 0, month = 1, day = 1, hour = 0, minute = 0] = local.split(/[-T:]/).map(Number);
  return new Date(new TZDate(year, month - 1, day, hour, minute, timezone).getTime());
}

/** What a wall clock in `timezone` shows at that moment, as `2027-03-23T19:00`. */
export function toWallClock(at: Date, timezone: string): string {
  return addMinutes(at, utcOffsetMin(timezone, at)).toISOString().slice(0, 16);
}
