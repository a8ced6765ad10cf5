import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PROPERTY_RUNS } from '../../__tests__/builders';
import { skyAt } from '../../sky';
import { shiftDate, spanHolds, toSpan } from '../../time';
import { isPlannedAsClear } from '..';
import { cloud, nightAt } from './plans';

const nights = fc.record({
  lat: fc.integer({ min: -89, max: 89 }),
  brightness: fc.constantFrom(null, 17.5, 20, 21.9),
  day: fc.nat(700),
  at: fc.constantFrom('13:00', '19:07', '23:58'),
  tier: fc.constantFrom('free', 'premium'),
  purpose: fc.constantFrom('eye', 'instrument', 'camera'),
  clouds: fc.array(fc.constantFrom(0, 0, 15, 40, 100, null), { minLength: 24, maxLength: 24 }),
});

test('usable time is ahead, high, dark and open, anywhere and in any weather', () => {
  fc.assert(
    fc.property(nights, ({ lat, brightness, day, at, tier, purpose, clouds }) => {
      const site = { lat, lon: 10, zone: 'Etc/GMT-1', brightness };
      const weather = hour => cloud(clouds[hour]);
      const { plan, list, now, night } = nightAt(site, shiftDate('2026-06-01', day), {
        at,
        tier,
        weather,
      });
      const { prospects, conditions } = plan(purpose);
      const heedsWeather = !isPlannedAsClear(conditions, purpose);
      const cloudAt = time => clouds[(new Date(time).getUTCHours() + 1) % 24];
      const isOpen = time =>
        purpose === 'camera'
          ? night.clear.some(span => spanHolds(toSpan(span), time))
          : (cloudAt(time) ?? 100) < 100;

      const faults = prospects.flatMap(({ target, course, usable, bestTime, obstacle }) => {
        const moments = usable.flatMap(({ start, end }) => [
          start + 1000,
          (start + end) / 2 + 1,
          end - 1000,
        ]);
        const lowest = purpose === 'camera' && target.kind !== 'milky-way' ? 20 : 5;
        const holds = {
          ahead: moments.every(time => time >= now),
          high: moments.every(time => course.positionAt(time).altitude > lowest - 0.1),
          dark: moments.every(
            time => skyAt(site, time).sunAlt < (target.kind === 'moon' ? 0 : -5.9)
          ),
          open: !heedsWeather || moments.every(isOpen),
          timed: obstacle ? bestTime === null : usable.some(span => spanHolds(span, bestTime)),
        };
        return Object.keys(holds).flatMap(rule => (holds[rule] ? [] : `${target.id}: not ${rule}`));
      });
      expect(faults).toEqual([]);

      const { sights } = list(purpose);
      expect(JSON.stringify(sights)).not.toMatch(/NaN|undefined|Infinity|false/);
      expect(purpose !== 'eye' || sights.length <= 5).toBe(true);
    }),
    { ...PROPERTY_RUNS, numRuns: 60 }
  );
});
