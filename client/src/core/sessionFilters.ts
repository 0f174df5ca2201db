import { addLocalDays, mondayOf } from '@eightcount/contract/rules/localDates';
import type { AreaInput } from '@eightcount/contract/schemas/discover';
import type { Level } from '@eightcount/contract/schemas/sessions';
import type { StyleId } from '@eightcount/contract/schemas/styles';

export const NAMED_DAYS = ['today', 'tomorrow', 'weekend', 'week'] as const;

/** What Discover narrows its sessions by. Days are kept by name, so that "today" is still true tomorrow. */
export interface Filters {
  styleIds: StyleId[];
  levels: Level[];
  days: (typeof NAMED_DAYS)[number] | { date: string } | null;
  maxPriceCents: number | null;
}

/** A circle with its filters, as the server takes them. */
export type Area = AreaInput & { radiusKm: number };

export const NO_FILTERS: Filters = { styleIds: [], levels: [], days: null, maxPriceCents: null };

export const pickedDateOf = ({ days }: Filters): string | undefined =>
  typeof days === 'object' ? days?.date : undefined;

/** A remembered date that has passed would hide every session. */
export function withoutPastDate(filters: Filters, today: string): Filters {
  return (pickedDateOf(filters) ?? today) < today ? { ...filters, days: null } : filters;
}

export function countFilters({ styleIds, levels, days, maxPriceCents }: Filters): number {
  return [styleIds.length > 0, levels.length > 0, days !== null, maxPriceCents !== null].filter(Boolean).length;
}

function rangeOf(days: Filters['days'], today: string): Pick<AreaInput, 'from' | 'to'> {
  switch (days) {
    case null:
      return {};
    case 'today':
      return { from: today, to: today };
    case 'tomorrow':
      return { from: addLocalDays(today, 1), to: addLocalDays(today, 1) };
    case 'weekend':
      return { from: addLocalDays(mondayOf(today), 5), to: addLocalDays(mondayOf(today), 6) };
    case 'week':
      return { from: today, to: addLocalDays(today, 6) };
    default:
      return { from: days.date, to: days.date };
  }
}

export function toQuery(filters: Filters, today: string): Omit<AreaInput, 'lat' | 'lng' | 'radiusKm'> {
  return {
    ...rangeOf(filters.days, today),
    styleIds: filters.styleIds.join() || undefined,
    levels: filters.levels.join() || undefined,
    maxPriceCents: filters.maxPriceCents ?? undefined,
  };
}
