import { NO_FILTERS, type Filters } from '../core/sessionFilters';
import type { Coordinates } from '../ports/location';
import { createKeptStore } from './kept';

export interface NamedPlace extends Coordinates {
  name: string;
}

interface DiscoverChoices {
  /** Null stands for wherever the phone is, which is never stored. */
  place: NamedPlace | null;
  radiusKm: number;
  filters: Filters;
}

export const useDiscoverChoices = createKeptStore<DiscoverChoices>('discover', 'account', {
  place: null,
  radiusKm: 10,
  filters: NO_FILTERS,
});

export function changeFilters(changes: Partial<Filters>): void {
  useDiscoverChoices.setState(({ filters }) => ({ filters: { ...filters, ...changes } }));
}

interface CalendarChoices extends Pick<Filters, 'styleIds'> {
  /** Null stands for the city in the user's profile. */
  city: NamedPlace | null;
  view: 'month' | 'week';
}

export const useCalendarChoices = createKeptStore<CalendarChoices>('calendar', 'account', {
  city: null,
  styleIds: [],
  view: 'month',
});
