import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DEFAULT_THRESHOLDS } from '@stargazing/core/premium';
import { BERLIN, httpClient, TEST_START } from './support';
import { serverForFile } from './support/suite';

const server = await serverForFile();
const PUBLIC = [
  'get /health',
  'get /health/track-record',
  'get /about',
  'post /auth/code',
  'post /auth/verify',
  'get /alert-mail/unsubscribe',
  'post /alert-mail/unsubscribe',
];

// From the server's own list, so that a route added later is covered too.
const routes = Object.entries(server.backend.app.swagger().paths).flatMap(([path, methods]) =>
  Object.keys(methods).map(method => [method, path])
);

describe('access', () => {
  it.each(routes.filter(route => !PUBLIC.includes(route.join(' '))))(
    '%s %s needs a session',
    async (method, path) => {
      for (const token of [undefined, 'made-up']) {
        const reply = await httpClient(server, token)[method](path.replace(/{\w+}/g, randomUUID()));
        expect(reply).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
      }
    }
  );

  it("answers for someone else's site exactly as for one that does not exist", async () => {
    const [ana, ben] = [await server.signIn(), await server.signIn({ premium: true })];
    const site = await ana.addSite();
    const attempts = [
      id => ben.patch(`/locations/${id}`, { name: 'Mine' }),
      id => ben.delete(`/locations/${id}`),
      id => ben.get(`/forecast?locationId=${id}`),
      id => ben.get(`/locations/${id}/track-record`),
      id => ben.post('/personal-fit', { locationId: id, time: TEST_START }),
    ];
    for (const attempt of attempts) {
      const [theirs, missing] = [await attempt(site.id), await attempt(randomUUID())];
      expect([theirs.status, theirs.body.message]).toEqual([404, missing.body.message]);
    }
    expect((await ben.get('/locations')).body).toEqual([]);
    expect((await ana.get('/locations')).body).toEqual([site]);
  });

  it('takes the owner from the session, never from the body', async () => {
    const [ana, ben] = await Promise.all([1, 2].map(() => server.signIn({ premium: true })));
    const asAna = { profileId: ana.id, id: ana.id, isCurrent: true };
    expect((await ben.post('/locations', { ...BERLIN, ...asAna })).body).toMatchObject({
      profileId: ben.id,
      isCurrent: false,
    });
    await ben.put('/thresholds', { ...DEFAULT_THRESHOLDS, maxCloud: 99, ...asAna });
    await ben.delete('/entitlement', asAna);
    expect((await ana.get('/locations')).body).toEqual([]);
    expect((await ana.get('/thresholds')).body).toEqual(DEFAULT_THRESHOLDS);
  });

  it.each(['7', 'null', '%00', '%E0%A4', 'x'.repeat(300)])(
    'answers the malformed id %# with 404',
    async id => {
      const ana = await server.signIn();
      expect(await ana.delete(`/locations/${id}`)).toMatchObject({
        status: 404,
        body: { code: 'not_found' },
      });
    }
  );
});
