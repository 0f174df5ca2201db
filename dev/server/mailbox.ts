import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { ReceivedMail } from '../routes';

export interface Mailbox {
  url: string;
  mails: ReceivedMail[];
  state: 'up' | 'down' | 'hanging';
  onMail?: (mail: ReceivedMail) => void;
  mailsTo(address: string): ReceivedMail[];
  close(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it receives. */
export async function startMailbox(): Promise<Mailbox> {
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onMailFrom(_address, _session, done) {
      if (mailbox.state !== 'hanging') done(mailbox.state === 'down' ? new Error('The mailbox is down') : null);
    },
    onData(stream, session, done) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const mail = { to: session.envelope.rcptTo[0]?.address ?? '', subject, text, html: html || '' };
        mailbox.mails.push(mail);
        mailbox.onMail?.(mail);
        done();
      }, done);
    },
  });
  // A sender that is killed resets its connection, which is no fault of the mailbox.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const mailbox: Mailbox = {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mails: [],
    state: 'up',
    mailsTo: (address) => mailbox.mails.filter(({ to }) => to === address),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
  return mailbox;
}
