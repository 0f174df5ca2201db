export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** The mail server will never take mail for this address. */
export class AddressRejected extends Error {}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  close(): void;
}
