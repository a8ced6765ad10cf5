import { distanceKm } from '@stargazing/core/geo';
import { DAY_MS, HOUR_MS } from '@stargazing/core/time';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { createStationFeed } from '../../providers/metar/client';
import { createOpenMeteo } from '../../providers/openMeteo/client';
import { startDemoProviders } from '../demoProviders';
import { sampleStationNear } from '../sampleStations';
import { sampleConditions, sampleForecast } from '../sampleWeather';

const start = Date.parse('2026-01-15T00:00:00Z');
const places = fc.record({
  lat: fc.integer({ min: -9000, max: 9000 }).map(value => value / 100),
  lon: fc.integer({ min: -18_000, max: 18_000 }).map(value => value / 100),
});
const weekFrom = (from: number) => Array.from({ length: 168 }, (_, hour) => from + hour * HOUR_MS);
const mean = (values: number[]) => values.reduce((sum, value) => sum + value) / values.length;

it('has a fine midnight and some rain or snow in any week, anywhere', () => {
  fc.assert(
    fc.property(places, fc.nat(2000), (place, day) => {
      const week = weekFrom(start + day * DAY_MS);
      const nearMidnight = week.filter(time => (time / HOUR_MS + place.lon / 15 + 2) % 24 < 4);
      expect(nearMidnight.some(time => sampleConditions(place, time).cloudTotal <= 10)).toBe(true);
      expect(week.some(time => sampleConditions(place, time).precipitation > 0)).toBe(true);
    }),
    { seed: 1, numRuns: 200 }
  );
});

it('follows latitude and season', () => {
  const temp = (lat: number, from: number) =>
    mean(weekFrom(from).map(time => sampleConditions({ lat, lon: 15 }, time).temp));
  const july = start + 181 * DAY_MS;
  expect(temp(0, start)).toBeGreaterThan(18);
  expect(temp(65, start)).toBeLessThan(0);
  expect(temp(50, july) - temp(50, start)).toBeGreaterThan(10);
  expect(temp(-40, start) - temp(-40, july)).toBeGreaterThan(8);
});

it('lets the models drift apart with lead time', () => {
  const gapAt = (lead: number) =>
    mean(
      weekFrom(start).map(time => {
        const [first, second] = (['ECMWF', 'GFS'] as const).map(
          model => sampleForecast({ lat: 48, lon: 2, time, model }, time - lead).cloudTotal ?? NaN
        );
        return Math.abs(first! - second!);
      })
    );
  expect(gapAt(6 * DAY_MS)).toBeGreaterThan(2 * gapAt(0));
});

it('puts a station within 30 km of most places', () => {
  const sample = fc.sample(places, { seed: 1, numRuns: 500 });
  const near = sample.filter(place => distanceKm(place, sampleStationNear(place)) <= 30);
  expect(near.length).toBeGreaterThan(430);
  expect(near.length).toBeLessThan(500);
});

it('serves the real clients, and adds a station with history once a place is asked about', async () => {
  const clock = { now: () => start };
  const demo = await startDemoProviders(clock);
  const added = vi.fn();
  demo.onStationAdded(added);
  const place = { lat: -44, lon: 170.48 };
  const { hours } = await createOpenMeteo({ url: demo.url, airUrl: demo.url, clock }).forecast(
    place
  );
  const feed = createStationFeed({ url: demo.url });
  const [{ observations, rejected }, names] = [await feed.observations(start), await feed.names()];
  await demo.close();

  const { stationId } = sampleStationNear(place);
  const own = observations.filter(report => report.stationId === stationId);
  expect(Object.entries(hours[30]!).filter(([, value]) => value === null)).toEqual([
    ['aerosolDepth', null],
    ['cloudAbove', null],
    ['cloudBelow', null],
    ['cloudTop', null],
  ]);
  expect(added).toHaveBeenCalledOnce();
  expect(rejected).toEqual({});
  expect(own.filter(({ cloudCover, temp }) => cloudCover !== null && temp !== null)).toHaveLength(
    15
  );
  expect(names.get(stationId)).toMatch(/^Sample /);
});
