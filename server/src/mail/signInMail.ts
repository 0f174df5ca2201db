import { CODE_LIFETIME_MIN, type CodeRequest } from '@eightcount/contract/schemas/auth';
import { translator } from '../locales';
import type { Mail } from '../ports/mail';
import { composeMail } from './layout';

export function signInMail({ email, language }: CodeRequest, code: string): Mail {
  const t = translator(language, 'auth');
  return composeMail({
    to: email,
    language,
    subject: t('subject'),
    highlight: code,
    paragraphs: [t('enter', { minutes: CODE_LIFETIME_MIN }), t('ignore')],
  });
}
