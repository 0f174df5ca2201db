import { expect, test } from 'vitest';
import { ladderSpeed, passAtSpeed } from './ladder';

const LADDER = { firstSpeed: 0.5, passesPerSpeed: 2 } as const;

test('the speed goes up one step every two passes', () => {
  expect([0, 1, 2, 3, 4].map((passes) => ladderSpeed(LADDER, passes))).toEqual([0.5, 0.5, 0.75, 0.75, 1]);
});

test('the ladder stays at full speed', () => {
  expect(ladderSpeed(LADDER, 100)).toBe(1);
});

test('passes are numbered afresh at each speed', () => {
  expect([0, 1, 2, 3].map((passes) => passAtSpeed(LADDER, passes))).toEqual([1, 2, 1, 2]);
});
