/** Moves a wall-clock date, with or without its time, by whole days. */
export function addLocalDays(local: string, days: number): string {
  const day = new Date(local.slice(0, 10));
  day.setUTCDate(day.getUTCDate() + days);
  return day.toISOString().slice(0, 10) + local.slice(10);
}

/** Monday is 1, and Sunday is 7. */
export function weekdayOf(local: string): number {
  return new Date(local.slice(0, 10)).getUTCDay() || 7;
}

/** The Monday that begins the date's ISO week. */
export function mondayOf(local: string): string {
  return addLocalDays(local.slice(0, 10), 1 - weekdayOf(local));
}

export function weekFrom(monday: string): string[] {
  return Array.from({ length: 7 }, (_, index) => addLocalDays(monday, index));
}
