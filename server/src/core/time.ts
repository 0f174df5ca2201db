import { tzOffset } from '@date-fns/tz';
import { addHours, addMinutes, subMinutes } from 'date-fns';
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

/**
 * The moment when a wall clock in `timezone` shows `2027-03-23T19:00`, or the day `2027-03-23` begins. A time that the
 * clocks show twice is the first, and one that they skip moves on. Not `TZDate`: around a change of clocks, its answer
 * depends on the server's own zone.
 */
export function fromWallClock(local: string, timezone: string): Date {
  const asIfUtc = new Date(local.includes('T') ? `${local}Z` : local);
  const before = utcOffsetMin(timezone, addHours(asIfUtc, -24));
  const after = utcOffsetMin(timezone, addHours(asIfUtc, 24));
  const fitting = [before, after].find((offset) => utcOffsetMin(timezone, subMinutes(asIfUtc, offset)) === offset);
  return subMinutes(asIfUtc, fitting ?? before);
}

/** What a wall clock in `timezone` shows at that moment, as `2027-03-23T19:00`. */
export function toWallClock(at: Date, timezone: string): string {
  return addMinutes(at, utcOffsetMin(timezone, at)).toISOString().slice(0, 16);
}
