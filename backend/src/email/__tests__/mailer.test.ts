import { expect, it } from 'vitest';
import { isRecipientRefusal } from '../mailer';

it.each([
  ['550 5.1.1 <relay@example.org>: Recipient address rejected', true],
  ['550 5.1.1 <ana@example.org>: User unknown in relay recipient table', true],
  ['550 No such mailbox', true],
  ['553 5.1.3 The recipient address is not valid', true],
  ['554 5.7.1 <ana@example.org>: Relay access denied', false],
  ['530 5.7.0 Authentication required', false],
  ['530 Must issue a STARTTLS command first', false],
  ['553 5.7.1 <sky@example.org>: Sender address rejected: not owned by user', false],
  ["553 sorry, that domain isn't in my list of allowed rcpthosts", false],
  ['550 relay not permitted', false],
  ['550 5.7.1 Unable to send', false],
  ['450 4.1.1 Try again later', false],
])('blames the address for "%s": %s', (response, isBlamed) => {
  const error = { command: 'RCPT TO', response, responseCode: Number(response.slice(0, 3)) };
  expect(isRecipientRefusal(error)).toBe(isBlamed);
});
