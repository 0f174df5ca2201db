import { expect, test } from 'vitest';
import { readClients } from './clients';

const HEADER = 'Name,Email,Credits,Valid until';
const read = (...lines: string[]) => readClients(Buffer.from(lines.join('\n')));

test.each([
  [HEADER, 'Inès Roy, Ines@Example.com ,7,2041-06-30'],
  ['Last name,First name,E-mail address,Phone,Credits left,Expires', 'Roy,Inès,ines@example.com,030 1,7,30 June 2041'],
  ['Name;Vorname;E-Mail;Guthaben;Gültig bis', 'Roy;Inès;ines@example.com;7,00;30.06.2041'],
  ['Name,First name,Email,Credits,Valid until', 'Inès Roy,Inès,ines@example.com,7,2041-06-30'],
])('the columns %s give the clean result', (header, line) => {
  expect(read(header, line)).toEqual({
    rows: [{ line: 2, name: 'Inès Roy', email: 'ines@example.com', credits: 7, validUntil: '2041-06-30' }],
    problems: [],
  });
});

test.each(['unlimited', 'Unbegrenzt', '∞'])('%s credits have no limit', (credits) => {
  expect(read(HEADER, `Inès,ines@example.com,${credits},2041-06-30`).rows).toMatchObject([{ credits: null }]);
});

test.each([
  ['Inès,ines@example.com,,2041-06-30', 'empty'],
  ['Inès,ines@example.com,7,', 'empty'],
  ['Inès,ines@example.com,-,2041-06-30', 'not_credits'],
  ['Inès,ines@example.com,1.000,2041-06-30', 'not_credits'],
  ['Inès,ines@example.com,-1,2041-06-30', 'too_small'],
  ['Inès,ines@example,7,2041-06-30', 'not_an_email'],
])('%s has the problem %s', (line, code) => {
  expect(read(HEADER, line)).toMatchObject({ rows: [], problems: [{ line: 2, code }] });
});

test('every bad cell of a line is named', () => {
  const { problems } = read(HEADER, ',nobody,many,');

  expect(problems.map(({ values }) => values?.column)).toEqual(['Name', 'Email', 'Credits', 'Valid until']);
});

test('one address on two lines is a problem', () => {
  const { problems } = read(HEADER, 'Inès,ines@example.com,7,2041-06-30', 'Ines,INES@example.com,2,2041-06-30');

  expect(problems).toEqual([{ line: 3, code: 'client_twice', values: { otherLine: 2 } }]);
});
