import { expect, test } from 'vitest';
import { darkHour, EVENING, reportOf } from '../../__tests__/builders';
import { floorToHour, HOUR_MS, MINUTE_MS, toIso } from '../../time';
import { describeTrackRecord, emptyLeadRecords, entriesAt, summariseClearCalls } from '..';

const HOUR = floorToHour(EVENING);
const NOW = HOUR + 45 * MINUTE_MS;

const sourceOf = (reports, weather = {}, changes = {}) => ({
  site: { lat: 52.52, lon: 13.41 },
  elevation: 40,
  fetchedAt: toIso(NOW),
  hours: Array.from({ length: 60 }, (_, index) => ({
    ...darkHour({ cloudTotal: index, modelCloud: [[1], [null], [3]], ...weather }),
    time: toIso(HOUR + index * HOUR_MS),
  })),
  reports,
  ...changes,
});
const reportAt = (minutes, changes) => reportOf(HOUR + minutes * MINUTE_MS, changes);

test('an hour records the report nearest its start, and the forecast for each lead', () => {
  const reports = [
    reportAt(20, { cloudCover: 100 }),
    reportAt(0, { cloudCover: null }),
    reportAt(-10, { cloudCover: 19 }),
  ];
  expect([...entriesAt(sourceOf(reports), NOW)]).toEqual([
    [HOUR, { seen: 19 }],
    [HOUR + 7 * HOUR_MS, { 6: [7, 1, null, 3] }],
    [HOUR + 25 * HOUR_MS, { 24: [25, 1, null, 3] }],
    [HOUR + 49 * HOUR_MS, { 48: [49, 1, null, 3] }],
  ]);
});

test.each([
  ['a report from another hour', sourceOf([reportAt(-31, {}), reportAt(30, {})])],
  [
    'a sensor under cirrus',
    sourceOf([reportAt(0, { cloudCover: 0, clearCode: 'CLR', layers: [] })], { cloudHigh: 60 }),
  ],
  [
    'a deck under a summit',
    sourceOf(
      [reportAt(0, { cloudCover: 100, elevation: 30, layers: [{ cover: 'OVC', base: 600 }] })],
      {},
      { elevation: 2400 }
    ),
  ],
])('%s is no evidence', (_what, source) => {
  expect(entriesAt(source, NOW).has(HOUR)).toBe(false);
});

test('a stale or empty forecast is not recorded', () => {
  expect(entriesAt(sourceOf([], {}, { fetchedAt: toIso(NOW - 7 * HOUR_MS) }), NOW).size).toBe(0);
  expect(entriesAt(sourceOf([], { cloudTotal: null }), NOW).size).toBe(0);
});

test.each([
  [[200, 48, 41, 150], 'A day ahead, 41 of 48 hours forecast clear were clear.', '85% of 48 h'],
  [[400, 300, 299, 0], 'A day ahead, 299 of 300 hours forecast clear were clear.', '99% of 300 h'],
  [[30, 2, 1, 20], 'A day ahead, 1 of 2 hours forecast clear was clear.', '50% of 2 h'],
  [[30, 1, 0, 20], 'A day ahead, the one hour forecast clear was not.', '0% of 1 h'],
  [
    [30, 0, 0, 28],
    'A day ahead, no hour was forecast clear, and 28 of 30 hours forecast cloudy were cloudy.',
    '– None clear',
  ],
  [[29, 29, 29, 0], 'Too early to tell: 29 of the 30 hours needed are checked.', '– Too early'],
])(
  'a tally of %j reads: %s',
  ([hours, forecastClear, rightlyClear, rightlyCloudy], sentence, cell) => {
    const leads = emptyLeadRecords();
    const tally = Object.assign(leads[1].forecast, {
      hours,
      forecastClear,
      rightlyClear,
      rightlyCloudy,
    });
    expect(describeTrackRecord({ isWatched: true, leads })).toBe(sentence);
    expect(Object.values(summariseClearCalls(tally)).join(' ')).toBe(cell);
  }
);

test('a site that is not watched is told how to get a record', () => {
  expect(describeTrackRecord({ isWatched: false, leads: emptyLeadRecords() })).toMatch(
    /^Turn on an alert/
  );
});
