import { expect, test } from 'vitest';
import { darkHour } from '../../__tests__/builders';
import {
  agreementOf,
  conditionOf,
  dewRiskOf,
  extinctionOf,
  faintestStar,
  feelsLike,
  precipitationKindOf,
  relativeHumidity,
  seeingOf,
  skyBrightnessAt,
  skyGlowAt,
  transparencyOf,
} from '..';

test.each([
  [9, 2, 'very good'],
  [10, 2, 'good'],
  [29, 6, 'fair'],
  [30, 2, 'poor'],
  [9, 6.1, 'good'],
  [80, 20, 'poor'],
  [null, 2, null],
])('a jet stream of %s m/s over %s m/s gives %s seeing', (jetWind, windSpeed, expected) => {
  expect(seeingOf({ jetWind, windSpeed })).toBe(expected);
});

test.each([
  [{ aerosolDepth: 0.1 }, 'excellent'],
  [{ aerosolDepth: 0.2 }, 'good'],
  [{ aerosolDepth: 0.3 }, 'fair'],
  [{ aerosolDepth: 0.5 }, 'poor'],
  [{ humidity: 90 }, 'fair'],
  [{ visibility: 9999 }, 'fair'],
  [{ cloudHigh: 31 }, 'fair'],
  [{ aerosolDepth: null }, 'good'],
  [{ aerosolDepth: null, humidity: 95 }, 'fair'],
  [{ aerosolDepth: null, humidity: null, visibility: null, cloudHigh: null }, undefined],
])('%o gives %s transparency', (changes, expected) => {
  expect(transparencyOf(darkHour(changes), 0)?.rating).toBe(expected);
});

test('extinction falls with height', () => {
  expect(extinctionOf(0.1, 0)).toBeCloseTo(0.2442, 4);
  expect(extinctionOf(0.1, 4000)).toBeCloseTo(0.2022, 4);
  expect(extinctionOf(null, 0)).toBeNull();
});

test.each([
  [10, 8.1, { level: 'high', frost: false }],
  [10, 6, { level: 'moderate', frost: false }],
  [3, 0, { level: 'moderate', frost: true }],
  [-2, -10, { level: 'low', frost: false }],
])('air at %d with a dew point of %d risks %o', (temp, dewPoint, expected) => {
  expect(dewRiskOf({ temp, dewPoint })).toMatchObject(expected);
});

test('humidity follows from the dew point and stops at 100', () => {
  expect([relativeHumidity(20, 10), relativeHumidity(5, 6), relativeHumidity(5, null)]).toEqual([
    53,
    100,
    null,
  ]);
});

test('wind makes it feel colder, and a missing input leaves it unknown', () => {
  expect(feelsLike({ temp: 0, humidity: 80, windSpeed: 5 })).toBe(-5.9);
  expect(feelsLike({ temp: 0, humidity: 80, windSpeed: null })).toBeNull();
});

test("the faintest star and moonlight match their papers' check values", () => {
  expect([22, 20, 18].map(faintestStar)).toEqual([6.5, 5.5, 4]);
  // A phase angle of 45°, the Moon 20° up, and a point 70° up and 50° from it.
  const glow = skyGlowAt({ sunAlt: -30, moonAlt: 20, moonIllum: 85.355 }, 21.5, 0.15);
  const { moonlight } = glow(Math.sin(70 * (Math.PI / 180)), Math.cos(50 * (Math.PI / 180)));
  expect(moonlight).toBeCloseTo(19.855, 2);
});

test('sky brightness follows the site, needs full darkness, and rises with the moon', () => {
  const site = { bortle: 3, estimatedSqm: 18.4 };
  expect(skyBrightnessAt(site, darkHour(), 0.2)).toBe(21.5);
  expect(skyBrightnessAt({ ...site, bortle: null }, darkHour(), 0.2)).toBe(18.4);
  expect(skyBrightnessAt(site, darkHour({ sunAlt: -15 }), 0.2)).toBeNull();
  expect(skyBrightnessAt(site, darkHour({ moonAlt: 60, moonIllum: 100 }), 0.2)).toBeLessThan(18.5);
});

test.each([
  [[10, 30, null], 'agree'],
  [[10, 60, 20], 'differ'],
  [[10, 61, 20], 'disagree'],
  [[10, null, null], undefined],
])('models at %o %s', (totals, expected) => {
  const modelCloud = totals.map(total => [total, 0, 0, 0]);
  expect(agreementOf({ modelCloud })?.level).toBe(expected);
});

test('the condition goes by our cloud when dry, and tells rain from snow', () => {
  expect(conditionOf({ weatherCode: 3, cloudTotal: 10 })).toBe('clear');
  expect(conditionOf({ weatherCode: 73, cloudTotal: 10 })).toBe('snow');
  expect(conditionOf({ weatherCode: null, cloudTotal: null })).toBeNull();
  expect(precipitationKindOf({ weatherCode: 66, temp: -3 })).toBe('rain');
  expect(precipitationKindOf({ weatherCode: 3, temp: -3 })).toBe('snow');
  expect(precipitationKindOf({ weatherCode: 71, temp: 2 })).toBe('snow');
});

test.each([
  [{ visibility: 600, dewPoint: 9 }, 'fog'],
  [{ visibility: 600, dewPoint: null }, 'fog'],
  [{ visibility: 600, dewPoint: -5 }, 'poor-visibility'],
  [{ cloudAbove: 0, cloudBelow: 100, visibility: 100, weatherCode: 45 }, 'cloud-below'],
  [{ cloudAbove: 0, cloudBelow: 100, weatherCode: 61 }, 'rain'],
  [{ cloudAbove: 90, cloudBelow: 100 }, 'overcast'],
  [{ cloudAbove: 0, cloudBelow: 100, blend: { stationCloud: 100, blindSpot: null } }, 'overcast'],
  [{ cloudAbove: 0, cloudBelow: 10, cloudTotal: 10 }, 'clear'],
])('under full cloud, %j reads as %s', (sky, condition) => {
  expect(conditionOf({ weatherCode: 3, cloudTotal: 100, temp: 10, ...sky })).toBe(condition);
});

test("what falls is the station's snow, however mild the forecast", () => {
  const observed = { cautions: ['rain'], weather: ['-SN'] };
  expect(precipitationKindOf({ weatherCode: 0, temp: 10, observed })).toBe('snow');
});
