import { describe, expect, test } from 'vitest';
import { BERLIN, darkHour, EVENING, localTime, reportOf, sourceOf } from '../../__tests__/builders';
import { conditionOf, transparencyOf } from '../../estimates';
import { blendHour } from '../../stations';
import { HOUR_MS, MINUTE_MS, toIso } from '../../time';
import { cautionsOf, describeHour, describeReason, judgeHour } from '../../verdict';
import { buildForecast, cellCautions, forecastAt } from '..';

const HOUR = localTime('2026-01-18 21:00', BERLIN.zone);
const NOW = HOUR + 10 * MINUTE_MS;

const NO_SKY = { cloudCover: null, layers: [] };
const CLEAR_SENSOR = { cloudCover: 0, clearCode: 'CLR', layers: [] };
const CAVOK = { cloudCover: 0, clearCode: 'CAVOK', layers: [] };
const overcastAt = base => ({ cloudCover: 100, layers: [{ cover: 'OVC', base }] });
const seeing = (visibility, ...weather) => ({ visibility, visibilityIsMinimum: false, weather });
const BLIZZARD = { ...NO_SKY, ...seeing(402, 'SN', 'FZFG') };

function forecastWith(sky, { models = {}, elevation = 40, tier = 'premium', now = NOW } = {}) {
  const source = sourceOf(BERLIN, now, () => models, [reportOf(now, sky)]);
  return buildForecast({ ...source, elevation }, tier, now);
}

const cellAt = (forecast, time) =>
  forecast.nights[0].cells.find(cell => cell.start === toIso(time));

describe("a station's weather under a clear forecast", () => {
  test.each([
    [BLIZZARD, ['rain', 'fog'], 'snow and freezing fog', 'snow'],
    [{ ...CLEAR_SENSOR, ...seeing(805, 'FU') }, ['smoke'], 'smoke', 'smoke'],
    [{ ...CAVOK, clearCode: 'NSC', ...seeing(600, 'DS') }, ['dust'], 'a dust storm', 'dust'],
    [{ weather: ['VCTS'] }, ['thunder'], 'a thunderstorm nearby', 'thunder'],
    [
      seeing(400, '-SN', 'FZFG', 'DRSN'),
      ['rain', 'fog'],
      'light snow, freezing fog and drifting snow',
      'snow',
    ],
    [seeing(1200, 'BLSN'), ['visibility'], 'poor visibility in blowing snow', 'poor-visibility'],
    [{ ...NO_SKY, ...seeing(2900) }, ['visibility'], 'poor visibility', 'poor-visibility'],
    [overcastAt(310), ['cloudier'], 'more cloud than forecast', 'partly-cloudy'],
  ])('%j takes this hour and the next out of the Go', (sky, cautions, words, condition) => {
    const forecast = forecastWith(sky);
    const [night] = forecast.nights;
    const marks = [0, 1, 2].map(ahead =>
      cellCautions(cellAt(forecast, HOUR + ahead * HOUR_MS), 40)
    );
    expect(marks).toEqual([cautions, cautions, []]);
    expect(night).toMatchObject({ cautions, window: { start: toIso(HOUR + 2 * HOUR_MS) } });
    expect(describeReason(night)).toBe(
      `A nearby station reports ${words}, but the forecast for later is clear.`
    );
    expect(describeHour(judgeHour(forecast.now, 40))).toBe(
      `The station at Test Field reports ${words}.`
    );
    expect(conditionOf(forecast.now)).toBe(condition);
  });

  test.each([
    ['mist with 3 km of visibility', seeing(3000, 'BR'), 40],
    ['shallow fog', seeing(8000, 'MIFG'), 40],
    ['a station 31 km away', { ...BLIZZARD, lat: BERLIN.lat + 0.28 }, 40],
    ['a report 91 minutes old', { ...BLIZZARD, observedAt: toIso(NOW - 91 * MINUTE_MS) }, 40],
    ['a blizzard far below the site', BLIZZARD, 2400],
    ['rain from a deck under the site', { ...overcastAt(610), weather: ['-RA'] }, 2400],
  ])('%s raises no caution', (_, sky, elevation) => {
    expect(forecastWith(sky, { elevation }).nights[0].cautions).toEqual([]);
  });

  test('rain from a deck over a hill counts, though the station is far below', () => {
    const sky = { ...overcastAt(610), ...seeing(500, '-RA', 'FG') };
    expect(forecastWith(sky, { elevation: 1140 }).nights[0].cautions).toEqual(['rain', 'cloudier']);
  });

  test('a blizzard is neither the best hour nor transparent', () => {
    const { now, nights } = forecastWith(BLIZZARD);
    expect(nights[0].bestHour).toBe(toIso(HOUR + 2 * HOUR_MS));
    expect(transparencyOf(now, 40).rating).toBe('poor');
  });

  test('a Maybe sends people out after the warning, not into it', () => {
    const [night] = forecastWith(BLIZZARD, { models: { cloudTotal: 30 } }).nights;
    expect(night).toMatchObject({ verdict: 'maybe', cautions: ['rain', 'fog'] });
    expect(night.window.start).toBe(toIso(HOUR + 2 * HOUR_MS));
  });

  test.each(['free', 'premium'])('in a saved %s copy it lasts as long as the report', tier => {
    const saved = forecastWith(BLIZZARD, { tier });
    const at = minutes => forecastAt(saved, BERLIN, NOW + minutes * MINUTE_MS);
    expect(at(90).nights[0].cautions).toEqual(['rain', 'fog']);
    expect(cautionsOf(at(90).now, 40)).toEqual(['rain', 'fog']);
    expect(at(91).nights[0]).toMatchObject({ cautions: [], reason: { cause: 'nothing' } });
    expect(at(91).nights[0].cells.flatMap(cell => cellCautions(cell, 40))).toEqual([]);
    expect(cautionsOf(at(91).now, 40)).toEqual([]);
  });
});

describe('the blend', () => {
  const FOG = { cloudCover: 100, layers: [{ cover: 'VV', base: 30 }], weather: ['FZFG'] };

  test.each([
    ['fog at the station', {}, FOG, 40, 50, null, 50],
    ['unseen cirrus', { cloudTotal: 40, cloudHigh: 40 }, CLEAR_SENSOR, 40, 20, 'high-cloud', 40],
    ['low cloud that is gone', { cloudTotal: 80, cloudLow: 80 }, CLEAR_SENSOR, 40, 40, null, 40],
    [
      'CAVOK under cloud',
      { cloudTotal: 20, cloudMid: 20 },
      CAVOK,
      40,
      10,
      'mid-and-high-cloud',
      20,
    ],
    ['a deck under a summit', {}, overcastAt(610), 2400, 50, 'below-site', 0],
    ['a deck over a hill', {}, overcastAt(610), 1140, 50, null, 50],
  ])('%s', (_, models, sky, elevation, blended, blindSpot, judgedCloud) => {
    const hour = blendHour(darkHour(models), reportOf(EVENING, sky), elevation);
    expect(hour).toMatchObject({ cloudTotal: blended, blend: { blindSpot } });
    expect(hour.score).toBe(darkHour({ cloudTotal: blended }).score);
    expect(judgeHour(hour, elevation).score).toBe(darkHour({ cloudTotal: judgedCloud }).score);
  });

  test("the cloud that is blamed is at the level of the station's overcast", () => {
    const { now } = forecastWith(overcastAt(310), { models: { cloudTotal: 60, cloudHigh: 60 } });
    expect(describeHour(judgeHour(now, 40))).toBe('Low cloud hides the stars.');
  });

  test('a red 35 beside a clear sky is explained', () => {
    const { now } = forecastWith(overcastAt(610), { elevation: 2400 });
    expect(now.score).toBe(35);
    expect(describeHour(judgeHour(now, 2400))).toBe(
      'Clear and dark. The score counts cloud at a station far below you.'
    );
  });

  test('an amber 65 beside a No is explained', () => {
    const [night] = forecastWith(CLEAR_SENSOR, {
      models: { cloudTotal: 50, cloudHigh: 50 },
    }).nights;
    expect(night).toMatchObject({ verdict: 'no', bestScore: 65 });
    expect(describeReason(night)).toBe(
      'High cloud hides much of the sky. The score is raised by a station that cannot see high cloud.'
    );
  });
});
