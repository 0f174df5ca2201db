import { expect, test } from 'vitest';
import { NO_FILTERS, toQuery, withoutPastDate } from './sessionFilters';

const TUESDAY = '2027-03-23';

test.each([
  ['today', '2027-03-23', '2027-03-23'],
  ['tomorrow', '2027-03-24', '2027-03-24'],
  ['weekend', '2027-03-27', '2027-03-28'],
  ['week', '2027-03-23', '2027-03-29'],
] as const)('on a Tuesday, "%s" runs from %s to %s', (days, from, to) => {
  expect(toQuery({ ...NO_FILTERS, days }, TUESDAY)).toEqual({ from, to });
});

test('on a Sunday, the weekend is still this one', () => {
  expect(toQuery({ ...NO_FILTERS, days: 'weekend' }, '2027-03-28')).toMatchObject({ to: '2027-03-28' });
});

test('"free" asks for a price of 0', () => {
  expect(toQuery({ ...NO_FILTERS, maxPriceCents: 0 }, TUESDAY)).toEqual({ maxPriceCents: 0 });
});

test('a remembered date is dropped once it has passed', () => {
  const filters = { ...NO_FILTERS, days: { date: TUESDAY } };

  expect(withoutPastDate(filters, TUESDAY)).toEqual(filters);
  expect(withoutPastDate(filters, '2027-03-24')).toEqual(NO_FILTERS);
});
