import { expect, test } from 'vitest';
import {
  addTap,
  countAt,
  eightAt,
  eightsIn,
  everyOne,
  loopOfEights,
  nextOne,
  previousOne,
  shiftByEight,
  tempoOf,
} from './counts';

// A count lasts half a second, so the eight-counts begin at 1, 5, 9 and 13 s.
const COUNTS = { bpm: 120, firstOneSec: 1 };

test('the count runs from 1 to 8 and begins again', () => {
  expect([1, 1.5, 4.9, 5].map((second) => countAt(COUNTS, second))).toEqual([1, 2, 8, 1]);
});

test('the lead-in has no count', () => {
  expect(countAt(COUNTS, 0.9)).toBeNull();
});

test('eight-counts are numbered from the first 1', () => {
  expect([0, 1, 4.9, 9].map((second) => eightAt(COUNTS, second))).toEqual([0, 1, 1, 3]);
});

test('a seek that lands a millisecond early still shows the 1', () => {
  expect(countAt(COUNTS, 4.999)).toBe(1);
});

test('each 1 in the video is found, for the timeline', () => {
  expect(everyOne(COUNTS, 16)).toEqual([1, 5, 9, 13]);
});

test('a step forward goes to the next 1', () => {
  expect([0, 1, 6.2].map((second) => nextOne(COUNTS, second))).toEqual([1, 5, 9]);
});

test('a step back goes to the 1 of this eight-count', () => {
  expect(previousOne(COUNTS, 11)).toBe(9);
});

test('a step back just after a 1 goes to the 1 before', () => {
  expect(previousOne(COUNTS, 9.4)).toBe(5);
});

test('a step back from the first 1 goes to the start', () => {
  expect(previousOne(COUNTS, 1)).toBe(0);
});

test('a loop of two eight-counts begins with the one that is playing', () => {
  expect(loopOfEights(COUNTS, 6.2, 2, 60)).toEqual({ startSec: 5, endSec: 13 });
});

test('a loop that is set in the lead-in begins at the first 1', () => {
  expect(loopOfEights(COUNTS, 0, 1, 60)).toEqual({ startSec: 1, endSec: 5 });
});

test('a loop of eight-counts ends with the video', () => {
  expect(loopOfEights(COUNTS, 10, 4, 16)).toEqual({ startSec: 9, endSec: 16 });
});

test('a loop counts as whole eight-counts only from a 1', () => {
  expect(eightsIn(COUNTS, { startSec: 5, endSec: 13 })).toBe(2);
  expect(eightsIn(COUNTS, { startSec: 6, endSec: 14 })).toBeNull();
});

test('a loop moves on by one eight-count and keeps its length', () => {
  expect(shiftByEight(COUNTS, { startSec: 1, endSec: 9 }, 1, 60)).toEqual({ startSec: 5, endSec: 13 });
});

test('a loop on the last eight-count moves no further', () => {
  expect(shiftByEight(COUNTS, { startSec: 13, endSec: 16 }, 1, 16)).toEqual({ startSec: 13, endSec: 16 });
});

test('a loop that the end of the video cut short is whole again one step back', () => {
  expect(shiftByEight(COUNTS, { startSec: 13, endSec: 16 }, -1, 16)).toEqual({ startSec: 9, endSec: 13 });
});

test('three taps give no tempo yet', () => {
  expect(tempoOf([0, 0.5, 1])).toBeNull();
});

test('uneven taps give the tempo that they aim at', () => {
  expect(tempoOf([2.02, 2.57, 3.22, 3.78, 4.43, 4.98, 5.62, 6.19])).toBe(100);
});

test('frantic taps stop at the fastest tempo', () => {
  expect(tempoOf([0, 0.1, 0.2, 0.3])).toBe(240);
});

test('a tap on the next beat joins the run', () => {
  expect(addTap([4, 4.5], 5)).toEqual([4, 4.5, 5]);
});

test.each([
  ['a rest', 9],
  ['the video began again', 0.2],
])('a tap after %s begins a new run', (_, second) => {
  expect(addTap([4, 4.5], second)).toEqual([second]);
});
