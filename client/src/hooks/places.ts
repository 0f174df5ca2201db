import type { Page } from '@eightcount/contract/schemas/common';
import type { Place } from '@eightcount/contract/schemas/places';
import type { Language } from '@eightcount/contract/schemas/users';
import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { useSettled } from '../core/timers';
import { placeService } from '../services/places';
import type { NamedPlace } from '../stores/discover';
import { useData, type Data } from './serverData';
import { useMe } from './users';

/** The city in the user's profile, if they gave one. */
export function useHomeCity(): NamedPlace | null {
  const { city: name, lat, lng } = useMe();
  return name && lat !== null && lng !== null ? { name, lat, lng } : null;
}

export function usePlaceSuggestions(typed: string): Data<Page<Place>> {
  const q = useSettled(typed.trim());
  const country = useLocales()[0].regionCode ?? undefined;
  const language = useTranslation().i18n.language as Language;
  return useData(placeService.suggest, q ? { query: { q, country, language } } : null, {
    keepPrevious: true,
    isSteady: true,
  });
}
