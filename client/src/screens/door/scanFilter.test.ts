import { expect, test } from 'vitest';
import { createScanFilter } from './scanFilter';

test('a ticket that stays in view for ten seconds is one scan', () => {
  const isNewScan = createScanFilter();
  const reportTimes = Array.from({ length: 21 }, (_, index) => index * 500);

  expect(reportTimes.filter((time) => isNewScan('ana', time))).toEqual([0]);
});

test('a ticket that is shown again after three seconds out of view is a new scan', () => {
  const isNewScan = createScanFilter();
  isNewScan('ana', 0);

  expect(isNewScan('ana', 3000)).toBe(true);
});

test('the next ticket waits until the last result could be read', () => {
  const isNewScan = createScanFilter();
  isNewScan('ana', 0);

  expect([500, 1000, 1500].map((time) => isNewScan('ben', time))).toEqual([false, false, true]);
});
