import { afterEach, expect, test, vi } from 'vitest';
import { zoneOf } from '../../__tests__/builders';
import { HOUR_MS, MINUTE_MS } from '../../time';
import { createFormatter } from '..';

const metric = createFormatter({ units: 'metric', clock: 'h24' });
const imperial = createFormatter({ units: 'imperial', clock: 'h12' });

afterEach(() => vi.unstubAllGlobals());

test.each([
  ['temp', -0.4, '0°', '31°'],
  ['temp', -17.9, '−18°', '0°'],
  ['tempWithUnit', 20, '20°C', '68°F'],
  ['tempGap', 1.5, '1.5°C', '2.7°F'],
  ['wind', 10, '36 km/h', '22 mph'],
  ['distance', 5.24, '5.2 km', '3.3 mi'],
  ['distance', 1234, '1,234 km', '767 mi'],
  ['height', 2370, '2,370 m', '7,780 ft'],
  ['visibility', 250, '250 m', '820 ft'],
  ['compass', 350, 'N', 'N'],
  ['percent', null, '–', '–'],
  ['visibility', null, '–', '–'],
  ['spokenWind', null, 'unknown', 'unknown'],
])('%s of %s is %s or %s', (kind, value, inMetric, inImperial) => {
  expect([metric[kind](value), imperial[kind](value)]).toEqual([inMetric, inImperial]);
});

test.each([
  ['metric', 'mph', '22 mph', '22 miles per hour', '20°C'],
  ['metric', 'ms', '10 m/s', '10 metres per second', '20°C'],
  ['imperial', 'knots', '19 kn', '19 knots', '68°F'],
  ['imperial', 'kmh', '36 km/h', '36 kilometres per hour', '68°F'],
])('with %s units the wind can be in %s', (units, windUnit, ...expected) => {
  const format = createFormatter({ units, windUnit, clock: 'h24' });
  expect([format.wind(10), format.spokenWind(10), format.tempWithUnit(20)]).toEqual(expected);
  expect(format.fromWindUnits(format.toWindUnits(10))).toBeCloseTo(10);
});

test('a duration leaves out the part that is zero', () => {
  const lengths = [26, 540, 465].map(minutes => metric.duration(minutes * MINUTE_MS));
  expect(lengths.join('|').replaceAll('\u00a0', ' ')).toBe('26 min|9 h|7 h 45 min');
});

test('both clocks read midnight, noon and minutes', () => {
  const minutes = [0, 720, 1300];
  expect(minutes.map(metric.clockTime)).toEqual(['00:00', '12:00', '21:40']);
  expect(minutes.map(imperial.clockTime)).toEqual(['12\u00a0am', '12\u00a0pm', '9:40\u00a0pm']);
});

test('times in India and Ukraine are right with no Intl at all', () => {
  const [india, ukraine] = [zoneOf('Asia/Kolkata'), zoneOf('Europe/Kyiv')];
  vi.stubGlobal('Intl', undefined);
  expect(metric.time('2026-10-10T12:00:00Z', india)).toBe('17:30');
  const acrossTheChange = { start: '2026-10-24T20:00:00Z', end: '2026-10-25T03:00:00Z' };
  expect(metric.timeRange(acrossTheChange, ukraine)).toBe('23:00–05:00');
  expect(metric.date('2026-10-10')).toBe('Sat 10 Oct');
  expect([330, -210, 0].map(metric.zone)).toEqual(['UTC+5:30', 'UTC−3:30', 'UTC']);
});

test('ages read naturally, also when the phone runs slow', () => {
  const ages = [-MINUTE_MS, 12 * MINUTE_MS, 7 * HOUR_MS, 50 * HOUR_MS];
  expect(ages.map(age => metric.age(0, age))).toEqual([
    'just now',
    '12 min ago',
    '7 hours ago',
    '2 days ago',
  ]);
});

test('a span says when the clocks change within it', () => {
  const { clockChange } = createFormatter({ units: 'metric', clock: 'h24' });
  const span = { start: 0, end: 3_600_000 };
  expect(clockChange(span, time => (time < span.end ? -420 : -360))).toMatch(/go forward 1\sh/);
  expect(clockChange(span, time => (time < span.end ? 660 : 630))).toMatch(/go back 30\smin/);
  expect(clockChange(span, () => 60)).toBeNull();
});
