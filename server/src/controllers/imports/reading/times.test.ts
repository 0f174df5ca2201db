import { expect, test } from 'vitest';
import { timeReader } from './times';

const read = (text: string, ...others: string[]) => timeReader([text, ...others])(text);

test.each([
  ['6 PM', '18:00'],
  ['6:00:00 PM', '18:00'],
  ['12 AM', '00:00'],
  ['12:30pm', '12:30'],
  ['18:00', '18:00'],
  ['18h30', '18:30'],
  ['7 Uhr', '07:00'],
  ['07:30', '07:30'],
  ['9:30', '09:30'],
])('%s is %s', (text, time) => {
  expect(read(text)).toBe(time);
});

test.each(['24:00', '18:60', '13 PM', '0.75', '18:00-19:00', 'evening'])('%s is no time', (text) => {
  expect(read(text)).toMatchObject({ code: 'not_a_time' });
});

test('a bare 7:30 could be the evening', () => {
  expect(read('7:30')).toMatchObject({ code: 'ambiguous_time', values: { morning: '07:30', evening: '19:30' } });
});

test('beside an 18:00, a bare 7:30 is the morning', () => {
  expect(read('7:30', '18:00')).toBe('07:30');
});

test('beside a 6 PM, a bare 9:30 may have lost its PM', () => {
  expect(read('9:30', '6 PM')).toMatchObject({ code: 'ambiguous_time' });
});
