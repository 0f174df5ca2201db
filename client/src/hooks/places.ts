import type { Page } from '@eightcount/contract/schemas/common';
import type { Place } from '@eightcount/contract/schemas/places';
import { useLocales } from 'expo-localization';
import { useSettled } from '../core/timers';
import { placeService } from '../services/places';
import { useData, type Data } from './serverData';

export function usePlaceSuggestions(typed: string): Data<Page<Place>> {
  const q = useSettled(typed.trim());
  const country = useLocales()[0].regionCode ?? undefined;
  return useData(placeService.suggest, q ? { query: { q, country } } : null, { keepPrevious: true, isSteady: true });
}
