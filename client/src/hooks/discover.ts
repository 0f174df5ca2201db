import type { Page } from '@eightcount/contract/schemas/common';
import type {
  AreaInput,
  CalendarDay,
  CalendarEntry,
  CityInput,
  NearbySession,
  NearbyStudio,
  SearchResult,
} from '@eightcount/contract/schemas/discover';
import { withoutPastDate, type Filters } from '../core/sessionFilters';
import { useSettled } from '../core/timers';
import { today } from '../core/wallClock';
import type { Coordinates } from '../ports/location';
import { discoverService } from '../services/discover';
import { useDiscoverChoices } from '../stores/discover';
import { usePosition } from './position';
import { useData, usePagedData, type Data, type PagedData } from './serverData';

/** Where Discover looks from: the chosen place, or else the phone's position once that is known. */
export function useOrigin(): Coordinates | null {
  const place = useDiscoverChoices((choices) => choices.place);
  const { data: position } = usePosition({ mayAsk: false });
  const origin = place ?? position;
  return typeof origin === 'object' ? { lat: origin.lat, lng: origin.lng } : null;
}

export function useFilters(): Filters {
  const filters = useDiscoverChoices((choices) => choices.filters);
  return withoutPastDate(filters, today());
}

export function useNearbySessions(query: (AreaInput & { studioId?: string }) | null): PagedData<NearbySession> {
  return usePagedData(discoverService.sessions, query && { query });
}

export function useNearbyStudios(query: AreaInput & { limit: number }): Data<Page<NearbyStudio>> {
  return useData(discoverService.studios, { query });
}

export function useMonthCounts(city: CityInput, month: string): Data<Page<CalendarDay>> {
  return useData(discoverService.month, { query: { ...city, month } });
}

export function useWeekEntries(city: CityInput, monday: string): Data<Page<CalendarEntry>> {
  return useData(discoverService.week, { query: { ...city, monday } });
}

export function useSearch(typed: string): Data<Page<SearchResult>> {
  const q = useSettled(typed.trim());
  const origin = useOrigin();
  return useData(discoverService.search, q ? { query: { q, ...origin } } : null, { keepPrevious: true });
}
