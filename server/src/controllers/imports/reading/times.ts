import { Unreadable } from './problems';

const TIME = /^(\d{1,2})(?:[:.h]([0-5]\d)(?::00)?)? ?(?:([ap])\.? ?m\.?|(uhr|h))?$/i;

// On a timetable, a bare 7:30 is as likely to be the evening as the morning. A bare 9:30 isn't.
const LAST_DOUBTFUL_HOUR = 8;

interface WrittenTime {
  hour: number;
  minutes: string;
  half?: string;
  isOf24Hours: boolean;
}

function split(text: string): WrittenTime | null {
  const [, hours, minutes = '00', half, suffix] = TIME.exec(text.normalize('NFKC')) ?? [];
  const hour = Number(hours);
  if (hours === undefined || hour > 23 || (half && (hour < 1 || hour > 12))) return null;

  const isOf24Hours = !half && (hour > 12 || hours.startsWith('0') || suffix !== undefined);
  return { hour, minutes, half: half?.toLowerCase(), isOf24Hours };
}

/** Reads times such as `6 PM`, `18:00:00` or `18.30 Uhr` as `18:00`. The whole column says which clock is meant. */
export function timeReader(column: string[]): (text: string) => string | Unreadable {
  const all = column.map(split);
  const has12Hours = all.some((time) => time?.half);
  const hasOnly24Hours = !has12Hours && all.some((time) => time?.isOf24Hours);
  const lastDoubtfulHour = has12Hours ? 11 : LAST_DOUBTFUL_HOUR;

  return (text) => {
    const time = split(text);
    if (!time) return new Unreadable('not_a_time');

    const { hour, minutes, half, isOf24Hours } = time;
    const at = (hourOfDay: number): string => `${String(hourOfDay).padStart(2, '0')}:${minutes}`;
    if (half) return at((hour % 12) + (half === 'p' ? 12 : 0));
    if (isOf24Hours || hasOnly24Hours || hour > lastDoubtfulHour) return at(hour);
    return new Unreadable('ambiguous_time', { morning: at(hour), evening: at(hour + 12) });
  };
}
