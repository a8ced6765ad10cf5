import type { ServerInfo } from '@stargazing/core/schemas';
import type { Config } from '../config';
import type { Output } from './codeSender';
import type { Mailer } from './mailer';

export interface MailRoute {
  mailer: Mailer;
  /** The server's address as people reach it. */
  publicUrl(): string;
}

export function alertMailModeOf({ mail, publicUrl }: Config): ServerInfo['alertMail'] {
  if (!mail) {
    return 'terminal';
  }
  return publicUrl ? 'mail' : 'no-public-url';
}

const printerTo =
  (terminal: Output): Mailer =>
  async ({ to, subject, text, beforeEnd }) => {
    await beforeEnd?.();
    terminal.write(`Alert mail for ${to}: ${subject}\n${text.replace(/^(?=.)/gm, '  ')}`);
  };

/** Null without PUBLIC_URL, since a real mail must carry a way to unsubscribe. */
export function alertMailRoute(
  { publicUrl }: Config,
  { mailer, terminal, ownUrl }: { mailer?: Mailer; terminal: Output; ownUrl(): string }
): MailRoute | null {
  if (!mailer) {
    return { mailer: printerTo(terminal), publicUrl: () => publicUrl ?? ownUrl() };
  }
  return publicUrl ? { mailer, publicUrl: () => publicUrl } : null;
}
