import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { errorSchema } from '@stargazing/core/schemas';
import { DAY_MS } from '@stargazing/core/time';
import { newEmail } from './support';
import { atOnce, countStatuses, serverForFile, serverForTest } from './support/suite';

const SCRIPT = 'index-0123456789abcdef0123456789abcdef.js';
const folder = mkdtempSync(join(tmpdir(), 'stargazing-web-'));
afterAll(() => rmSync(folder, { recursive: true }));
mkdirSync(join(folder, 'web'));
for (const [name, content] of Object.entries({
  'private.txt': 'Not for the web',
  'web/index.html': '<title>Sky</title>',
  [`web/${SCRIPT}`]: 'start()',
  [`web/${SCRIPT}.br`]: brotliCompressSync('start()'),
  [`web/${SCRIPT}.gz`]: gzipSync('start()'),
})) {
  writeFileSync(join(folder, name), content);
}

const server = await serverForFile({ env: { WEB_DIR: join(folder, 'web'), LOG_LEVEL: 'debug' } });

describe('request bodies', () => {
  const json = 'application/json';

  it.each([
    ['broken JSON', json, '{"name":', 400],
    ['a body that is no object', json, '[]', 400],
    ['no body', json, '', 400],
    ['a prototype key', json, '{"__proto__":{"name":"x"}}', 400],
    ['a form', 'application/x-www-form-urlencoded', 'name=Ridge', 415],
    ['over 16 KB', json, JSON.stringify({ name: 'x'.repeat(16 * 1024) }), 413],
  ])('refuses %s in the usual envelope', async (_what, type, body, status) => {
    const { token } = await server.signIn();
    const headers = { authorization: `Bearer ${token}`, 'content-type': type };
    const response = await fetch(`${server.url}/locations`, { method: 'POST', headers, body });
    expect(response.status).toBe(status);
    expect(errorSchema.parse(await response.json()).requestId).toBeDefined();
  });

  it.each([json, 'application/x-www-form-urlencoded'])(
    'needs none where none is read, as %s',
    async type => {
      const { token } = await server.signIn();
      const headers = { authorization: `bearer ${token}`, 'content-type': type };
      expect((await fetch(`${server.url}/auth/sign-out`, { method: 'POST', headers })).status).toBe(
        204
      );
    }
  );

  it('cuts off a body that stalls, after 30 s', async () => {
    const http = server.backend.app.server;
    const limits = { requestTimeout: 30_000, headersTimeout: 30_000 };
    expect(http).toMatchObject({ ...limits, connectionsCheckingInterval: 1000 });
    Object.assign(http, { requestTimeout: 100, headersTimeout: 100 });
    onTestFinished(() => void Object.assign(http, limits));

    const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
    socket.write(
      'POST /auth/code HTTP/1.1\r\nhost: sky\r\ncontent-type: application/json\r\ncontent-length: 99\r\n\r\n{'
    );
    expect(await text(socket)).toContain('HTTP/1.1 408');
  });
});

describe('the request rate', () => {
  it('is limited per person, over all their devices', async () => {
    const limited = await serverForTest({ env: { RATE_LIMIT_PER_MINUTE: '6' } });
    const [phone, ben] = [await limited.signIn(), await limited.signIn()];
    const tablet = await limited.signIn({ email: phone.email });
    const replies = await atOnce(10, index => [phone, tablet][index % 2].get('/profile'));
    expect(countStatuses(replies)).toEqual({ 200: 5, 429: 5 });

    const { body, headers } = replies.find(reply => reply.status === 429);
    expect(body).toMatchObject({
      code: 'rate_limited',
      retryAfterSeconds: Number(headers.get('retry-after')),
    });
    expect((await ben.get('/profile')).status).toBe(200);
    expect((await phone.get('/health')).status).toBe(200);

    // A clock that is put back does not make the wait longer.
    const date = vi.spyOn(Date, 'now').mockReturnValue(Date.now() - 2 * DAY_MS);
    const later = await phone.get('/profile').finally(() => date.mockRestore());
    expect(later.body.retryAfterSeconds).toBeLessThanOrEqual(60);
  });

  it.each([
    ['are not believed by default', {}, { 204: 120, 429: 2 }],
    ['tell callers apart behind a trusted proxy', { TRUSTED_PROXIES: '127.0.0.1' }, { 204: 122 }],
  ])('forwarded addresses %s', async (_what, env, statuses) => {
    const { url } = await serverForTest({ env });
    const replies = await atOnce(122, index =>
      fetch(`${url}/auth/code`, {
        method: 'POST',
        headers: { 'content-type': 'application/json', 'x-forwarded-for': `192.0.2.${index}` },
        body: JSON.stringify({ email: newEmail() }),
      })
    );
    expect(countStatuses(replies)).toEqual(statuses);
  });
});

describe('the web app', () => {
  it.each(['/', '/app', '/app/', '/app/sites/7/hours/2026-11-11T20:00:00.000Z'])(
    'opens from %s',
    async path => {
      const response = await fetch(server.url + path, { headers: { accept: 'text/html' } });
      expect(response.url).toContain('/app/');
      expect(await response.text()).toBe('<title>Sky</title>');
      expect(response.headers.get('cache-control')).toBe('no-cache');
      const policy = response.headers.get('content-security-policy');
      expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval';");
      expect(policy).not.toContain('upgrade-insecure-requests');
    }
  );

  it.each(['br', 'gzip', 'identity'])('sends a hashed file as %s, to be kept', async encoding => {
    const response = await fetch(`${server.url}/app/${SCRIPT}`, {
      headers: { 'accept-encoding': encoding },
    });
    expect(await response.text()).toBe('start()');
    expect(response.headers.get('content-encoding') ?? 'identity').toBe(encoding);
    expect(response.headers.get('content-type')).toContain('javascript');
    expect(response.headers.get('cache-control')).toContain('immutable');
  });

  it.each(['/app/gone.js', '/app/..%2Fprivate.txt', '/app/%00.js', '/nowhere'])(
    'has nothing at %s',
    async path => {
      expect(await server.get(path)).toMatchObject({ status: 404, body: { code: 'not_found' } });
    }
  );
});

describe('the log', () => {
  it('holds no token, email or coordinates, even about a failed write', async () => {
    const ana = await server.signIn();
    const place = { name: 'Secret spot', lat: 47.12345, lon: 11.54321 };
    const site = await ana.addSite(place);
    await ana.get(`/forecast?locationId=${site.id}&lat=${place.lat}&token=${ana.token}`);
    await (await ana.openSocket()).close();

    // PostgreSQL quotes the whole row in this error.
    await sql`alter table locations add constraint broken check (lat < 0) not valid`.execute(
      server.db
    );
    const { status, body } = await ana.post('/locations', place);
    expect([status, body.code]).toEqual([500, 'internal']);
    expect(body.message).not.toContain('constraint');

    const log = server.output().replace(/^Sign-in code for .*$/gm, '');
    expect(log).toMatch(new RegExp(`violates check constraint.*${body.requestId}`));
    expect(log).toContain('"route":"/locations"');
    for (const secret of [ana.token, ana.email, 'Secret spot']) {
      expect(log).not.toContain(secret);
    }
    expect(log).not.toMatch(/[^:\d](47\.12|11\.54)|:(47\.12|11\.54)\d*[,}]/);
  });
});
