import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney, parseMoney } from './money';

test.each([
  ['15', 'EUR', 1500],
  ['15,00', 'EUR', 1500],
  ['18.5', 'EUR', 1850],
  ['15,- €', 'EUR', 1500],
  ['eur 1.234,50', 'EUR', 123450],
  ['$1,234.50', 'USD', 123450],
  ['¥1,500', 'JPY', 1500],
])('%s in %s is %i minor units', (typed, currency, cents) => {
  expect(parseMoney(typed, currency)).toBe(cents);
});

test('1.500 euros is ambiguous', () => {
  expect(parseMoney('1.500', 'EUR')).toBe('ambiguous');
});

test.each(['', 'ten', '-5', '1.2.3', '1.234.50', '0.005'])('"%s" is no amount of euros', (typed) => {
  expect(parseMoney(typed, 'EUR')).toBe('invalid');
});

test('every amount that the app shows can be typed back in', () => {
  const amounts = fc.tuple(fc.nat(100_000_000), fc.constantFrom('EUR', 'JPY', 'USD'), fc.constantFrom('en', 'de'));

  fc.assert(
    fc.property(amounts, ([cents, currency, locale]) => {
      expect(parseMoney(formatMoney(cents, currency, locale), currency)).toBe(cents);
    }),
    { seed: 8 },
  );
});
