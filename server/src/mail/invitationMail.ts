import type { Language } from '@eightcount/contract/schemas/users';
import { translator } from '../locales';
import type { Mail } from '../ports/mail';
import { composeMail } from './layout';

export function invitationMail(to: string, language: Language, studio: string): Mail {
  const t = translator(language, 'studios');
  return composeMail({
    to,
    language,
    subject: t('invitation.subject', { studio }),
    paragraphs: [t('invitation.accept'), t('invitation.ignore')],
  });
}
