import { SIGN_IN_CODE_MINUTES } from '@stargazing/core/schemas';
import type { Mailer } from './mailer';

export type CodeSender = (email: string, code: string) => Promise<unknown>;

export interface Output {
  write(text: string): unknown;
}

export function createCodeSender(mailer: Mailer | undefined, terminal: Output): CodeSender {
  if (!mailer) {
    return async (email, code) => terminal.write(`Sign-in code for ${email}: ${code}\n`);
  }
  return (email, code) =>
    mailer({
      to: email,
      subject: `${code} is your Stargazing Forecast code`,
      text: [
        `Your sign-in code is ${code}`,
        `It works once, for the next ${SIGN_IN_CODE_MINUTES} minutes.`,
        'If you did not ask for it, you can ignore this mail.',
      ].join('\n\n'),
    });
}
