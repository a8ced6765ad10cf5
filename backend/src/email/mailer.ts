import { Readable } from 'node:stream';
import { createTransport } from 'nodemailer';
import type { Config } from '../config';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
  headers?: Record<string, string>;
  /** Runs just before the bytes that commit the mail server to the mail. A rejection stops it. */
  beforeEnd?: () => Promise<void>;
}

/** Resolves once the mail server has taken the mail. */
export type Mailer = (mail: Mail) => Promise<unknown>;

// RFC 3463: no such mailbox or domain, bad syntax, moved, no mail host; a disabled mailbox.
const RECIPIENT_STATUS = /^5\.(1\.(1|2|3|6|10)|2\.1)$/;
const ABOUT_THE_SET_UP = /relay|authenticat|sender|not permitted|access denied|blocked/i;

/**
 * The address itself is at fault. A server that will not relay, wants a login or dislikes the
 * sender also refuses at `RCPT TO`, and that is the operator's to fix.
 */
export function isRecipientRefusal(error: unknown): boolean {
  const {
    command,
    responseCode,
    response = '',
  } = error as { command?: string; responseCode?: number; response?: string };
  if (command !== 'RCPT TO') {
    return false;
  }
  const words = response.replace(/\S+@\S+/g, '');
  const status = /^\d{3}[ -](\d\.\d+\.\d+)/.exec(words)?.[1];
  const namesTheAddress = status
    ? RECIPIENT_STATUS.test(status)
    : responseCode === 550 || responseCode === 551;
  // Postfix ends "no such user" with the name of its table, such as "relay recipient table".
  return namesTheAddress && (/user unknown/i.test(words) || !ABOUT_THE_SET_UP.test(words));
}

/** The mail server said no, as opposed to falling silent, so it has not kept the mail. */
export const isAnswered = (error: unknown): boolean =>
  (error as { responseCode?: number }).responseCode !== undefined;

/** Nothing is read until the mail server has asked for the message. */
async function* endingAfter(message: Readable, beforeEnd: () => Promise<void>) {
  yield* message;
  await beforeEnd();
}

// Short enough for the app, which waits 8 s, to hear that the mail server cannot be reached.
const CONNECT_TIMEOUT_MS = 5000;
const REPLY_TIMEOUT_MS = 30_000;

export function createMailer({ url, from }: NonNullable<Config['mail']>): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: CONNECT_TIMEOUT_MS,
    connectionTimeout: CONNECT_TIMEOUT_MS,
    greetingTimeout: CONNECT_TIMEOUT_MS,
    socketTimeout: REPLY_TIMEOUT_MS,
  });
  transport.use('stream', ({ data, message }, done) => {
    const { beforeEnd } = data as Pick<Mail, 'beforeEnd'>;
    if (beforeEnd) {
      message.processFunc(input => Readable.from(endingAfter(input, beforeEnd)));
    }
    done();
  });
  return ({ to, ...mail }) => transport.sendMail({ ...mail, from, to: { name: '', address: to } });
}
