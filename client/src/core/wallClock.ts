import { addMinutes } from 'date-fns/addMinutes';

/** A moment with the offset of the place where it happens. A session is one. */
export interface PlacedTime {
  startsAt: string;
  utcOffsetMin: number;
}

/** What a clock at that offset shows, as `2027-03-23T19:00`. Without an offset it is the phone's own clock. */
export function wallClock(at: string | Date, utcOffsetMin = -new Date(at).getTimezoneOffset()): string {
  return addMinutes(new Date(at), utcOffsetMin).toISOString().slice(0, 16);
}

export function localStartOf({ startsAt, utcOffsetMin }: PlacedTime): string {
  return wallClock(startsAt, utcOffsetMin);
}

export const dateOf = (local: string): string => local.slice(0, 10);
export const dayOfMonth = (local: string): number => Number(local.slice(8, 10));
export const timeOf = (local: string): string => local.slice(11, 16);

export function today(utcOffsetMin?: number): string {
  return dateOf(wallClock(new Date(), utcOffsetMin));
}
