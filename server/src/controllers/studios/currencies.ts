import type { Page } from '@eightcount/contract/schemas/common';
import type { NamedCurrency } from '@eightcount/contract/schemas/studios';
import type { Language } from '@eightcount/contract/schemas/users';
import countryToCurrency from 'country-to-currency';
import { wholeList } from '../../core/paging';
import { Refusal } from '../../core/refusal';

const CURRENCIES = new Set<string>(Object.values(countryToCurrency));

export function requireKnownCurrency(code: string): void {
  if (!CURRENCIES.has(code)) throw new Refusal('unknown_currency');
}

export function listCurrencies(language: Language): Page<NamedCurrency> {
  const names = new Intl.DisplayNames(language, { type: 'currency' });
  const currencies = [...CURRENCIES].map((code) => ({ code, name: names.of(code) ?? code }));
  return wholeList(currencies.sort((a, b) => a.name.localeCompare(b.name, language)));
}
