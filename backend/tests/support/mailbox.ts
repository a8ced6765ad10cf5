import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Clock } from '../../src/clock';

const refusal = (responseCode: number) => Object.assign(new Error('Not now'), { responseCode });

/** A real SMTP server on loopback. `fault` makes it refuse or stall at one step. */
export async function startMailbox(clock: Clock) {
  const mailbox = {
    mails: [] as (ParsedMail & { recipient?: string; at: number })[],
    fault: null as
      | 'busy'
      | 'unknown-address'
      | 'refuses-data'
      | 'goes-down'
      | 'stalls-before'
      | 'stalls-after'
      | null,
    stalls: 0,
  };
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom: (_address, _session, done) => done(mailbox.fault === 'busy' ? refusal(451) : null),
    onRcptTo(_address, _session, done) {
      if (mailbox.fault === 'stalls-before') {
        mailbox.stalls++;
      } else {
        done(mailbox.fault === 'unknown-address' ? refusal(550) : null);
      }
    },
    async onData(stream, { envelope }, done) {
      if (mailbox.fault === 'goes-down') {
        // Just after it has asked for the message.
        return setImmediate(() => smtp.connections.forEach(each => each.send(421, 'Going down')));
      }
      const mail = await simpleParser(stream);
      if (mailbox.fault === 'refuses-data') {
        return done(refusal(452));
      }
      mailbox.mails.push({ ...mail, recipient: envelope.rcptTo[0]?.address, at: clock.now() });
      if (mailbox.fault === 'stalls-after') {
        mailbox.stalls++;
      } else {
        done();
      }
    },
  });
  // A backend that is killed resets its connection.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(mailbox, {
    env: {
      SMTP_URL: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
      MAIL_FROM: 'Stargazing Forecast <sky@example.org>',
      PUBLIC_URL: 'https://sky.example.org',
    },
    /** Alert mail only, without sign-in codes. */
    to: ({ email }: { email: string }) =>
      mailbox.mails.filter(mail => mail.recipient === email && mail.headers.has('list')),
    codeFor: (email: string) =>
      mailbox.mails.findLast(mail => mail.recipient === email)?.subject?.slice(0, 6) ??
      'none mailed',
    close: () => new Promise<void>(resolve => smtp.close(resolve)),
  });
}
