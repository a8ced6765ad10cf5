import { createTransport } from 'nodemailer';
import type { Config } from '../config';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
  headers?: Record<string, string>;
}

/** Resolves once the mail server has taken the mail. */
export type Mailer = (mail: Mail) => Promise<unknown>;

/** The mail server is up, and will not deliver to that address. */
export function isRecipientRefusal(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && responseCode >= 500;
}

// Under the app's 8 s, so that it can say the mail failed rather than that the server is away.
const MAIL_TIMEOUT_MS = 6000;

export function createMailer({ url, from }: NonNullable<Config['mail']>): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: MAIL_TIMEOUT_MS,
    connectionTimeout: MAIL_TIMEOUT_MS,
    greetingTimeout: MAIL_TIMEOUT_MS,
    socketTimeout: MAIL_TIMEOUT_MS,
  });
  return ({ to, ...mail }) => transport.sendMail({ ...mail, from, to: { name: '', address: to } });
}
