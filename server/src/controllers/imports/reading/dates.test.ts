import { expect, test } from 'vitest';
import { dateReader } from './dates';

const read = (text: string, ...others: string[]) => dateReader([text, ...others])(text);

test.each([
  '2041-03-05',
  '2041/03/05',
  '2041-03-05 00:00:00',
  '05.03.2041',
  '5.3.41',
  '5 Mar 2041',
  '5-Mar-41',
  '5th of March, 2041',
  '5. März 2041',
  'March 5, 2041',
  'Tuesday, March 5, 2041',
  'Di., 5. Mrz. 2041',
])('%s is the fifth of March', (text) => {
  expect(read(text)).toBe('2041-03-05');
});

test.each(['25/03/2041', '3/25/2041', '3/25/41'])('%s can be read only one way', (text) => {
  expect(read(text)).toBe('2041-03-25');
});

test.each(['2041-02-30', '25.13.2041', 'March 2041', '41-03-25', '51565', '9999-12-31', 'soon'])(
  '%s is no date',
  (text) => {
    expect(read(text)).toMatchObject({ code: 'not_a_date' });
  },
);

test('05/03/2041 alone is ambiguous', () => {
  expect(read('05/03/2041')).toMatchObject({ code: 'ambiguous_date' });
});

test.each([
  ['25/03/2041', '2041-03-05'],
  ['03/25/2041', '2041-05-03'],
])('beside %s, 05/03/2041 is %s', (other, date) => {
  expect(read('05/03/2041', other)).toBe(date);
});

test('a column that has both orders settles nothing', () => {
  expect(read('05/03/2041', '25/03/2041', '03/25/2041')).toMatchObject({ code: 'ambiguous_date' });
});
