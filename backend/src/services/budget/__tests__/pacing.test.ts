import { DAY_MS, HOUR_MS, MINUTE_MS } from '@stargazing/core/time';
import { describe, expect, it } from 'vitest';
import { hostFor } from '../../../providers/openMeteo/hosts';
import { ProviderError } from '../../../providers/providerError';
import { refusalOf } from '../claims';
import { FREE_HOST, hostLimitsFor } from '../hostLimits';
import { createOutagePause } from '../outagePause';
import { planWatch } from '../watchPlan';

const midnight = Date.parse('2026-03-10T00:00:00Z');

describe('the daily calls', () => {
  const FREE = 'https://api.open-meteo.com';
  const OWN = 'https://weather.example.org';

  it.each([
    [FREE, undefined, undefined, 10_000],
    [FREE, 'key', undefined, 30_000],
    [OWN, undefined, undefined, Infinity],
    [FREE, undefined, 500, 500],
    [OWN, undefined, 500, 500],
  ])('at %s with the key %s and the setting %s are %d', (url, key, setting, calls) => {
    expect(hostLimitsFor(hostFor(url, key), key, setting).dailyCalls).toBe(calls);
  });

  it('go to the paid twin of a free host when there is a key', () => {
    expect([hostFor(FREE, 'key'), hostFor(OWN, 'key')]).toEqual([
      'https://customer-api.open-meteo.com',
      OWN,
    ]);
  });
});

describe('a pause', () => {
  const minutesOf = pause =>
    Array.from({ length: 60 }).filter((_, minute) => pause.holds(midnight + minute * MINUTE_MS))
      .length;

  it('lasts 15 minutes at most, and ends when a person gets through', () => {
    const pause = createOutagePause();
    pause.failed(new ProviderError('limited', '429', midnight + DAY_MS), midnight);
    expect(minutesOf(pause)).toBe(15);
    pause.succeeded();
    expect(minutesOf(pause)).toBe(0);
  });

  it.each([
    ['unreachable', 4, 0],
    ['unreachable', 5, 1],
    ['key-refused', 50, 5],
    ['refused', 6, 2],
  ])('after requests that are %s %i times lasts %i minutes', (fault, failures, minutes) => {
    const pause = createOutagePause();
    for (let count = 0; count < failures; count++) {
      pause.failed(new ProviderError(fault, 'failed'), midnight);
    }
    expect(minutesOf(pause)).toBe(minutes);
  });
});

describe('a claim', () => {
  const plan = { reservedCalls: 8000, protectedCalls: 7000 };
  const refusalAt = (need, counts, isWaiting = true) =>
    refusalOf(
      { need, isWaiting },
      2.5,
      { minute: 2.5, hour: 2.5, day: 2.5, watched: 0, person: 2.5, ...counts },
      { limits: FREE_HOST, plan }
    );

  it("stays inside the free host's minute, hour and day, with a fifth kept for those who wait", () => {
    for (const counts of [{ minute: 601 }, { hour: 5001 }, { day: 10_001 }]) {
      expect(refusalAt('watch', counts)).toBe('server-budget');
    }
    expect(refusalAt('watch', { minute: 481 }, false)).toBe('server-budget');
    expect(refusalAt('missing', { minute: 481 })).toBeNull();
  });

  it('by a person leaves what watched places need', () => {
    expect([refusalAt('missing', { day: 2001 }), refusalAt('watch', { day: 2001 })]).toEqual([
      'server-budget',
      null,
    ]);
  });

  it('for a missing forecast outlasts those for newer ones', () => {
    const counts = { day: 150, person: 150 };
    expect([refusalAt('update', counts), refusalAt('missing', counts)]).toEqual([
      'personal-share',
      null,
    ]);
  });

  it("for a watched place's first fetch is met for one full list of sites", () => {
    expect(refusalAt('first-watch', { day: 2500, person: 100 })).toBeNull();
    expect(refusalAt('first-watch', { day: 2500, person: 120 })).toBe('server-budget');
  });
});

describe('the plan', () => {
  const now = midnight + 16 * HOUR_MS;
  const placesAt = (count, lon, ageHours) =>
    Array.from({ length: count }, () => ({
      lat: 40,
      lon,
      fetchedAt: now - ageHours * HOUR_MS,
      isSummit: false,
      isDue: true,
    }));
  /** With the given calls released for watched places and not yet spent. */
  const planWith = (places, unspent) => {
    const watched = (8000 * 16) / 24 - unspent;
    return planWatch(places, { day: watched, watched }, 10_000, now);
  };

  it('refreshes 125 places every hour', () => {
    expect(planWith(placesAt(125, 0, 1), 0).toRefresh).toHaveLength(125);
  });

  it('favours a place whose dusk is near over one that has waited longer', () => {
    const [nearDusk, atDawn] = [placesAt(250, 0, 2), placesAt(250, -150, 4)];
    const { toRefresh } = planWith([...atDawn, ...nearDusk], 26);
    expect(toRefresh.map(place => place.lon)).toEqual(Array(10).fill(0));
  });

  it('refreshes a place before it goes stale, whatever has been released', () => {
    const { toRefresh } = planWith([...placesAt(499, 0, 2), ...placesAt(1, -150, 5)], -100);
    expect(toRefresh.map(place => place.lon)).toEqual([-150]);
  });

  it('covers 642 places on the free host, and spreads the calls evenly over more', () => {
    const planFor = count =>
      planWatch(placesAt(count, 0, 16), { day: 0, watched: 0 }, 10_000, midnight);
    expect([planFor(642).isOverBudget, planFor(643).isOverBudget]).toEqual([false, true]);
    const spent = { day: 5974, watched: 5974 };
    expect(planWatch(placesAt(2000, 0, 9), spent, 10_000, now).toRefresh).toHaveLength(10);
  });
});
