import fc from 'fast-check';
import moment from 'moment-timezone';
import { describe, expect, it } from 'vitest';
import { DEFAULT_THRESHOLDS, judgeFit, nextEntitlementCheckIn, tierAt, weekAt } from '..';
import { HOUR_MS, MINUTE_MS, toIso, toMs } from '../../time';

const offsetsOf = zone => time => -moment.tz.zone(zone).utcOffset(time);

describe('judgeFit', () => {
  const atTheLimits = { cloudTotal: 20, moonAlt: 10, moonIllum: 30, windSpeed: 6, sunAlt: -12 };
  const failures = (hour, thresholds = {}) =>
    judgeFit({ ...atTheLimits, ...hour }, { ...DEFAULT_THRESHOLDS, ...thresholds })
      .checks.filter(check => check.passes === false)
      .map(check => check.subject);

  it('lets an hour sit exactly on every limit', () => {
    expect(judgeFit(atTheLimits, DEFAULT_THRESHOLDS).fits).toBe(true);
  });

  it.each([
    [{ cloudTotal: 21 }, 'cloud'],
    [{ moonIllum: 31 }, 'moon'],
    [{ windSpeed: 6.1 }, 'wind'],
    [{ sunAlt: -11.9 }, 'darkness'],
  ])('fails %o on %s alone', (hour, subject) => {
    expect(failures(hour)).toEqual([subject]);
  });

  it('ignores a full moon that is down', () => {
    expect(failures({ moonIllum: 100, moonAlt: 0 })).toEqual([]);
  });

  it('takes nautical darkness as the sun at or below -6°', () => {
    expect(failures({ sunAlt: -6 }, { minDarkness: 'nautical' })).toEqual([]);
    expect(failures({ sunAlt: -5.9 }, { minDarkness: 'nautical' })).toEqual(['darkness']);
  });

  it('leaves an hour with a missing value open, unless another check fails', () => {
    const noCloud = { ...atTheLimits, cloudTotal: null };
    expect(judgeFit(noCloud, DEFAULT_THRESHOLDS).fits).toBeNull();
    expect(judgeFit({ ...noCloud, windSpeed: 20 }, DEFAULT_THRESHOLDS).fits).toBe(false);
  });
});

describe('weekAt', () => {
  it("turns over at Monday 00:00 on the person's clock", () => {
    const monday = toMs('2026-11-15T11:00:00Z');
    const auckland = offsetsOf('Pacific/Auckland');
    expect(weekAt(monday - 1, auckland)).toEqual({
      weekStart: '2026-11-09',
      resetsAt: toIso(monday),
    });
    expect(weekAt(monday, auckland).weekStart).toBe('2026-11-16');
  });

  it("agrees with moment's ISO weeks in any zone, through clock changes", () => {
    const instants = fc.integer({ min: toMs('2026-01-01'), max: toMs('2032-01-01') });
    fc.assert(
      fc.property(fc.constantFrom(...moment.tz.names()), instants, (zone, now) => {
        const monday = moment.tz(now, zone).startOf('isoWeek');
        expect(weekAt(now, offsetsOf(zone))).toEqual({
          weekStart: monday.format('YYYY-MM-DD'),
          resetsAt: monday.add(1, 'week').toISOString(),
        });
      }),
      { seed: 168, numRuns: 500 }
    );
  });
});

describe('tierAt', () => {
  const verifiedAt = '2026-11-11T14:00:00.000Z';
  const premium = { tier: 'premium', expiresAt: null, source: 'test', verifiedAt };

  it('holds the last verified status for 72 hours and no longer', () => {
    expect(tierAt(premium, toMs(verifiedAt) + 72 * HOUR_MS)).toBe('premium');
    expect(tierAt(premium, toMs(verifiedAt) + 72 * HOUR_MS + 1)).toBe('free');
  });

  it('gives no grace to a definite "expired", or to no entitlement', () => {
    expect(tierAt({ ...premium, tier: 'free' }, toMs(verifiedAt))).toBe('free');
    expect(tierAt(null, 0)).toBe('free');
  });
});

describe('nextEntitlementCheckIn', () => {
  it.each([
    ['no end', null, HOUR_MS],
    ['an end days away', toIso(72 * HOUR_MS), HOUR_MS],
    ['an end in 10 minutes', toIso(10 * MINUTE_MS), 11 * MINUTE_MS],
    ['an end that has passed', toIso(-MINUTE_MS), HOUR_MS],
  ])('for a subscription with %s', (_end, expiresAt, wait) => {
    expect(nextEntitlementCheckIn({ tier: 'premium', expiresAt }, 0)).toBe(wait);
  });
});
