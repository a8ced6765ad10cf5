import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { LOCAL_TEST_RECEIPT } from '@stargazing/core/schemas';
import { DAY_MS, MINUTE_MS } from '@stargazing/core/time';
import { freePort, newEmail, postFrom, signIn } from './support';
import { atOnce, countStatuses, serverForFile, serverForTest } from './support/suite';

const inbox = [];
let greeting: 'ready' | 'busy' | 'silent' = 'ready';
let relayRefusal = null;
let delivery;
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  allowInsecureAuth: true,
  closeTimeout: 100,
  onConnect(_session, done) {
    if (greeting !== 'silent') {
      done(greeting === 'busy' ? Object.assign(new Error('Busy'), { responseCode: 421 }) : null);
    }
  },
  onAuth: ({ username, password }, _session, done) =>
    done(password === 'p@ss' ? null : new Error('Wrong password'), { user: username }),
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith('nobody') ? new Error(`No mailbox for <${address}>`) : relayRefusal),
  async onData(stream, { envelope }, done) {
    await delivery;
    inbox.push({ to: envelope.rcptTo.map(({ address }) => address), text: await text(stream) });
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
afterAll(() => smtp.close());

const mailAt = port => ({
  SMTP_URL: `smtp://sky:p%40ss@127.0.0.1:${port}`,
  MAIL_FROM: 'Stargazing Forecast <sky@example.org>',
});
const server = await serverForFile({
  env: { ...mailAt(smtp.server.address().port), TRUSTED_PROXIES: '127.0.0.1' },
});
const codeFor = email =>
  /code is (\d{6})/.exec(inbox.findLast(mail => mail.to[0] === email).text)[1];
const requestCode = email => server.post('/auth/code', { email });

beforeEach(() => {
  greeting = 'ready';
  relayRefusal = null;
  server.clock.advance(DAY_MS);
});

describe('with a mail server', () => {
  it('sends the code by mail only', async () => {
    const ana = await signIn({ url: server.url, codeFor });
    expect(inbox.at(-1).to).toEqual([ana.email]);
    expect(inbox.at(-1).text).toContain('From: Stargazing Forecast <sky@example.org>');
    expect(server.output()).not.toContain('Sign-in code');
  });

  it('refuses test purchases, and says so', async () => {
    const ana = await signIn({ url: server.url, codeFor });
    const { status, body } = await ana.post('/entitlement', { receipt: LOCAL_TEST_RECEIPT });
    expect([status, body.message]).toEqual([400, 'This server does not accept test purchases']);
    expect((await server.get('/about')).body).toMatchObject({
      codeDelivery: 'mail',
      testPurchases: false,
    });
  });

  it('mails an address at most 5 times in 15 minutes and 20 times a day', async () => {
    const email = newEmail();
    for (let round = 0; round < 4; round++) {
      expect(countStatuses(await atOnce(6, () => requestCode(email)))).toEqual({ 204: 5, 429: 1 });
      server.clock.advance(15 * MINUTE_MS);
    }
    expect((await requestCode(email)).body.message).toContain('Try again in 23 hours');
    expect(inbox.filter(mail => mail.to[0] === email)).toHaveLength(20);
  });

  it.each(['busy', 'silent'] as const)(
    'says so when it is %s, and the code sent before still works',
    async state => {
      const email = newEmail();
      await requestCode(email);
      greeting = state;
      expect(await requestCode(email)).toMatchObject({
        status: 503,
        body: { code: 'mail_failed' },
      });
      expect((await server.post('/auth/verify', { email, code: codeFor(email) })).status).toBe(200);
    }
  );

  it("uses up no one's limit while it is down, and the rest goes on working", async () => {
    const cutOff = await serverForTest({ env: mailAt(await freePort()) });
    for (let attempt = 0; attempt < 7; attempt++) {
      expect((await cutOff.post('/auth/code', { email: 'ana@example.org' })).status).toBe(503);
    }
    expect((await cutOff.get('/health')).status).toBe(200);
  });

  it("lets the owner in after a stranger has used up an email's codes and tries", async () => {
    const email = newEmail();
    const ask = address => postFrom(server, address, '/auth/code', { email });
    const verify = (address, code) => postFrom(server, address, '/auth/verify', { email, code });
    for (let round = 0; round < 4; round++) {
      server.clock.advance(15 * MINUTE_MS);
      await atOnce(5, () => ask('192.0.2.66'));
    }
    expect((await ask('192.0.2.66')).status).toBe(429);

    expect((await ask('192.0.2.1')).status).toBe(204);
    const code = codeFor(email);
    expect((await ask('192.0.2.67')).status).toBe(204);
    await atOnce(6, () => verify('192.0.2.66', '000000'));
    expect((await verify('192.0.2.66', code)).body.code).toBe('tries_used_up');
    expect((await verify('192.0.2.1', code)).status).toBe(200);
  });

  it('answers in time when it is slow, and the code works when it comes', async () => {
    const email = newEmail();
    let deliver;
    delivery = new Promise(resolve => (deliver = resolve));
    expect((await requestCode(email)).status).toBe(202);
    deliver();
    await expect.poll(() => inbox.at(-1).to).toEqual([email]);
    expect((await server.post('/auth/verify', { email, code: codeFor(email) })).status).toBe(200);
  });

  it("takes the blame when it will not relay, and uses up no one's limit", async () => {
    const email = newEmail();
    relayRefusal = Object.assign(new Error('5.7.1 Relay access denied'), { responseCode: 554 });
    for (let attempt = 0; attempt < 6; attempt++) {
      expect((await requestCode(email)).body.code).toBe('mail_failed');
    }
    expect(server.output()).toMatch(/Relay access denied.*Check SMTP_URL/);
  });

  it('passes on its refusal of an address, and keeps the address out of the log', async () => {
    const { status, body } = await requestCode('nobody@example.org');
    expect([status, body.details[0].field]).toEqual([400, 'email']);
    expect(server.output()).toContain('No mailbox for <[email]>');
    expect(server.output()).not.toMatch(/nobody|p%40ss|p@ss/);
  });
});
