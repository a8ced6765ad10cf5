import { describe, expect, it } from 'vitest';
import { BERLIN, localTime, sourceOf, zoneOf } from '../../__tests__/builders';
import { createFormatter } from '../../format';
import { DAY_MS, toIso, toMs } from '../../time';
import { previewRule } from '../preview';
import { siteHoursOf } from '../runs';
import { DEFAULT_RULE } from '../schemas';
import { describeObstacle } from '../ruleWording';

const EDINBURGH = { lat: 55.95, lon: -3.19, zone: 'Europe/London' };
const TROMSO = { lat: 69.65, lon: 18.96, zone: 'Europe/Oslo' };
const SOUTH_POLE = { lat: -90, lon: 0, zone: 'Antarctica/McMurdo' };
const NEW_MOON = '2026-01-18';
const format = createFormatter({ units: 'metric', clock: 'h24' });

function preview(site, date, { rule = {}, weather = {}, nightsSent = [], ...rest } = {}) {
  const now = localTime(`${date} 13:00`, site.zone);
  const source = sourceOf(site, now, () => weather);
  const context = {
    rule: { ...DEFAULT_RULE, ...rule },
    forecast: siteHoursOf(source, now),
    site,
    isJustSaved: true,
    siteOffsetAt: zoneOf(site.zone),
    personOffsetAt: zoneOf(site.zone),
    now,
    ...rest,
  };
  return previewRule(context, nightsSent);
}

const nightsCaught = (site, date, options) =>
  preview(site, date, options).catches.map(({ night }) => night);
const dayBefore = date => toIso(toMs(date) - DAY_MS).slice(0, 10);

describe('previewRule', () => {
  it('lists what would be caught, even while the rule is off', () => {
    const options = { rule: { enabled: false }, nightsSent: [NEW_MOON] };
    expect(preview(BERLIN, NEW_MOON, options)).toMatchObject({
      obstacle: null,
      catches: [
        { night: NEW_MOON, peakScore: 100, fate: 'already-sent' },
        { night: '2026-01-19', fate: 'send' },
      ],
    });
  });

  it('says which catches quiet hours would hold, and which they would lose', () => {
    const rule = { quietStart: '12:00', quietEnd: '08:00' };
    expect(preview(BERLIN, NEW_MOON, { rule }).catches).toMatchObject([
      { fate: 'quiet' },
      { fate: 'hold', heldUntil: '2026-01-19T07:00:00.000Z' },
    ]);
  });

  it('says that a rule at 75 cannot fire in Edinburgh in June, and until when', () => {
    const { obstacle } = preview(EDINBURGH, '2026-06-15');
    expect(obstacle).toMatchObject({ cause: 'darkness', ceiling: 70 });
    expect(obstacle.until).toMatch(/^2026-07/);
    expect(nightsCaught(EDINBURGH, dayBefore(obstacle.until))).toEqual([obstacle.until]);
    expect(describeObstacle(obstacle, DEFAULT_RULE, format)).toEqual({
      title: `Cannot fire until ${format.date(obstacle.until)}`,
      message: 'The nights are too light this season: even a cloudless sky scores at most 70.',
    });
    expect(nightsCaught(EDINBURGH, '2026-06-15', { rule: { minScore: 70 } })).toHaveLength(2);
  });

  it('blames a full moon, until the first night with enough moonless hours', () => {
    const { obstacle } = preview(BERLIN, '2026-01-02');
    expect(obstacle.cause).toBe('moon');
    expect(nightsCaught(BERLIN, dayBefore(obstacle.until))).toEqual([obstacle.until]);
  });

  it('catches a cloudless full Moon for a rule that ignores it', () => {
    const rule = { ignoreMoon: true };
    expect(preview(BERLIN, '2026-01-02', { rule }).catches[0]).toMatchObject({
      peakScore: 100,
      ignoresMoon: true,
    });
    const cloudy = preview(BERLIN, '2026-01-02', { rule, weather: { cloudTotal: 30 } });
    expect(cloudy.obstacle).toEqual({ cause: 'weather', reachable: 59 });
  });

  it('finds the end of the midnight sun, and of the polar day', () => {
    expect(preview(TROMSO, '2026-06-21').obstacle).toMatchObject({
      cause: 'darkness',
      ceiling: 0,
      until: expect.stringMatching(/^2026-09/),
    });
    const strictest = { rule: { minScore: 95, minRunHours: 6 } };
    expect(preview(SOUTH_POLE, '2026-08-25', strictest).obstacle.until).toMatch(/^2027-0[45]/);
  });

  it('blames the weather when the sky itself allows a run, and says what is in reach', () => {
    expect(preview(BERLIN, NEW_MOON, { weather: { cloudTotal: 30 } }).obstacle).toEqual({
      cause: 'weather',
      reachable: 59,
    });
  });

  it('needs no forecast to see the season, and admits to having none otherwise', () => {
    expect(preview(EDINBURGH, '2026-06-15', { forecast: null }).obstacle.cause).toBe('darkness');
    expect(preview(BERLIN, NEW_MOON, { forecast: null }).obstacle.cause).toBe('no-forecast');
  });
});
