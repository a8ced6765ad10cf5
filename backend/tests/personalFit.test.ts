import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { DEFAULT_THRESHOLDS } from '@stargazing/core/premium';
import { DAY_MS, floorToHour, HOUR_MS, MINUTE_MS, toIso, toMs } from '@stargazing/core/time';
import { BERLIN, createTestClock, TEST_START } from './support';
import { startScriptedProviders } from './support/scriptedProviders';
import { atOnce, serverForFile } from './support/suite';

const clock = createTestClock();
const providers = await startScriptedProviders(clock);
afterAll(providers.close);
const server = await serverForFile({ clock, env: providers.env });

// Each test starts on a Wednesday at 15:00 in Berlin, a week after the last, in a dark season.
let wednesday = toMs(TEST_START) - 7 * DAY_MS;
beforeEach(() => {
  clock.set((wednesday += 7 * DAY_MS));
  providers.reset();
});
const darkHour = index =>
  toIso(wednesday + Math.floor(index / 9) * DAY_MS + (5 + (index % 9)) * HOUR_MS);

async function observer(details = {}) {
  const user = await server.signIn({ premium: true, ...details });
  const site = await user.addSite();
  // As the app does, so that last week's hours for the place are replaced by now.
  await user.get(`/forecast?locationId=${site.id}`);
  const judge = async (time, locationId = site.id) =>
    (await user.post('/personal-fit', { locationId, time })).body;
  return { ...user, site, judge };
}

const setUsed = (user, personalizedUsed) =>
  server.db
    .updateTable('usageCounters')
    .set({ personalizedUsed })
    .where('profileId', '=', user.id)
    .execute();

describe('Personal fit', () => {
  it("judges an hour against the person's own thresholds", async () => {
    providers.setWeather({ cloudTotal: 35 });
    const ana = await observer();
    const thresholds = { ...DEFAULT_THRESHOLDS, maxMoonIllum: 100 };
    await ana.put('/thresholds', thresholds);
    const { fit } = await ana.judge(darkHour(0));
    expect(fit.fits).toBe(false);
    expect(fit.checks[0]).toEqual({ subject: 'cloud', value: 35, limit: 20, passes: false });

    await ana.put('/thresholds', { ...thresholds, maxCloud: 35 });
    expect((await ana.put('/thresholds', { ...thresholds, maxCloud: 101 })).status).toBe(400);
    expect(await ana.judge(darkHour(0))).toMatchObject({
      fit: { fits: true },
      personalizedUsed: 1,
    });
  });

  it('judges the current hour with its station blend', async () => {
    clock.set(toMs(darkHour(0)) + 20 * MINUTE_MS);
    providers.setReports([{ ...BERLIN, groups: '27005KT 9999 OVC020 10/02' }]);
    await server.backend.weather.stations.importNow();
    const ana = await observer();
    const { fit } = await ana.judge(toIso(floorToHour(clock.now())));
    expect(fit.checks[0]).toMatchObject({ subject: 'cloud', value: 50 });
  });

  it('charges once per site, hour and fetch, and nothing for daylight', async () => {
    const ana = await observer();
    const used = async (...args) => (await ana.judge(...args)).personalizedUsed;
    expect(await atOnce(6, () => used(darkHour(0)))).toEqual([1, 1, 1, 1, 1, 1]);
    expect(await used(darkHour(0).replace(':00:00.000Z', ':30:00+00:00'))).toBe(1);
    expect(await used(toIso(wednesday + 21 * HOUR_MS))).toBe(1);
    expect(await used(darkHour(1))).toBe(2);
    expect(await used(darkHour(0), (await ana.addSite()).id)).toBe(3);

    clock.advance(2 * MINUTE_MS);
    await ana.get(`/forecast?locationId=${ana.site.id}&refresh=true`);
    expect((await ana.get('/usage')).body.personalizedUsed).toBe(3);
    expect(await used(darkHour(0))).toBe(4);
  });

  it('gives exactly 168 of 200 hours asked for at once', async () => {
    const ana = await observer();
    const sites = await atOnce(4, () => ana.addSite());
    const replies = await atOnce(200, index =>
      ana.judge(darkHour(index % 50), sites[Math.floor(index / 50)].id)
    );
    const counts = replies.filter(reply => reply.fit).map(reply => reply.personalizedUsed);
    expect(counts.sort((a, b) => a - b)).toEqual(
      Array.from({ length: 168 }, (_, index) => index + 1)
    );
    expect(replies.filter(reply => reply.fit === null)).toHaveLength(32);
    expect((await ana.get('/usage')).body.personalizedUsed).toBe(168);
  });

  it("resumes on Monday at 00:00 in the person's zone, and a paid hour stays open", async () => {
    const ana = await observer({ timezone: 'Asia/Tokyo' });
    await ana.judge(darkHour(0));
    await setUsed(ana, 168);
    const resetsAt = toIso(wednesday + 4 * DAY_MS + HOUR_MS);
    expect(await ana.judge(darkHour(1))).toEqual({ fit: null, personalizedUsed: 168, resetsAt });
    expect((await ana.judge(darkHour(0))).fit).not.toBeNull();

    clock.set(toMs(resetsAt) - 1);
    expect((await ana.judge(darkHour(40))).fit).toBeNull();
    clock.advance(1);
    expect(await ana.judge(darkHour(40))).toMatchObject({
      fit: { checks: expect.any(Array) },
      personalizedUsed: 1,
    });
  });

  it('charges nothing for what it refuses', async () => {
    const ana = await observer();
    expect((await ana.judge(toIso(wednesday + 30 * DAY_MS))).code).toBe('not_found');
    expect((await ana.judge('tonight')).message).toBe('Time must be in ISO 8601');
    await ana.delete('/entitlement');
    expect((await ana.judge(darkHour(0))).code).toBe('premium_required');
    expect((await ana.put('/thresholds', DEFAULT_THRESHOLDS)).status).toBe(403);
    expect((await ana.get('/usage')).body.personalizedUsed).toBe(0);
  });
});
