import { TOPIC_OF_KIND } from '@eightcount/contract/rules/notifications';
import type { Notification } from '@eightcount/contract/schemas/notifications';
import type { Language } from '@eightcount/contract/schemas/users';
import { translator } from '../locales';
import type { Mail } from '../ports/mail';
import { composeMail } from './layout';

export function notificationMail(to: string, language: Language, { kind, title, body }: Notification): Mail {
  const t = translator(language, 'notifications');
  const canBeMuted = TOPIC_OF_KIND[kind] !== null;
  return composeMail({ to, language, subject: title, paragraphs: canBeMuted ? [body, t('mailFooter')] : [body] });
}
