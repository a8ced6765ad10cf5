import { beforeEach, describe, expect, it } from 'vitest';
import { composeNotice } from '@stargazing/core/alerts';
import { HOUR_MS, MINUTE_MS } from '@stargazing/core/time';
import { readerFor } from '../../src/services/alerts/notices';
import { bodyOf } from '../support';
import { alertWorldForFile, clearFrom, historyOf, putRule, settleAlerts } from '../support/alerts';
import { TOMORROW_NIGHT, TONIGHT } from '../support/alerts';
import { forecastOf } from '../support/weather';

const world = alertWorldForFile({ recorded: true });
beforeEach(() => world.providers.setWeather(clearFrom()));

const sentTo = user =>
  world.sender.sent
    .filter(({ profileId }) => profileId === user.id)
    .map(({ payload, at }) => composeNotice(payload.alerts, readerFor(user.profile, at)));
const statesOf = async user => (await historyOf(user)).map(event => event.state);
const clearUp = (...starts) => world.providers.setWeather(clearFrom(...starts));

async function watching(rule = {}, options = {}) {
  const { user, site } = await world.observer(options);
  await putRule(user, site, rule);
  return { user, site };
}

describe('an alert is raised', () => {
  it('when its rule is saved, in the words and clock of its reader', async () => {
    clearUp(TONIGHT);
    const { user } = await watching({}, { clock: 'h12', timezone: 'Europe/London' });
    expect(sentTo(user)).toMatchObject([
      { body: 'Ridge: 10\u00a0pm–1\u00a0am tonight (site time), peak 80.' },
    ]);
    expect(await historyOf(user)).toMatchObject([
      { state: 'sent', sentAt: '2026-11-11T14:00:00.000Z', windowStart: TONIGHT, peakScore: 80 },
    ]);
  });

  it('when the first forecast comes after the rule', async () => {
    clearUp(TONIGHT);
    world.providers.fail('hang');
    const user = await world.server.signIn();
    await putRule(user, await user.addSite({ lat: 51 }));
    world.providers.recover();
    await settleAlerts(world.server);
    expect(sentTo(user)).toHaveLength(1);
  });

  it("by someone else's pull on the same place", async () => {
    const { user, site } = await watching();
    const other = await world.server.signIn();
    const sameSpot = await world.addSite(other, { lat: site.lat });
    clearUp(TONIGHT);
    world.clock.advance(2 * MINUTE_MS);
    await forecastOf(other, sameSpot, { pull: true });
    await settleAlerts(world.server);
    expect([sentTo(user).length, sentTo(other).length]).toEqual([1, 0]);
  });

  it('by the sweep, with no one in the app, which leaves places with no enabled rule alone', async () => {
    const { user } = await watching();
    await watching({ enabled: false });
    await world.observer();
    clearUp(TONIGHT);
    const before = world.providers.forecastFetches();
    await world.after(59 * MINUTE_MS);
    expect(sentTo(user)).toEqual([]);
    await world.after(MINUTE_MS);
    expect(sentTo(user)).toHaveLength(1);
    expect(world.providers.forecastFetches() - before).toBe(1);
  });

  it('by a station report that lifts the current hour', async () => {
    world.clock.set('2026-11-11T21:10Z');
    world.providers.setWeather({ cloudTotal: 28 });
    const { user, site } = await watching({ minRunHours: 1 });
    world.providers.setReports([
      { lat: site.lat, lon: site.lon, groups: '27005KT 9999 SKC 10/00' },
    ]);
    await world.server.backend.weather.stations.importNow();
    await expect
      .poll(() => sentTo(user))
      .toMatchObject([{ body: 'Ridge: now until 23:00, peak 80.' }]);
  });

  it('when the Current row moves under a clear sky', async () => {
    world.providers.setWeather(query => (query.lat < 49 ? clearFrom(TONIGHT) : clearFrom())(query));
    const user = await world.server.signIn();
    await world.addSite(user, { lat: 48, lon: 13 });
    await putRule(user, await bodyOf(user.put('/locations/current', { lat: 50, lon: 13 })));
    await settleAlerts(world.server);
    expect(sentTo(user)).toEqual([]);
    await bodyOf(user.put('/locations/current', { lat: 48, lon: 13 }));
    await settleAlerts(world.server);
    expect(sentTo(user)).toHaveLength(1);
  });

  it('from a stored forecast as its run comes within 48 hours, unless it is over 6 hours old', async () => {
    world.clock.set('2026-11-11T18:00Z');
    clearUp('2026-11-13T21:00Z');
    // Where it is daytime, so that news of a later night does not wait.
    const awake = { timezone: 'America/Los_Angeles' };
    const [{ user: within }, { user: beyond }] = [
      await watching({}, awake),
      await watching({ minRunHours: 3 }, awake),
    ];
    world.providers.fail('down');
    await world.after(5 * HOUR_MS);
    await world.after(HOUR_MS + MINUTE_MS);
    expect([sentTo(within).length, sentTo(beyond).length]).toEqual([1, 0]);
    world.providers.recover();
    await world.after(15 * MINUTE_MS);
    expect(sentTo(beyond)).toHaveLength(1);
  });
});

describe('an alert is not repeated', () => {
  it('for two good nights, five refreshes and two sites 100 m apart', async () => {
    const user = await world.server.signIn();
    // Either side of the edge between two places, so that each has a fetch of its own.
    for (const [name, lat] of [
      ['Ridge', 53.0046],
      ['Lake', 53.0055],
    ]) {
      await putRule(user, await world.addSite(user, { name, lat }));
    }
    clearUp(TONIGHT, TOMORROW_NIGHT);
    for (let refresh = 0; refresh < 5; refresh++) {
      await world.after(HOUR_MS);
    }
    expect(sentTo(user)).toHaveLength(1);
    expect(sentTo(user)[0].body.split('\n').sort()).toEqual([
      'Lake: 22:00–01:00 on Thursday night, peak 80.',
      'Lake: 22:00–01:00 tonight, peak 80.',
      'Ridge: 22:00–01:00 on Thursday night, peak 80.',
      'Ridge: 22:00–01:00 tonight, peak 80.',
    ]);
    expect(await statesOf(user)).toEqual(['sent', 'sent', 'sent', 'sent']);
  });

  it('by edits, by saves that race, or by a restart', async () => {
    clearUp(TONIGHT);
    const { user, site } = await world.observer();
    await Promise.all([60, 65, 70, 75].map(minScore => putRule(user, site, { minScore })));
    await putRule(user, site, { enabled: false });
    await putRule(user, site);
    await world.server.restart();
    await world.after(HOUR_MS);
    expect(sentTo(user)).toHaveLength(1);
  });

  it('when its window is dropped and comes back, which history shows', async () => {
    clearUp(TONIGHT);
    const { user } = await watching();
    for (const starts of [[], [TONIGHT]]) {
      clearUp(...starts);
      await world.after(HOUR_MS);
      expect(await historyOf(user)).toMatchObject([{ stillExpected: starts.length > 0 }]);
    }
    expect(sentTo(user)).toHaveLength(1);
  });
});

it("gives the Current row an event for each place, in that place's own zone", async () => {
  clearUp(TONIGHT);
  const user = await world.server.signIn();
  const moveTo = async (lat, lon) => {
    const site = await bodyOf(user.put('/locations/current', { lat, lon }));
    await settleAlerts(world.server);
    return site;
  };
  await putRule(user, await moveTo(52.5, 13.4));
  await moveTo(52.6, 13.4);
  expect(sentTo(user)).toHaveLength(1);
  await moveTo(51.5, -0.1);
  expect(sentTo(user)[1].body).toBe('Current location: 21:00–00:00 tonight (site time), peak 80.');
  const zones = (await historyOf(user)).map(event => [
    event.isElsewhere,
    event.utcOffsets[0].minutes,
  ]);
  expect(zones.sort()).toEqual([
    [false, 0],
    [true, 60],
  ]);
  await moveTo(52.5, 13.4);
  expect(sentTo(user)).toHaveLength(2);
});

it('holds a later night from 22:00 to 08:00, unless the rule has just been saved', async () => {
  world.clock.set('2026-11-11T21:30Z');
  const { user: asleep } = await watching();
  clearUp(TOMORROW_NIGHT);
  await world.after(HOUR_MS);
  const { user: awake } = await watching();
  expect([sentTo(asleep).length, sentTo(awake).length]).toEqual([0, 1]);
  expect(await historyOf(asleep)).toMatchObject([{ heldUntil: '2026-11-12T07:00:00.000Z' }]);
  await world.after(8.5 * HOUR_MS);
  expect(sentTo(asleep)).toHaveLength(1);
});

describe('quiet hours', () => {
  const quiet = { quietStart: '14:00', quietEnd: '17:30' };
  beforeEach(() => clearUp(TONIGHT));

  it("hold an alert until they end in the person's zone", async () => {
    const { user } = await watching(quiet);
    const { user: abroad } = await watching(quiet, { timezone: 'America/Chicago' });
    expect(await historyOf(user)).toMatchObject([
      { state: 'held', heldUntil: '2026-11-11T16:30:00.000Z', sentAt: null },
    ]);
    await world.after(149 * MINUTE_MS);
    expect([sentTo(user).length, sentTo(abroad).length]).toEqual([0, 1]);
    await world.after(MINUTE_MS);
    expect([sentTo(user).length, await statesOf(user)]).toEqual([1, ['sent']]);
  });

  it('let it expire when its window has gone by then', async () => {
    const { user } = await watching({ quietStart: '14:00', quietEnd: '07:00' });
    await world.after(16 * HOUR_MS);
    expect([sentTo(user), await statesOf(user)]).toEqual([[], ['expired']]);
  });

  it('release it when they are taken off the rule', async () => {
    const { user, site } = await watching(quiet);
    await putRule(user, site);
    expect(sentTo(user)).toHaveLength(1);
  });
});

it('retries a failed send, which does not use up the night', async () => {
  clearUp(TONIGHT);
  world.sender.isDown = true;
  const { user } = await watching();
  await world.after(MINUTE_MS);
  expect(await historyOf(user)).toMatchObject([{ state: 'failed', sentAt: null }]);
  expect(await bodyOf(user.get('/alert-rules'))).toMatchObject([{ lastFiredFor: null }]);

  world.sender.isDown = false;
  await world.after(MINUTE_MS);
  await world.after(MINUTE_MS);
  expect([sentTo(user).length, await statesOf(user)]).toEqual([1, ['sent']]);
  expect(await bodyOf(user.get('/alert-rules'))).toMatchObject([{ lastFiredFor: '2026-11-11' }]);
});
