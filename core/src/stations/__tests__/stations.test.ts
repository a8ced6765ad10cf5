import { expect, test } from 'vitest';
import { darkHour, EVENING, reportOf } from '../../__tests__/builders';
import { HOUR_MS, MINUTE_MS } from '../../time';
import { blendHour, blendStatusOf, cloudChecks } from '..';

test.each([
  [30, 90 * MINUTE_MS, 19, 'blended'],
  [30.001, 0, 19, 'too-far'],
  [5, 90 * MINUTE_MS + 1, 19, 'too-old'],
  [5, 0, null, 'no-cloud'],
])('a report %d km away, %d ms old, with cloud %s is %s', (km, age, cloudCover, expected) => {
  expect(blendStatusOf(reportOf(EVENING - age, { cloudCover }), km, EVENING)).toBe(expected);
});

test('a station alone does not make a score where the models have no cloud', () => {
  expect(blendHour(darkHour({ cloudTotal: null }), reportOf(EVENING), 0).score).toBeNull();
});

test.each([
  [
    [100, null, 19],
    [100, 19],
  ],
  [
    [100, 75, 0, 0, 0, 0, 0, 19],
    [0, 0, 0, 0, 0, 19],
  ],
])('hourly reports of %o are listed as %o', (observed, kept) => {
  const reports = observed
    .reverse()
    .map((cloudCover, hoursAgo) => reportOf(EVENING - hoursAgo * HOUR_MS, { cloudCover }));
  const checks = cloudChecks(reports, () => darkHour({ cloudTotal: 60 }), 40, EVENING);
  expect(checks).toMatchObject(kept.map(cloud => ({ observed: cloud, forecast: 60 })));
});

test('a sensor that cannot see cirrus is no check on the forecast', () => {
  const report = reportOf(EVENING, { cloudCover: 0, clearCode: 'CLR', layers: [] });
  const checks = cloudChecks(
    [report],
    () => darkHour({ cloudTotal: 60, cloudHigh: 60 }),
    40,
    EVENING
  );
  expect(checks).toMatchObject([{ comparable: false }]);
});
