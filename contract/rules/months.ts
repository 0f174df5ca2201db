import { addLocalDays } from './localDates';

/** `2027-03-23` is in `2027-03`. */
export const monthOf = (local: string): string => local.slice(0, 7);

export function addLocalMonths(month: string, months: number): string {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return monthOf(first.toISOString());
}

export function daysOfMonth(month: string): string[] {
  const days = Array.from({ length: 31 }, (_, index) => addLocalDays(`${month}-01`, index));
  return days.filter((day) => monthOf(day) === month);
}
