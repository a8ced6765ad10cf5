import { expect, test } from 'vitest';
import { darkHour, EVENING, reportOf } from '../../__tests__/builders';
import { blendHour } from '../../stations';
import { HOUR_MS, toIso } from '../../time';
import { describeReason, judgeHour, judgeNight } from '..';

const judge = (hours, now = EVENING) =>
  judgeNight(
    hours.map(hour => judgeHour(hour, 0)),
    now
  );
const nightOf = (...changes) => changes.map(darkHour);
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
  [{ visibility: 999 }, 'maybe', 'Mostly clear above, but fog may hide it.', ['fog']],
  [{ aerosolDepth: 0.8 }, 'maybe', 'Mostly clear, but haze dims the stars.', ['haze']],
  [SPLIT, 'maybe', 'It could be clear, but the forecasts disagree.', ['models']],
  [
    { ...MOONLIT, cloudTotal: 10 },
    'maybe',
    'Clear but moonlit: good for the Moon and planets.',
    [],
  ],
  [{ cloudTotal: 40, cloudMid: 40 }, 'maybe', 'Expect gaps in the mid-level cloud.', []],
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
  expect(describeReason(judgement, { moonset: '21:40' })).toBe(
    'Clear once the Moon sets at 21:40.'
  );
  expect(judgement.prime).toEqual([judgement.window, { start: hourAt(6), end: hourAt(8) }]);
});

test('one good hour is a Maybe, and a missing hour breaks a run', () => {
  const judgement = judge(nightOf({}, { cloudTotal: null }, {}));
  expect(judgement).toMatchObject({ verdict: 'maybe', reason: { cause: 'brief' }, hasGaps: true });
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

const CLEAR_SENSOR = { cloudCover: 0, clearCode: 'CLR', layers: [] };
const CAVOK = { cloudCover: 0, clearCode: 'CAVOK', layers: [] };
const FOG = { cloudCover: 100, layers: [{ cover: 'VV', base: 30 }], weather: ['FZFG'] };
const DECK = { cloudCover: 100, layers: [{ cover: 'OVC', base: 610 }], weather: ['-RA'] };

test.each([
  ['fog at the station', {}, FOG, 40, 50, null, 50, ['fog']],
  ['unseen cirrus', { cloudTotal: 40, cloudHigh: 40 }, CLEAR_SENSOR, 40, 20, 'high-cloud', 40, []],
  ['low cloud that is gone', { cloudTotal: 80, cloudLow: 80 }, CLEAR_SENSOR, 40, 40, null, 40, []],
  [
    'CAVOK under cloud',
    { cloudTotal: 20, cloudMid: 20 },
    CAVOK,
    40,
    10,
    'mid-and-high-cloud',
    20,
    [],
  ],
  ['a deck under a summit', {}, DECK, 2400, 50, 'below-site', 0, []],
  ['a wet deck over a hill', {}, DECK, 1140, 50, null, 50, ['rain']],
])('%s', (_, models, sky, elevation, blended, blindSpot, judgedCloud, cautions) => {
  const hour = blendHour(darkHour(models), reportOf(EVENING, sky), elevation);
  expect(hour).toMatchObject({ cloudTotal: blended, blend: { blindSpot } });
  expect(hour.score).toBe(darkHour({ cloudTotal: blended }).score);
  const judged = judgeHour(hour, elevation);
  expect(judged.score).toBe(darkHour({ cloudTotal: judgedCloud }).score);
  expect(judged.cautions).toEqual(cautions);
});
