import type { Level } from '@eightcount/contract/schemas/sessions';
import { STYLE_IDS, STYLES, type StyleId } from '@eightcount/contract/schemas/styles';

/** Leaves what two spellings of a name share: `Gültig bis:` and `GUELTIG_BIS` are both `gueltigbis`. */
export function fold(name: string): string {
  return name
    .toLowerCase()
    .normalize('NFKD')
    .replace(/([aou])\u0308/g, '$1e')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Gives a function that finds a value by any of its comma-separated names. */
function dictionary<Value>(entries: [Value, string][]): (name: string) => Value | undefined {
  const byName = new Map(entries.flatMap(([value, names]) => names.split(',').map((name) => [fold(name), value])));
  return (name) => byName.get(fold(name));
}

const countedFromOne = (list: string[]): [number, string][] => list.map((names, index) => [index + 1, names]);

export const weekdayNamed = dictionary(
  countedFromOne([
    'Monday, Mondays, Mon, Montag, montags, Mo',
    'Tuesday, Tuesdays, Tue, Tues, Tu, Dienstag, dienstags, Di',
    'Wednesday, Wednesdays, Wed, Weds, We, Mittwoch, mittwochs, Mi',
    'Thursday, Thursdays, Thu, Thur, Thurs, Th, Donnerstag, donnerstags, Do',
    'Friday, Fridays, Fri, Freitag, freitags, Fr',
    'Saturday, Saturdays, Sat, Samstag, samstags, Sonnabend, Sa',
    'Sunday, Sundays, Sun, Su, Sonntag, sonntags, So',
  ]),
);

export const monthNamed = dictionary(
  countedFromOne([
    'January, Januar, Jänner, Jan, Jän',
    'February, Februar, Feb',
    'March, März, Mar, Mär, Mrz',
    'April, Apr',
    'May, Mai',
    'June, Juni, Jun',
    'July, Juli, Jul',
    'August, Aug',
    'September, Sept, Sep',
    'October, Oktober, Oct, Okt',
    'November, Nov',
    'December, Dezember, Dec, Dez',
  ]),
);

export const levelNamed = dictionary<Level>([
  ['beginner', 'beginner, beginners, Anfänger, Anfänger:innen, Einsteiger, Einstieg, Grundstufe'],
  ['intermediate', 'intermediate, Mittelstufe, mittel'],
  ['advanced', 'advanced, fortgeschritten, Fortgeschrittene'],
  ['open', 'open, open level, all, all levels, offen, offenes Level, alle, alle Level, alle Levels, alle Stufen'],
]);

export const styleNamed = dictionary<StyleId>([
  ...STYLE_IDS.map((id): [StyleId, string] => [id, `${id}, ${STYLES[id].en}, ${STYLES[id].de}`]),
  ['afro', 'Afrobeats, Afro Dance'],
  ['breaking', 'Breakdance'],
  ['contemporary', 'Zeitgenössischer Tanz'],
  ['jazz', 'Jazz Dance'],
  ['modern', 'Modern Dance'],
  ['tap', 'Tap Dance'],
  ['voguing', 'Vogue'],
]);

export const meaningOf = dictionary([
  ['free', 'free, kostenlos, gratis, frei'],
  ['unlimited', 'unlimited, unbegrenzt, unlimitiert, Flatrate, Flat'],
  ['total', 'total, totals, sum, Summe, gesamt'],
] as const);
