import { expect, test } from 'vitest';
import { darkHour, EVENING, reportOf } from '../../__tests__/builders';
import { HOUR_MS, MINUTE_MS } from '../../time';
import { blendHour, blendStatusOf, cloudChecks, describeCloudChecks } from '..';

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
  [[100, 75, 19, 0, 19], 'Clearer than forecast for the last 3 hours.'],
  [[75, 44, 75], 'As forecast for the last 3 hours.'],
  [[0, 100], 'Cloudier than forecast at the latest report.'],
  [[null], 'No cloud reports in the last 6 hours to check against.'],
  [[0, 0, 0, 0, 0, 0, 0, 0], 'Clearer than forecast for the last 6 hours.'],
])('hourly reports of %o against a forecast of 60: %s', (observed, sentence) => {
  const reports = observed
    .reverse()
    .map((cloudCover, hoursAgo) => reportOf(EVENING - hoursAgo * HOUR_MS, { cloudCover }));
  const checks = cloudChecks(reports, () => darkHour({ cloudTotal: 60 }), 40, EVENING);
  expect(describeCloudChecks(checks)).toBe(sentence);
});

test('a sensor that cannot see cirrus is no check on the forecast', () => {
  const report = reportOf(EVENING, { cloudCover: 0, clearCode: 'CLR', layers: [] });
  const checks = cloudChecks(
    [report],
    () => darkHour({ cloudTotal: 60, cloudHigh: 60 }),
    40,
    EVENING
  );
  expect(describeCloudChecks(checks)).toMatch(/cannot see/);
});
