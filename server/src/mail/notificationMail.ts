import type { Notification } from '@eightcount/contract/schemas/notifications';
import type { Language } from '@eightcount/contract/schemas/users';
import { translator } from '../locales';
import type { Mail } from '../ports/mail';
import { composeMail } from './layout';

export function notificationMail(to: string, language: Language, { title, body }: Notification): Mail {
  const t = translator(language, 'notifications');
  return composeMail({ to, language, subject: title, paragraphs: [body, t('mailFooter')] });
}
