import { Body, Equator, Horizon, Observer } from 'astronomy-engine';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { BERLIN, localTime, PROPERTY_RUNS, zoneOf } from '../../__tests__/builders';
import { HOUR_MS, MINUTE_MS, nightSpan } from '../../time';
import {
  fixedCourse,
  GALACTIC_CENTRE,
  milkyWayCoreSpan,
  moonCourse,
  nextDarkNight,
  nightSky,
  planetDirection,
  precessionTo,
  skyAt,
  tonightDate,
} from '..';

const skyOf = (lat, lon, zone, date) => nightSky({ lat, lon }, nightSpan(date, zoneOf(zone)));

describe("a night's events", () => {
  test.each([
    [52.52, 13.41, 'Europe/Berlin', '2022-03-16', 'sunset', '2022-03-16 18:12'],
    [52.52, 13.41, 'Europe/Berlin', '2022-03-16', 'dusk', '2022-03-16 20:08'],
    [69.65, 18.96, 'Europe/Oslo', '2026-12-21', 'dusk', '2026-12-21 16:56'],
    [69.65, 18.96, 'Europe/Oslo', '2026-12-21', 'dawn', '2026-12-22 06:29'],
    [47.37, 8.54, 'Europe/Zurich', '2024-02-01', 'moonrise', '2024-02-02 00:34'],
    [32.17, -107.8, 'America/Denver', '2026-03-07', 'dawn', '2026-03-08 06:09'],
    [32.78, 78.96, 'Asia/Kolkata', '2026-10-10', 'sunset', '2026-10-10 17:48'],
    [-44, -176.58, 'Pacific/Chatham', '2024-06-12', 'sunset', '2024-06-12 16:59'],
    [-35.3, 149.1, 'Australia/Sydney', '2025-06-07', 'dusk', '2025-06-07 18:28'],
    [-35.3, 149.1, 'Australia/Sydney', '2025-06-07', 'dawn', '2025-06-08 05:37'],
  ])('%d, %d (%s), night of %s: %s at %s', (lat, lon, zone, date, event, expected) => {
    const error = skyOf(lat, lon, zone, date)[event] - localTime(expected, zone);
    expect(Math.abs(error)).toBeLessThan(2 * MINUTE_MS);
  });

  test('Berlin has no full darkness at midsummer', () => {
    const sky = skyOf(52.52, 13.41, 'Europe/Berlin', '2026-06-21');
    expect(sky).toMatchObject({ dusk: null, dawn: null, stages: { night: null } });
    const { start, end } = sky.stages.astro;
    expect(Math.abs(skyAt(BERLIN, (start + end) / 2).sunAlt + 14)).toBeLessThan(0.1);
  });

  test('in Tromsø the sun stays up in June and down in December', () => {
    const june = skyOf(69.65, 18.96, 'Europe/Oslo', '2026-06-21');
    const december = skyOf(69.65, 18.96, 'Europe/Oslo', '2026-12-21');
    expect(june).toMatchObject({ sunset: null, sunrise: null, stages: { civil: null } });
    expect(december).toMatchObject({ sunset: null, sunrise: null });
    expect(december.stages.civil).toEqual(december.span);
  });

  test('dark hours return to Tromsø in the middle of August', () => {
    const tromso = { lat: 69.65, lon: 18.96 };
    const date = nextDarkNight(tromso, Date.parse('2026-06-21'), zoneOf('Europe/Oslo'));
    expect(date).toMatch(/^2026-08-1[45]$/);
  });

  test('the moon can be down all night', () => {
    const sky = skyOf(65.06, 25.55, 'Europe/Helsinki', '2024-10-09');
    expect(sky).toMatchObject({ moonrise: null, moonset: null, moonUp: [] });
  });

  test('a waxing moon is lit on the left in the south and on the right in the north', () => {
    const { moon } = skyOf(-44, 170.48, 'Pacific/Auckland', '2026-06-20');
    expect(moon).toMatchObject({ name: 'Waxing crescent', litSide: 'left' });
    expect(Math.abs(moon.illumination - 35)).toBeLessThanOrEqual(2);
    expect(skyOf(44, 170.48, 'Pacific/Auckland', '2026-06-20').moon.litSide).toBe('right');
  });

  test('a clock change makes a night of 23 hours', () => {
    const { start, end } = nightSpan('2026-03-07', zoneOf('America/Denver'));
    expect(end - start).toBe(23 * HOUR_MS);
  });
});

describe('tonight', () => {
  test.each([
    [41.88, -87.63, 'America/Chicago', '2026-01-18 22:00', '2026-01-18'],
    [41.88, -87.63, 'America/Chicago', '2026-01-19 01:30', '2026-01-18'],
    [41.88, -87.63, 'America/Chicago', '2026-01-19 07:00', '2026-01-18'],
    [41.88, -87.63, 'America/Chicago', '2026-01-19 07:30', '2026-01-19'],
    [69.65, 18.96, 'Europe/Oslo', '2026-12-22 11:59', '2026-12-21'],
    [69.65, 18.96, 'Europe/Oslo', '2026-06-22 11:59', '2026-06-21'],
    [69.65, 18.96, 'Europe/Oslo', '2026-06-22 12:00', '2026-06-22'],
    // The sun rises after noon here, which must not end the night that has just begun.
    [71.29, -156.79, 'America/Anchorage', '2026-01-25 20:00', '2026-01-25'],
  ])('at %d, %d (%s) on %s is %s', (lat, lon, zone, now, expected) => {
    expect(tonightDate({ lat, lon }, localTime(now, zone), zoneOf(zone))).toBe(expected);
  });
});

describe('what to look at', () => {
  test('Jupiter at opposition stands high in the south at midnight', () => {
    const sky = nightSky(BERLIN, nightSpan('2026-01-10', zoneOf(BERLIN.zone)));
    const time = localTime('2026-01-11 00:10', BERLIN.zone);
    const { altitude, azimuth } = fixedCourse(BERLIN, planetDirection('Jupiter', time)).positionAt(
      time
    );
    expect(Math.abs(altitude - 59.7)).toBeLessThan(1);
    expect(Math.abs(azimuth - 180)).toBeLessThan(3);
    expect(milkyWayCoreSpan(BERLIN, sky.stages.night)).toBeNull();
  });

  test("the Milky Way's core passes overhead in the Atacama in June", () => {
    const site = { lat: -29, lon: -70.7 };
    const sky = nightSky(site, nightSpan('2026-06-15', zoneOf('America/Santiago')));
    const { start, end } = milkyWayCoreSpan(site, sky.stages.night);
    expect(end - start).toBeGreaterThan(10 * HOUR_MS);
    const core = fixedCourse(site, precessionTo(start)(GALACTIC_CENTRE));
    expect(core.positionAt(Date.parse('2026-06-16T04:52Z')).altitude).toBeGreaterThan(88);
  });

  test("the Moon's peak is the highest that it stands, through a whole month", () => {
    const moon = moonCourse(BERLIN);
    for (let day = 0; day < 30; day++) {
      const start = Date.parse('2026-01-01T15:00Z') + day * 24 * HOUR_MS;
      const heights = Array.from(
        { length: 97 },
        (_, step) => moon.positionAt(start + step * 10 * MINUTE_MS).altitude
      );
      const { altitude } = moon.peakIn({ start, end: start + 16 * HOUR_MS });
      expect(Math.abs(altitude - Math.max(...heights))).toBeLessThan(0.1);
    }
  });
});

test('interpolated altitudes agree with the full theory anywhere', () => {
  const site = fc.record({
    lat: fc.integer({ min: -900, max: 900 }).map(tenths => tenths / 10),
    lon: fc.integer({ min: -1800, max: 1800 }).map(tenths => tenths / 10),
  });
  const time = fc.integer({ min: Date.parse('2020-01-01'), max: Date.parse('2060-01-01') });
  fc.assert(
    fc.property(site, time, ({ lat, lon }, at) => {
      const observer = new Observer(lat, lon, 0);
      const exact = body => {
        const { ra, dec } = Equator(body, new Date(at), observer, true, true);
        return Horizon(new Date(at), observer, ra, dec).altitude;
      };
      const { sunAlt, moonAlt } = skyAt({ lat, lon }, at);
      expect(Math.abs(sunAlt - exact(Body.Sun))).toBeLessThan(0.007);
      expect(Math.abs(moonAlt - exact(Body.Moon))).toBeLessThan(0.007);
    }),
    PROPERTY_RUNS
  );
});
