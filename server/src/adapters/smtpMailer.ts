import { createTransport } from 'nodemailer';
import { AddressRejected, type Mailer } from '../ports/mail';

const TIMEOUT_MS = 8_000;

export function createSmtpMailer(url: string, from: string): Mailer {
  // Nodemailer ignores options beside a URL, so they go into it. A hanging server must not hang a sign-in.
  const address = new URL(url);
  for (const timeout of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!address.searchParams.has(timeout)) address.searchParams.set(timeout, String(TIMEOUT_MS));
  }
  const transport = createTransport(address.href, { from });

  return {
    async send(mail) {
      await transport.sendMail(mail).catch((error) => {
        throw error.command === 'RCPT TO' && error.responseCode >= 500 ? new AddressRejected() : error;
      });
    },
    close: () => transport.close(),
  };
}
