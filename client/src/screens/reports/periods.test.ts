import { expect, test } from 'vitest';
import { PERIODS } from './periods';

test.each([
  ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-01-31', '2026-12-01', '2026-12-31'],
  ['twelveWeeks', '2027-03-28', '2027-01-04', '2027-03-28'],
  ['twelveMonths', '2027-03-31', '2026-04-01', '2027-03-31'],
] as const)('%s on %s runs from %s to %s', (name, today, from, to) => {
  expect(PERIODS[name](today)).toEqual({ from, to });
});
