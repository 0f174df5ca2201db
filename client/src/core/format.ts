import { addLocalDays } from '@eightcount/contract/rules/localDates';
import { formatMoney, toDecimal } from '@eightcount/contract/rules/money';
import { STYLES, type StyleId } from '@eightcount/contract/schemas/styles';
import type { Language } from '@eightcount/contract/schemas/users';
import { getLocales } from 'expo-localization';
import i18n from 'i18next';
import { useTranslation } from 'react-i18next';
import { dateOf, localStartOf, today, wallClock, type PlacedTime } from './wallClock';

/** Dates and times come in as wall-clock text: `2027-03-23T19:00`, or the part of it that is shown. */
export interface Format {
  locale: string;
  /** Tue 23 Mar */
  day(local: string): string;
  /** Today, Tomorrow, Yesterday or Tuesday 23 March, by the clock at that offset or else by the phone's. */
  dayHeading(local: string, utcOffsetMin?: number): string;
  /** 23 Mar 2027 */
  date(local: string): string;
  /** 07:00, or 7:00 AM */
  time(local: string): string;
  /** Tue 23 Mar, 19:00 */
  dayAndTime(local: string): string;
  /** Any other form of a date. */
  dateAs(local: string, options: Intl.DateTimeFormatOptions): string;
  /** "Wed 24 Mar, 02:00 your time", or null if the phone's clock agrees with the studio's. */
  ownTime(time: PlacedTime): string | null;
  money(cents: number, currency: string): string;
  /** Like `money`, but 0 is "Free". */
  price(cents: number, currency: string): string;
  /** An amount as it stands in an input: 15.00 or 15,00. */
  typedAmount(cents: number, currency: string): string;
  style(id: StyleId): string;
}

function createFormat(language: Language): Format {
  const t = i18n.getFixedT(language);
  const locale = [language, getLocales()[0].regionCode].filter(Boolean).join('-');
  const formatters = new Map<string, Intl.DateTimeFormat>();

  // Wall-clock text is read and shown as UTC, the one zone that Hermes is sure to know.
  function show(utc: string, options: Intl.DateTimeFormatOptions): string {
    const key = JSON.stringify(options);
    const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    formatters.set(key, formatter);
    return formatter.format(new Date(utc));
  }

  const hour = show('2000-01-01T13:00:00Z', { hour: 'numeric' }).includes('13') ? '2-digit' : 'numeric';

  const format: Format = {
    locale,
    dateAs: (local, options) => show(`${dateOf(local)}T00:00:00Z`, options),
    day: (local) => format.dateAs(local, { weekday: 'short', day: 'numeric', month: 'short' }),
    dayHeading(local, utcOffsetMin) {
      const [day, now] = [dateOf(local), today(utcOffsetMin)];
      if (day === now) return t('today');
      if (day === addLocalDays(now, 1)) return t('tomorrow');
      if (day === addLocalDays(now, -1)) return t('yesterday');
      const year = day.slice(0, 4) === now.slice(0, 4) ? undefined : 'numeric';
      return format.dateAs(day, { weekday: 'long', day: 'numeric', month: 'long', year });
    },
    date: (local) => format.dateAs(local, { day: 'numeric', month: 'short', year: 'numeric' }),
    time: (local) => show(`2000-01-01T${local.slice(-5)}:00Z`, { hour, minute: '2-digit' }),
    dayAndTime: (local) => `${format.day(local)}, ${format.time(local)}`,
    ownTime(time) {
      const own = wallClock(time.startsAt);
      return own === localStartOf(time) ? null : t('yourTime', { time: format.dayAndTime(own) });
    },
    money: (cents, currency) => formatMoney(cents, currency, locale),
    price: (cents, currency) => (cents === 0 ? t('free') : format.money(cents, currency)),
    typedAmount: (cents, currency) => toDecimal(cents, currency).replace('.', t('decimalMark')),
    style: (id) => STYLES[id][language],
  };
  return format;
}

const formats: Partial<Record<Language, Format>> = {};

export function formatFor(language: Language): Format {
  return (formats[language] ??= createFormat(language));
}

export function useFormat(): Format {
  return formatFor(useTranslation().i18n.language as Language);
}
