import { parseMoney, toDecimal } from '@eightcount/contract/rules/money';
import { cents } from '@eightcount/contract/schemas/common';
import { Unreadable } from './problems';
import { meaningOf } from './words';

export function readText(text: string): string | Unreadable {
  return /\p{Cc}/u.test(text) ? new Unreadable('control_characters') : text;
}

/** Takes `20`, and the `20.0` or `20,00` that a spreadsheet may make of it. */
export function readWholeNumber(text: string): number | Unreadable {
  const digits = /^(-?\d{1,15})(?:[.,]00?)?$/.exec(text.normalize('NFKC'))?.[1];
  return digits === undefined ? new Unreadable('not_a_number') : Number(digits);
}

export function readMinutes(text: string): number | Unreadable {
  return readWholeNumber(text.replace(/ ?(min(s|utes|uten|\.)?|')$/i, ''));
}

/** Null means unlimited. */
export function readCredits(text: string): number | null | Unreadable {
  if (text === '∞' || meaningOf(text) === 'unlimited') return null;
  const credits = readWholeNumber(text);
  return credits instanceof Unreadable ? new Unreadable('not_credits') : credits;
}

export function priceReader(currency: string): (text: string) => number | Unreadable {
  const sample = new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay: 'narrowSymbol' }).format(
    0,
  );

  return (typed) => {
    const text = typed.normalize('NFKC');
    if (meaningOf(text) === 'free') return 0;

    const symbol = /\p{Sc}/u.exec(text)?.[0] ?? '';
    if (!sample.includes(symbol)) return new Unreadable('other_currency', { currency });

    const amount = parseMoney(text.replace(symbol, ''), currency);
    return (
      cents.safeParse(amount).data ??
      new Unreadable(amount === 'ambiguous' ? 'ambiguous_price' : 'not_a_price', { example: toDecimal(1500, currency) })
    );
  };
}
