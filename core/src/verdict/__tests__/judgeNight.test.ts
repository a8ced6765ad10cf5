import { expect, test } from 'vitest';
import { EVENING } from '../../__tests__/builders';
import { judge, nightOf } from '../../__tests__/nights';
import { HOUR_MS, toIso } from '../../time';
import { cautionsBesideReason, describeGoodHours, describeBestHourCatch, describeReason } from '..';

const allNight = changes => nightOf(changes, changes, changes, changes);
const hourAt = index => toIso(EVENING + index * HOUR_MS);

const MOONLIT = { moonAlt: 30, moonIllum: 100 };
const OVERCAST = { cloudTotal: 100, cloudLow: 100 };
const SPLIT = { cloudTotal: 18, modelCloud: [[0], [0], [55]] };

test.each([
  [{}, 'go', 'Clear and dark.', []],
  [{ cloudTotal: 15, cloudHigh: 15 }, 'go', 'Mostly clear, with a little high cloud.', []],
  [{ cloudTotal: 5, precipProb: 80 }, 'no', 'Rain or snow is likely.', ['rain']],
  [{ precipProb: 30 }, 'maybe', 'Mostly clear, but rain or snow is possible.', ['rain']],
  [{ windSpeed: 30 }, 'no', 'Too windy to set up.', []],
  [{ ...MOONLIT, windSpeed: 30 }, 'no', 'Too windy to set up.', []],
  [{ windGust: 12.1 }, 'maybe', 'Mostly clear, but gusty.', ['gusts']],
  [{ visibility: 999, dewPoint: 8 }, 'maybe', 'Mostly clear above, but fog may hide it.', ['fog']],
  [
    { visibility: 999 },
    'maybe',
    'Mostly clear, but there is a risk of poor visibility.',
    ['visibility'],
  ],
  [{ visibility: 200 }, 'no', 'Visibility is too poor to see the stars.', ['visibility']],
  [{ aerosolDepth: 0.8 }, 'maybe', 'Mostly clear, but haze dims the stars.', ['haze']],
  [SPLIT, 'maybe', 'It could be clear, but the forecasts disagree.', ['models']],
  [
    { ...MOONLIT, cloudTotal: 10 },
    'maybe',
    'Clear but moonlit: good for the Moon and planets.',
    [],
  ],
  [{ cloudTotal: 40, cloudMid: 40 }, 'maybe', 'Some mid-level cloud gets in the way.', []],
  [
    { weatherCode: 95, precipitation: 4, precipProb: 25 },
    'no',
    'Thunderstorms are forecast.',
    ['thunder', 'rain'],
  ],
  [
    { weatherCode: 71, precipProb: 10 },
    'maybe',
    'Mostly clear, but rain or snow is possible.',
    ['rain'],
  ],
  [
    { weatherCode: null, precipitation: 4 },
    'maybe',
    'Mostly clear, but rain or snow is possible.',
    ['rain'],
  ],
  [
    { weatherCode: 45, visibility: null },
    'maybe',
    'Mostly clear above, but fog may hide it.',
    ['fog'],
  ],
  [
    { weatherCode: 75, visibility: 200 },
    'no',
    'Visibility is too poor to see the stars.',
    ['rain', 'visibility'],
  ],
  [
    { ...MOONLIT, cloudTotal: 30, cloudLow: 30 },
    'no',
    'Low cloud and moonlight spoil the view.',
    [],
  ],
  [
    { cloudTotal: 100, cloudLow: 35, cloudMid: 35, cloudHigh: 40 },
    'no',
    'Cloud hides the stars.',
    [],
  ],
  [{ sunAlt: -14 }, 'go', 'Clear, though never fully dark.', []],
  [OVERCAST, 'no', 'Low cloud hides the stars.', []],
  [{ sunAlt: 5 }, 'no', 'The sky never gets dark.', []],
  [{ cloudTotal: null }, null, 'No cloud forecast for this night.', []],
])('a night of %o is %s: %s', (changes, verdict, sentence, cautions) => {
  const judgement = judge(allNight(changes));
  expect(judgement).toMatchObject({ verdict, cautions });
  expect(describeReason(judgement)).toBe(sentence);
});

test('rain and gales leave the score alone', () => {
  expect(judge(allNight({ cloudTotal: 5, precipProb: 80 })).bestScore).toBe(93);
  expect(judge(allNight({ windSpeed: 30 })).bestScore).toBe(50);
});

test('the window is the best run, and the reason says what opens it', () => {
  const judgement = judge(nightOf(MOONLIT, MOONLIT, {}, {}, {}, OVERCAST, {}, {}));
  expect(judgement.window).toEqual({ start: hourAt(2), end: hourAt(5) });
  expect(describeReason(judgement, at => at.slice(11, 16))).toBe(
    'Clear once the Moon sets at 22:00.'
  );
  expect(judgement.prime).toEqual([judgement.window, { start: hourAt(6), end: hourAt(8) }]);
});

test('one good hour is a Maybe, and a missing hour breaks a run', () => {
  const judgement = judge(nightOf({}, { cloudTotal: null }, {}));
  expect(judgement).toMatchObject({
    verdict: 'maybe',
    reason: { cause: 'short-window' },
    hasGaps: true,
  });
});

test('hours that are over do not count', () => {
  const night = nightOf({}, {}, OVERCAST, OVERCAST);
  expect(judge(night, EVENING + HOUR_MS - 1).verdict).toBe('go');
  expect(judge(night, EVENING + HOUR_MS)).toMatchObject({ verdict: 'maybe', bestHour: hourAt(1) });
  expect(judge(night, EVENING + 2 * HOUR_MS)).toMatchObject({ verdict: 'no', bestHour: null });
  expect(judge(night, EVENING + 4 * HOUR_MS).reason).toEqual({ cause: 'over' });
});

test('the observing window has its coldest hour and the start of frost', () => {
  const judgement = judge(
    nightOf({ temp: 6 }, { temp: 3 }, { temp: 2 }, { ...OVERCAST, temp: -9 })
  );
  expect(judgement.coldest).toEqual({ feelsLike: -2.2, at: hourAt(2) });
  expect(judgement.windowDew).toEqual({ from: hourAt(1), frost: true });
});

test('fog all night scores 80, but is a No with no clear hour', () => {
  const judgement = judge(allNight({ visibility: 200, dewPoint: 10, humidity: 100 }));
  expect(judgement).toMatchObject({
    verdict: 'no',
    bestScore: 80,
    goodHours: 0,
    prime: [],
    clear: [],
  });
  expect(describeReason(judgement)).toBe('Fog hides the stars.');
  expect([judgement.cautions, cautionsBesideReason(judgement)]).toEqual([['fog'], []]);
});

test('frost starts at one time, inside the window or before it', () => {
  const judgement = judge(nightOf({ ...OVERCAST, temp: 1 }, { temp: 1 }, { temp: 1 }));
  expect(judgement.window.start).toBe(hourAt(1));
  expect(judgement.nightDew).toEqual({ from: hourAt(0), frost: true });
  expect(judgement.windowDew).toEqual(judgement.nightDew);
});

const STEADY = { cloudTotal: 20, cloudLow: 20 };

test.each([
  [[OVERCAST, {}, OVERCAST], 'Only a short clear spell.'],
  [[{}, OVERCAST, {}], 'Clear until low cloud moves in.'],
  [[OVERCAST, {}, {}], 'Clear once the low cloud moves off.'],
  [[{ ...STEADY, sunAlt: -9 }, STEADY, STEADY], 'Mostly clear, with a little low cloud.'],
  [[STEADY, STEADY, { cloudTotal: 22, cloudLow: 22 }], 'Mostly clear, with a little low cloud.'],
  [[MOONLIT, {}, {}, { precipProb: 50 }], 'Clear at first, then a risk of rain or snow.'],
  [[{ visibility: 500, dewPoint: 8 }, {}, {}], 'Clear once the risk of fog has passed.'],
  [[{}, {}, { windSpeed: 13 }], 'Clear, and best until the wind picks up.'],
  [[{}, MOONLIT, MOONLIT], 'Clear, but best only until the Moon rises.'],
  [[{ sunAlt: -9 }], 'Clear, but there is little dark time.'],
])('hours of %j read: %s', (hours, sentence) => {
  expect(describeReason(judge(nightOf(...hours)))).toBe(sentence);
});

test.each([
  [11.1, 9.3, '9 clear, dark hours'],
  [11.1, 3, '11 good hours'],
  [1, 1, '1 clear, dark hour'],
  [1.4, 0.4, '1½ good hours'],
  [0.4, 0.4, 'Under an hour of good sky'],
  [0, 0, null],
  [null, null, null],
])('%s good hours, %s of them dark, read: %s', (goodHours, darkHours, phrase) => {
  expect(describeGoodHours({ goodHours, darkHours })).toBe(phrase);
});

test('good hours outside the window are counted "in all"', () => {
  const judgement = judge(nightOf({}, {}, {}, OVERCAST, {}, {}));
  expect(describeGoodHours(judgement)).toBe('5 clear, dark hours in all');
});

test.each([
  [{ precipProb: 40 }, 'At the best hour: rain or snow possible'],
  [{ precipProb: 40, weatherCode: 95 }, 'At the best hour: thunder'],
  [{}, null],
])('a best hour of %j outside the window says its catch', (weather, words) => {
  const thin = { cloudTotal: 15, cloudHigh: 15 };
  const hours = nightOf(weather, OVERCAST, thin, thin);
  const judgement = judge(hours);
  expect(judgement).toMatchObject({ bestHour: hours[0].time, window: { start: hours[2].time } });
  expect(describeBestHourCatch(judgement)).toBe(words);
});

const SEA_OF_CLOUD = { ...OVERCAST, visibility: 100, cloudAbove: 0, cloudBelow: 100 };

test('a summit over a sea of cloud is a Maybe that says why, and keeps its score', () => {
  const judgement = judge(allNight(SEA_OF_CLOUD), EVENING, 2400);
  expect(judgement).toMatchObject({ verdict: 'maybe', bestScore: 0, cautions: [] });
  expect(judgement.window).toEqual({ start: hourAt(0), end: hourAt(4) });
  expect(describeReason(judgement)).toMatch(/cloud that may lie below this summit/);
});

test('a wisp of cloud under a summit is not given as the reason for a Maybe', () => {
  const wisp = { sunAlt: -9, cloudTotal: 5, cloudLow: 5, cloudAbove: 0, cloudBelow: 5 };
  expect(judge(allNight(wisp), EVENING, 2400).reason).toEqual({ cause: 'twilight' });
});

test.each([[{ cloudAbove: 60 }], [{ cloudAbove: null }], [{ windSpeed: 20 }], [MOONLIT]])(
  'with %o the sky above a summit would be no Go, so it stays a No',
  changes => {
    expect(judge(allNight({ ...SEA_OF_CLOUD, ...changes }), EVENING, 2400).verdict).toBe('no');
  }
);
