import { TZDate } from '@date-fns/tz';
import { formatMoney } from '@eightcount/contract/rules/money';
import { format } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { translator } from '../../locales';
import type { NotificationDetails } from '../../queries/notifications/details';

const LOCALES = { en: enGB, de };

/** Picks among the wordings of one kind. A kind that has none of this name uses its usual one. */
function variantOf({ kind, payload, studioName, teacherName }: NotificationDetails): string | undefined {
  if (kind === 'session_changed' && teacherName) return 'taught';
  if (kind === 'pass_granted' && payload.subscriptionId) return 'held';
  return payload.content ?? (studioName === null ? 'noStudio' : undefined);
}

/** The one wording of a notification, for the list, push and mail. Times are the studio's. */
export function wordNotification(details: NotificationDetails): { title: string; body: string } {
  const { kind, payload, language, timezone } = details;
  const t = translator(language, 'notifications');
  const locale = LOCALES[language];
  const currency = payload.currency ?? details.currency;
  const show = (at: Date | string | null | undefined, pattern: string): string | undefined =>
    at ? format(new TZDate(new Date(at), timezone), t(`patterns.${pattern}`), { locale }) : undefined;

  const values = {
    session: details.sessionTitle,
    studio: details.studioName,
    teacher: details.teacherName,
    pass: details.passName,
    author: details.authorName || t('someone'),
    start: show(details.startsAt, 'dayAndTime'),
    untilTime: show(payload.expiresAt, 'time'),
    untilDay: show(payload.expiresAt, 'day'),
    amount: payload.amountCents && currency ? formatMoney(payload.amountCents, currency, locale.code) : undefined,
    count: payload.credits,
    context: variantOf(details),
  };

  const sentenceKeys = [
    `${kind}.body`,
    kind === 'waitlist_promoted' && details.payMethod === 'credit' && 'passUsed',
    payload.returned === 'credit' && 'creditReturned',
    values.amount ? 'amountRefunded' : payload.returned === 'refund' && 'paymentRefunded',
    payload.reason && `reasons.${payload.reason}`,
  ];
  const sentences = sentenceKeys.flatMap((key) => (key ? [t(key, values)] : [])).join(' ');

  return {
    title: t(`${kind}.title`, values),
    body: payload.note ? `${sentences}\n${t('quote', { note: payload.note })}` : sentences,
  };
}
