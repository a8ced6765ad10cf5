import { beforeEach, describe, expect, it } from 'vitest';
import { DEFAULT_RULE } from '@stargazing/core/alerts';
import { DAY_MS, HOUR_MS } from '@stargazing/core/time';
import { errorReply } from '../../src/demo/standIn';
import { bodyOf } from '../support';
import { alertWorldForFile, clearFrom, historyOf, putRule, TONIGHT } from '../support/alerts';

const world = alertWorldForFile({ recorded: true });
beforeEach(() => world.providers.setWeather(clearFrom(TONIGHT)));

const rulePath = site => `/locations/${site.id}/alert-rule`;
const previewOf = (user, site, changes = {}) =>
  bodyOf(user.post(`${rulePath(site)}/preview`, { ...DEFAULT_RULE, ...changes }));

describe('a rule', () => {
  it('is one for each site, and is replaced in place', async () => {
    const { user, site } = await world.observer();
    const first = await putRule(user, site, { minScore: 90 });
    expect(first).toMatchObject({ locationId: site.id, minScore: 90, lastFiredFor: null });

    const second = await putRule(user, site, { quietStart: ' 7:05', quietEnd: '09:00' });
    expect(second).toMatchObject({ id: first.id, quietStart: '07:05', lastFiredFor: '2026-11-11' });
    expect(await bodyOf(user.get('/alert-rules'))).toEqual([second]);
  });

  it.each([
    ['minScore', { minScore: 49 }],
    ['minScore', { minScore: 96 }],
    ['minScore', { minScore: 75.5 }],
    ['minScore', { minScore: '75' }],
    ['minRunHours', { minRunHours: 0 }],
    ['minRunHours', { minRunHours: 7 }],
    ['quietStart', { quietStart: '24:00', quietEnd: '07:00' }],
    ['quietStart', { quietStart: '10pm', quietEnd: '07:00' }],
    ['quietEnd', { quietStart: '22:00', quietEnd: '07:60' }],
    ['quietEnd', { quietStart: '22:00' }],
    ['quietStart', { quietEnd: '07:00' }],
    ['quietEnd', { quietStart: '07:00', quietEnd: '7:00' }],
    ['enabled', { enabled: 'yes' }],
  ])('is left as it was by a bad %s: %j', async (field, changes) => {
    const { user, site } = await world.observer();
    const stored = await putRule(user, site, { minScore: 90 });
    expect(await user.put(rulePath(site), { ...DEFAULT_RULE, ...changes })).toMatchObject({
      status: 400,
      body: { details: [{ field }] },
    });
    expect(await bodyOf(user.get('/alert-rules'))).toEqual([stored]);
  });

  it("is out of other people's sight and reach", async () => {
    const { user, site } = await world.observer();
    await putRule(user, site);
    const other = await world.server.signIn();
    expect((await other.put(rulePath(site), DEFAULT_RULE)).status).toBe(404);
    expect((await other.post(`${rulePath(site)}/preview`, DEFAULT_RULE)).status).toBe(404);
    expect([await bodyOf(other.get('/alert-rules')), await historyOf(other)]).toEqual([[], []]);
    expect((await world.server.get('/alerts')).status).toBe(401);
  });

  it.each([
    ['site', site => `/locations/${site.id}`],
    ['account', () => '/profile'],
  ])('goes with its %s, and so do its alerts', async (_, pathOf) => {
    const { user, site } = await world.observer();
    await putRule(user, site);
    expect(await historyOf(user)).toHaveLength(1);
    await bodyOf(user.delete(pathOf(site)));
    for (const table of ['alertRules', 'alertEvents'] as const) {
      expect(await world.server.db.selectFrom(table).selectAll().execute()).toEqual([]);
    }
  });

  it("says when the provider refuses the server's key, while it is on", async () => {
    const { user, site } = await world.observer();
    await putRule(user, site);
    world.providers.fail(errorReply(400, 'The supplied API key is invalid.'));
    await world.after(HOUR_MS);
    expect(await bodyOf(user.get('/alert-rules'))).toMatchObject([{ problem: 'key-refused' }]);
    expect(await putRule(user, site, { enabled: false })).toMatchObject({ problem: null });
    world.providers.recover();
    await putRule(user, site);
    await world.after(HOUR_MS);
    expect(await bodyOf(user.get('/alert-rules'))).toMatchObject([{ problem: null }]);
  });

  it('keeps 90 days of history', async () => {
    const { user, site } = await world.observer();
    await putRule(user, site);
    for (const kept of [1, 1, 0]) {
      world.clock.advance(40 * DAY_MS);
      await world.server.runJob('prune-alerts');
      expect(await historyOf(user)).toHaveLength(kept);
    }
  });
});

describe('the preview', () => {
  it('gives a free user the hourly window, and neither saves nor sends', async () => {
    const { user, site } = await world.observer();
    expect(await previewOf(user, site)).toMatchObject({
      catches: [{ start: TONIGHT, end: '2026-11-12T00:00:00.000Z', peakScore: 80, fate: 'send' }],
    });
    expect(await previewOf(user, site, { minScore: 85 })).toEqual({
      catches: [],
      obstacle: { cause: 'weather', reachable: 80 },
    });
    expect([await bodyOf(user.get('/alert-rules')), await historyOf(user)]).toEqual([[], []]);

    await putRule(user, site);
    expect((await previewOf(user, site)).catches).toMatchObject([{ fate: 'already-sent' }]);
  });

  it('says until when a rule at 75 cannot fire in Edinburgh in June, with the provider down', async () => {
    world.clock.set('2026-06-15T12:00Z');
    world.providers.fail('down');
    const user = await world.server.signIn();
    const site = await world.addSite(user, { lat: 55.95, lon: -3.19 });
    expect((await previewOf(user, site)).obstacle).toEqual({
      cause: 'darkness',
      ceiling: 70,
      until: expect.stringMatching(/^2026-07/),
    });
  });
});
