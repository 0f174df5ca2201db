import { expect, test } from 'vitest';
import { readTimetable } from './timetable';

const HEADER = 'Title,Style,Level,Day,Start,Minutes,Room,Capacity,Price';
const WAACKING = 'Waacking Drills,Waacking,advanced,Wednesday,19:15,75,Loft,16,17.50';
const TANGO = '"Tango, café style",Tango,open,Sunday,09:45,120,Salón,30,0';
const PLAIN = [HEADER, WAACKING, TANGO].join('\n');

const CLASSES = [
  {
    title: 'Waacking Drills',
    styleId: 'waacking',
    level: 'advanced',
    weekday: 3,
    startTime: '19:15',
    durationMin: 75,
    room: 'Loft',
    capacity: 16,
    priceCents: 1750,
  },
  {
    title: 'Tango, café style',
    styleId: 'tango',
    level: 'open',
    weekday: 7,
    startTime: '09:45',
    durationMin: 120,
    room: 'Salón',
    capacity: 30,
    priceCents: 0,
  },
];

const read = (text: string, currency = 'EUR') => readTimetable(Buffer.from(text), currency);
const separatedBy = (separator: string) => PLAIN.replace(/,(?! )/g, separator);

test.each(
  Object.entries({
    commas: PLAIN,
    semicolons: separatedBy(';').replaceAll('"', ''),
    tabs: separatedBy('\t'),
    'spaces after the commas': separatedBy(', ').replace('\n"', '\n "'),
    'a byte-order mark': `\ufeff${PLAIN}`,
    'Windows line ends': PLAIN.replaceAll('\n', '\r\n'),
    'mixed line ends': `${HEADER}\r\n${WAACKING}\r${TANGO}\n`,
    'a title with a comma above semicolons': `Timetable, spring\n\n${separatedBy(';')}`,
    'empty rows': `${HEADER}\n\n${WAACKING}\n,,,,,,,,\n  \n${TANGO}\n\n`,
    'a separator after every row but the header': `${HEADER}\n${WAACKING},\n${TANGO},`,
    'a row of sums': `${PLAIN}\nTotal,,,,,195,,46,17.50`,
    'decomposed accents': PLAIN.normalize('NFD'),
    'other columns, in another order and case': [
      'PRICE (€),notes,day,START TIME,title,style,level,duration,capacity,room',
      '17.5,"Bring water,\nand a towel",wed,7:15 p.m.,Waacking Drills,WAACKING,Advanced,75 min,16.0,Loft',
      'Free,,Sun,9:45am,"Tango, café style",tango,,120,30,Salón',
    ].join('\n'),
    'German words and numbers': [
      'Kurs;Tanzstil;Niveau;Wochentag;Uhrzeit;Dauer;Saal;Plaetze;Preis',
      'Waacking Drills;Waacking;Fortgeschrittene;Mi.;19.15 Uhr;75;Loft;16;17,50 €',
      'Tango, café style;Tango;Offen;Sonntag;9:45:00;120;Salón;30;kostenlos',
    ].join('\r\n'),
  }),
)('a timetable with %s gives the clean result', (_, text) => {
  expect(read(text)).toMatchObject({ rows: CLASSES, problems: [] });
});

test.each([
  ['17.50', '1.750', 'ambiguous_price'],
  ['17.50', '$17.50', 'other_currency'],
  ['17.50', '-5', 'not_a_price'],
  ['17.50', '99999999999999999999', 'not_a_price'],
  ['17.50', '', 'empty'],
  ['17.50', '17,50', 'too_many_cells'],
  [',16,', ',501,', 'too_big'],
  [',16,', ',16.5,', 'not_a_number'],
  ['Wednesday', 'Mon/Wed', 'unknown_day'],
  ['advanced', 'expert', 'unknown_level'],
  ['Drills', 'x'.repeat(100), 'too_long'],
  ['Drills', '\u001b[32m', 'control_characters'],
  ['Loft', '"Loft', 'broken_quote'],
])('%s written as "%s" is the problem %s', (right, wrong, code) => {
  expect(read(`${HEADER}\n${WAACKING.replace(right, wrong)}`)).toMatchObject({
    rows: [],
    problems: [{ line: 2, code }],
  });
});

test('a room that is spelled in two ways gets one name', () => {
  const { rows } = read(PLAIN.replace('Loft', 'salón'));

  expect(rows.map(({ room }) => room)).toEqual(['Salón', 'Salón']);
});

test('a price in yen has no minor units', () => {
  expect(read(PLAIN.replace('17.50', '"¥1,500"'), 'JPY').rows[0]?.priceCents).toBe(1500);
});

test('titles and empty rows count as lines', () => {
  const { rows } = read(`Spring\n\n${HEADER}\n${WAACKING}\n\n${TANGO}`);

  expect(rows.map(({ line }) => line)).toEqual([4, 6]);
});

test('two columns of one name are a problem', () => {
  expect(read(`${HEADER},price\n${WAACKING},12`).problems).toMatchObject([{ line: 1, code: 'column_twice' }]);
});

test('the same day, time and room twice is a problem', () => {
  const { problems } = read(`${PLAIN}\n${WAACKING.replace('Loft', 'LOFT')}`);

  expect(problems).toEqual([{ line: 4, code: 'class_twice', values: { otherLine: 2 } }]);
});

test.each([
  ['Windows-1252', Buffer.from(PLAIN, 'latin1'), 'save as csv utf8'],
  ['UTF-16', Buffer.from(`${HEADER}\n${WAACKING}`, 'utf16le'), 'save as csv utf8'],
  ['a workbook', Buffer.from('504b0304140006000800', 'hex'), 'save as csv utf8'],
  ['an empty file', Buffer.from(''), 'no header row'],
  ['rows without a header', Buffer.from(WAACKING), 'no header row'],
  ['a header without rows', Buffer.from(HEADER), 'no rows'],
])('%s is refused', (_, file, refusal) => {
  expect(() => readTimetable(file, 'EUR')).toThrow(refusal);
});
