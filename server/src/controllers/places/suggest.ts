import type { Page } from '@eightcount/contract/schemas/common';
import type { Place, PlacesQuery } from '@eightcount/contract/schemas/places';
import type { Language } from '@eightcount/contract/schemas/users';
import currencies from 'country-to-currency';
import type { Context } from '../../core/context';
import { wholeList } from '../../core/paging';
import { matchPlaces, type PlaceRow } from '../../queries/places/match';
import { readingsOf } from './readings';
import { COUNTRY_NAMES } from './regions';

const CURRENCIES: Record<string, string> = currencies;

function presentPlace(row: PlaceRow, language: Language): Place {
  return {
    ...row,
    countryName: COUNTRY_NAMES[language].of(row.country) ?? row.country,
    currency: CURRENCIES[row.country] ?? 'USD',
  };
}

export async function suggestPlaces({ db }: Context, { q, country, language }: PlacesQuery): Promise<Page<Place>> {
  for (const reading of readingsOf(q)) {
    const rows = await matchPlaces(db, reading, country);
    if (rows.length > 0) return wholeList(rows.map((row) => presentPlace(row, language)));
  }
  return wholeList([]);
}
