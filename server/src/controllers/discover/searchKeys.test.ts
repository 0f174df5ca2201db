import { expect, test } from 'vitest';
import { keysOfName, keysOfTyped } from './searchKeys';

function finds(typed: string, name: string, withTypos: boolean) {
  return keysOfTyped(typed, { withTypos }).every((keys) => keys.some((key) => keysOfName(name).includes(key)));
}

test.each([
  ['ZOE', 'Zoë Müller'],
  ['mueller', 'Zoë Müller'],
  ['mül zo', 'Zoë Müller'],
  ['weiss', 'Jan Weiß'],
  ['soren', 'Søren Holm'],
  ['obrien', 'Pat O’Brien'],
  ["o'brien", 'Pat O’Brien'],
  ['kpop', 'K-Pop Covers'],
  ['tanz', 'Kindertanz'],
  ['бале', 'Балет'],
])('"%s" finds %s as it was typed', (typed, name) => {
  expect(finds(typed, name, false)).toBe(true);
});

test.each([
  ['huose', 'House'],
  ['balet', 'Ballet'],
  ['sallsa', 'Salsa'],
  ['bachada', 'Bachata'],
  ['contemperery', 'Contemporary'],
])('"%s" finds %s only as a typo', (typed, name) => {
  expect([finds(typed, name, false), finds(typed, name, true)]).toEqual([false, true]);
});

test.each([
  ['salsa', 'Samba'],
  ['tap', 'Top'],
  ['studio 1234', 'Studio 1235'],
  ['house jazz', 'House Foundations'],
])('"%s" never finds %s', (typed, name) => {
  expect(finds(typed, name, true)).toBe(false);
});
