import { createTransport } from 'nodemailer';
import { SIGN_IN_CODE_MINUTES } from '@stargazing/core/schemas';
import type { Config } from '../config';

export type CodeSender = (email: string, code: string) => Promise<unknown>;

export interface Output {
  write(text: string): unknown;
}

/** The mail server is up, and will not deliver to that address. */
export function isRecipientRefusal(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && responseCode >= 500;
}

// Under the app's 8 s, so that it can say the mail failed rather than that the server is away.
const MAIL_TIMEOUT_MS = 6000;

export function createCodeSender(mail: Config['mail'], terminal: Output): CodeSender {
  if (!mail) {
    return async (email, code) => terminal.write(`Sign-in code for ${email}: ${code}\n`);
  }
  const transport = createTransport({
    url: mail.url,
    dnsTimeout: MAIL_TIMEOUT_MS,
    connectionTimeout: MAIL_TIMEOUT_MS,
    greetingTimeout: MAIL_TIMEOUT_MS,
    socketTimeout: MAIL_TIMEOUT_MS,
  });
  return (email, code) =>
    transport.sendMail({
      from: mail.from,
      to: { name: '', address: email },
      subject: `${code} is your Stargazing Forecast code`,
      text: [
        `Your sign-in code is ${code}`,
        `It works once, for the next ${SIGN_IN_CODE_MINUTES} minutes.`,
        'If you did not ask for it, you can ignore this mail.',
      ].join('\n\n'),
    });
}
