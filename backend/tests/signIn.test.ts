import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '@stargazing/core/time';
import { httpClient, newEmail, openSession, postFrom } from './support';
import { atOnce, countStatuses, serverForFile, serverForTest } from './support/suite';

const server = await serverForFile({ env: { TRUSTED_PROXIES: '127.0.0.1' } });
beforeEach(() => server.clock.advance(MINUTE_MS));

async function requestCode(email = newEmail()) {
  expect((await server.post('/auth/code', { email })).status).toBe(204);
  const code = server.codeFor(email);
  const verify = (typed, clientId?) =>
    server.post('/auth/verify', { email, code: typed, clientId });
  return { email, code, wrongCode: code === '111111' ? '222222' : '111111', verify };
}

describe('signing in', () => {
  it('gives a token, and a profile only once one is made', async () => {
    const email = newEmail();
    const { token, profile } = await openSession(server, email);
    const device = httpClient(server, token);
    expect(profile).toBeNull();
    expect(await device.get('/profile')).toMatchObject({
      status: 404,
      body: { code: 'profile_required' },
    });
    expect(await device.get('/locations')).toMatchObject({
      status: 403,
      body: { code: 'profile_required' },
    });

    const made = await device.post('/profile', { displayName: 'Ana', timezone: 'Asia/Tokyo' });
    expect((await device.get('/locations')).body).toEqual([]);
    expect((await openSession(server, email)).profile).toEqual(made.body);
  });

  it('takes an address and a code as people type them', async () => {
    const ana = await server.signIn({ email: 'ana@example.org' });
    const { code, verify } = await requestCode(' Ana@Example.org ');
    const { body } = await verify(`${code.slice(0, 3)} ${code.slice(3)}`);
    expect(body.profile.id).toBe(ana.id);
  });

  it.each([{ email: 'ana' }, { email: 'a@b.org\r\nBcc: c@d.org' }, { email: 7 }, {}])(
    'refuses to send a code to %j',
    async request => {
      const { status, body } = await server.post('/auth/code', request);
      expect(status).toBe(400);
      expect(body.details[0].field).toBe('email');
    }
  );

  it('accepts a code once, however many use it at the same moment', async () => {
    const { code, verify } = await requestCode();
    expect(countStatuses(await atOnce(8, () => verify(code)))).toEqual({ 200: 1, 401: 7 });
  });

  it.each([
    [4, 200],
    [5, 401],
  ])('after %d wrong tries at once, answers the right code with %d', async (tries, status) => {
    const { code, wrongCode, verify } = await requestCode();
    expect(countStatuses(await atOnce(tries, () => verify(wrongCode)))).toEqual({ 401: tries });
    expect((await verify(code)).status).toBe(status);
  });

  it('says that the tries are used up, from the fifth wrong one on', async () => {
    const { code, wrongCode, verify } = await requestCode();
    const refusals = [];
    for (const typed of [...Array(5).fill(wrongCode), code]) {
      refusals.push((await verify(typed)).body.code);
    }
    expect(refusals).toEqual([...Array(4).fill('invalid_code'), 'tries_used_up', 'tries_used_up']);
  });

  it('accepts a code again from the device whose reply was lost, and from no other', async () => {
    const { code, wrongCode, verify } = await requestCode();
    const clientId = randomUUID();
    await verify(code, clientId);
    const { token } = (await verify(code, clientId)).body;
    expect((await httpClient(server, token).get('/profile')).body.code).toBe('profile_required');

    const others = [verify(code), verify(code, randomUUID()), verify(wrongCode, clientId)];
    expect(countStatuses(await Promise.all(others))).toEqual({ 401: 3 });
    server.clock.advance(10 * MINUTE_MS);
    expect((await verify(code, clientId)).status).toBe(401);
  });

  it('accepts a code from a phone that has changed networks since it asked', async () => {
    const { email, code } = await requestCode();
    expect((await postFrom(server, '192.0.2.9', '/auth/verify', { email, code })).status).toBe(200);
  });

  it.each(['192.0.2.7', '[2001:db8::7]'])(
    'counts %s as one caller, whatever its port',
    async address => {
      const email = newEmail();
      const replies = await atOnce(11, index =>
        postFrom(server, `${address}:${5000 + index}`, '/auth/code', { email })
      );
      expect(countStatuses(replies)).toEqual({ 204: 10, 429: 1 });
    }
  );

  it('forgets the codes asked for while the clock ran two days ahead', async () => {
    const email = newEmail();
    server.clock.advance(2 * DAY_MS);
    await atOnce(10, () => server.post('/auth/code', { email }));
    server.clock.advance(-2 * DAY_MS);
    const { code, verify } = await requestCode(email);
    expect((await verify(code)).status).toBe(200);
  });

  it('lets a code expire after 10 minutes', async () => {
    const [early, late] = [await requestCode(), await requestCode()];
    server.clock.advance(10 * MINUTE_MS - 1);
    expect((await early.verify(early.code)).status).toBe(200);
    server.clock.advance(1);
    expect(await late.verify(late.code)).toMatchObject({
      status: 401,
      body: { code: 'invalid_code' },
    });
  });

  it("accepts only the address's own, latest code", async () => {
    const first = await requestCode();
    const second = await requestCode(first.email);
    const stranger = await requestCode();
    for (const code of [first.code, stranger.code, '000000'].filter(
      other => other !== second.code
    )) {
      expect((await second.verify(code)).status).toBe(401);
    }
    expect((await second.verify(second.code)).status).toBe(200);
  });

  it('limits codes per address, and says when to retry', async () => {
    const email = newEmail();
    const replies = await atOnce(14, () => server.post('/auth/code', { email }));
    expect(countStatuses(replies)).toEqual({ 204: 10, 429: 4 });
    expect(replies.find(reply => reply.status === 429).headers.get('retry-after')).toBe('60');
    server.clock.advance(MINUTE_MS);
    await requestCode(email);
  });

  it('limits codes per caller', async () => {
    const replies = await atOnce(125, () => server.post('/auth/code', { email: newEmail() }));
    expect(countStatuses(replies)).toEqual({ 204: 120, 429: 5 });
  });

  it('stores neither codes nor tokens', async () => {
    const { token } = await server.signIn();
    const { code } = await requestCode();
    const tables = ['sessions', 'signInCodes'].map(name => server.db.selectFrom(name).selectAll());
    const stored = JSON.stringify(await Promise.all(tables.map(query => query.execute())));
    expect(stored).not.toContain(token);
    expect(stored).not.toContain(`"${code}"`);
  });

  it('uses the code 000000 in the demo, and says so', async () => {
    const demo = await serverForTest({ demo: true });
    await demo.post('/auth/code', { email: 'ana@example.org' });
    const reply = await demo.post('/auth/verify', { email: 'ana@example.org', code: '000000' });
    expect(reply.status).toBe(200);
    expect((await demo.get('/about')).body).toMatchObject({
      sampleWeather: true,
      codeDelivery: 'fixed',
    });
    expect((await server.get('/about')).body).toEqual({
      sampleWeather: false,
      codeDelivery: 'terminal',
      alertMail: 'terminal',
      testPurchases: true,
    });
  });
});

describe('a session', () => {
  it('ends at sign-out, at once, and on that device only', async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn({ email: phone.email });
    const [phoneSocket, tabletSocket] = [await phone.openSocket(), await tablet.openSocket()];

    expect((await phone.post('/auth/sign-out')).status).toBe(204);
    expect(await phone.get('/profile')).toMatchObject({
      status: 401,
      body: { code: 'unauthorized' },
    });
    expect(await phoneSocket.closed).toBe(4401);
    expect((await tablet.get('/profile')).status).toBe(200);
    await tabletSocket.settle();
  });

  it('lasts while it is used, and is pruned after 180 idle days, as old codes are', async () => {
    const [regular, absent] = [await server.signIn(), await server.signIn()];
    server.clock.advance(100 * DAY_MS);
    await regular.get('/profile');
    server.clock.advance(81 * DAY_MS);
    expect((await regular.get('/profile')).status).toBe(200);
    expect((await absent.get('/profile')).status).toBe(401);

    await server.runJob('prune-accounts');
    const sessions = await server.db.selectFrom('sessions').select('accountId').execute();
    expect(sessions).toEqual([{ accountId: regular.id }]);
    expect(await server.db.selectFrom('signInCodes').select('id').execute()).toEqual([]);
  });
});
