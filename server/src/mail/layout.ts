import type { Language } from '@eightcount/contract/schemas/users';
import escapeHtml from 'escape-html';
import type { Mail } from '../ports/mail';

interface Letter {
  to: string;
  language: Language;
  subject: string;
  /** Shown large, above the paragraphs. */
  highlight?: string;
  paragraphs: string[];
}

/** The one layout of our mail, as text and as HTML. */
export function composeMail({ to, language, subject, highlight, paragraphs }: Letter): Mail {
  const large =
    highlight && `<p style="font-size:36px;font-weight:700;letter-spacing:8px">${escapeHtml(highlight)}</p>`;
  const body = paragraphs.map((each) => `<p style="line-height:1.5;white-space:pre-line">${escapeHtml(each)}</p>`);

  const html = `<!doctype html>
<html lang="${language}">
  <body style="margin:0;padding:24px;background:#E8EBF7;color:#000;font:16px system-ui,sans-serif">
    <div style="max-width:480px;margin:auto;padding:24px;border-radius:12px;background:#FFF">
      <p style="margin:0;color:#D11919;font-weight:800">Eightcount</p>
      <h1 style="font-size:22px">${escapeHtml(subject)}</h1>
      ${large ?? ''}${body.join('')}
    </div>
  </body>
</html>`;

  return { to, subject, html, text: [subject, highlight, ...paragraphs].filter(Boolean).join('\n\n') };
}
