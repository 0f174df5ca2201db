import { expect, test } from 'vitest';
import { addLocalMonths, daysOfMonth } from './months';

test('months go on into the next year', () => {
  expect(addLocalMonths('2027-12', 1)).toBe('2028-01');
});

test('February ends on the 29th in a leap year', () => {
  expect(daysOfMonth('2028-02').at(-1)).toBe('2028-02-29');
});
