import { expect, test } from 'vitest';
import { darkHour, reportOf } from '../../__tests__/builders';
import { createFormatter } from '../../format';
import { describeLayers, describePresentWeather, describeWhereabouts } from '../../stations';
import { describeComfort, describeHour, describeSummit, describeUnscored, judgeHour } from '..';

const format = createFormatter({ units: 'metric', clock: 'h24' });
const utc = () => 0;

test('the advice names the cold and the frost, or what to wear', () => {
  const coldest = { feelsLike: -6.2, at: '2026-01-19T02:00:00Z' };
  const windowDew = { from: '2026-01-18T23:00:00Z', frost: true };
  expect(describeComfort({ coldest, windowDew }, format, utc)).toBe(
    'Feels like −6° by 02:00. Take a hat and gloves. Frost from 23:00.'
  );
  expect(describeComfort({ coldest, windowDew: null }, format, utc)).toMatch(/hat and gloves/);
  expect(describeComfort({ coldest: null, windowDew: null }, format, utc)).toBeNull();
});

test.each([
  [{}, 'Clear and dark.'],
  [{ sunAlt: -9 }, 'Clear, but not fully dark.'],
  [{ sunAlt: -15 }, 'Clear, but not fully dark.'],
  [{ sunAlt: -3 }, 'The sky is too bright for stars.'],
  [{ cloudTotal: null }, 'No cloud forecast for this hour.'],
  [{ cloudTotal: 90, cloudHigh: 90 }, 'High cloud hides the stars.'],
  [{ precipProb: 40 }, 'Mostly clear, but rain or snow is possible.'],
])('an hour of %o reads: %s', (changes, sentence) => {
  expect(describeHour(judgeHour(darkHour(changes), 0))).toBe(sentence);
});

test.each([
  [
    0,
    100,
    1500,
    'The cloud below may top out about 900 m under you, with little or no cloud above.',
  ],
  [60, 80, null, 'Cloud may lie below you, but there is more above.'],
  [5, 0, null, 'Expect little or no cloud above you, and no sea of cloud below.'],
  [null, null, null, null],
])('a summit with %s above and %s below', (cloudAbove, cloudBelow, cloudTop, sentence) => {
  expect(describeSummit({ cloudAbove, cloudBelow, cloudTop }, 2400, format)).toBe(sentence);
});

test.each([
  [['-SHRA', 'BR'], 'Light rain showers, mist'],
  [['FZFG'], 'Freezing fog'],
  [['+TSRAGR'], 'Thunderstorm with heavy rain and hail'],
  [['VCSH'], 'Showers nearby'],
  [[], ''],
])("a station's %o reads %s", (weather, words) => {
  expect(describePresentWeather({ weather })).toBe(words);
});

test("a station's layers and whereabouts are in plain words", () => {
  const layers = [
    { cover: 'FEW', base: 914 },
    { cover: 'BKN', base: null },
  ];
  const station = { ...reportOf(0, { layers }), distanceKm: 5.2, bearing: 40 };
  expect(describeLayers(station, format)).toBe('A few clouds at 910\u00a0m, broken cloud');
  expect(describeWhereabouts(station, 2400, format)).toBe('5.2 km north-east, 2,370 m lower');
});

test.each([
  [{ weatherCode: 95 }, 'Not counted in the score: thunder, rain or snow.'],
  [{ modelCloud: [[0], [0], [55]] }, null],
])('an hour of %j says what its score leaves out', (weather, words) => {
  expect(describeUnscored(judgeHour(darkHour(weather), 0))).toBe(words);
});
