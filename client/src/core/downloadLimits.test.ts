import { MEGABYTE } from '@eightcount/contract/rules/videos';
import { expect, test } from 'vitest';
import { fittingUnderCap } from './downloadLimits';

const ofMegabytes = (...sizes: number[]) => sizes.map((size) => ({ sizeBytes: size * MEGABYTE }));

test('downloads may fill exactly 500 MB', () => {
  expect(fittingUnderCap(ofMegabytes(300, 200, 1))).toEqual(ofMegabytes(300, 200));
});

test('a video that does not fit leaves its room to a smaller one', () => {
  expect(fittingUnderCap(ofMegabytes(400, 130, 60))).toEqual(ofMegabytes(400, 60));
});
