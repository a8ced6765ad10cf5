import { distanceKm } from '@stargazing/core/geo';
import { MINUTE_MS, toIso, toMs } from '@stargazing/core/time';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { indexStations } from '../stationIndex';

const now = Date.parse('2026-03-10T21:20:00Z');
const between = (min, max) =>
  fc.integer({ min: min * 10_000, max: max * 10_000 }).map(value => value / 10_000);

const REGIONS = {
  'the whole Earth': { lat: between(-90, 90), lon: between(-180, 180) },
  'one county': { lat: between(52, 53), lon: between(13, 14) },
  'the date line': {
    lat: between(-17, -16),
    lon: fc.oneof(between(179.5, 180), between(-180, -179.5)),
  },
  'the North Pole': { lat: between(89.5, 90), lon: between(-180, 180) },
  'the South Pole': { lat: between(-90, -89.5), lon: between(-180, 180) },
};

function bruteForce(reports, site) {
  const minutesOld = report => (now - toMs(report.observedAt)) / MINUTE_MS;
  const recent = reports
    .filter(report => minutesOld(report) <= 12 * 60)
    .sort((a, b) => distanceKm(site, a) - distanceKm(site, b));
  const canBlend = report =>
    distanceKm(site, report) <= 30 && minutesOld(report) <= 90 && report.cloudCover !== null;
  return recent.find(canBlend) ?? recent[0];
}

it.each(Object.entries(REGIONS))('chooses as brute force does across %s', (_name, region) => {
  const report = fc.record({
    ...region,
    cloudCover: fc.constantFrom(null, 44),
    observedAt: fc.constantFrom(0, 90, 91, 720, 721).map(age => toIso(now - age * MINUTE_MS)),
  });
  const reportLists = fc.array(report, { maxLength: 120, size: 'max' });
  fc.assert(
    fc.property(reportLists, fc.record(region), (reports, site) => {
      const index = indexStations(reports);
      const distanceTo = found => (found ? distanceKm(site, found) : -1);
      expect(distanceTo(index.chosenFor(site, now))).toBeCloseTo(
        distanceTo(bruteForce(reports, site)),
        4
      );
      if (reports.some(each => distanceTo(each) <= 30)) {
        expect(index.hasStationInRange(site)).toBe(true);
      }
    }),
    { seed: 1, numRuns: 200 }
  );
});
