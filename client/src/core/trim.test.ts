import { expect, test } from 'vitest';
import { firstTrim, moveEdge } from './trim';

const part = (startSec: number, endSec: number) => ({ startSec, endSec });

test('a long video starts out trimmed to its first 180 seconds', () => {
  expect(firstTrim(300)).toEqual(part(0, 180));
});

test('the edges stay a second apart', () => {
  expect(moveEdge(part(10, 20), 'startSec', 25, 60)).toEqual(part(19, 20));
  expect(moveEdge(part(10, 20), 'endSec', 5, 60)).toEqual(part(10, 11));
});

test('the edges stay within the video', () => {
  expect(moveEdge(part(10, 20), 'startSec', -5, 60)).toEqual(part(0, 20));
  expect(moveEdge(part(10, 20), 'endSec', 70, 60)).toEqual(part(10, 60));
});

test('past 180 seconds, one edge pulls the other along', () => {
  expect(moveEdge(part(0, 180), 'endSec', 250, 300)).toEqual(part(70, 250));
  expect(moveEdge(part(70, 250), 'startSec', 20, 300)).toEqual(part(20, 200));
});
