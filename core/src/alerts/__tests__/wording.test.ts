import { describe, expect, it } from 'vitest';
import { offsetsOf, zoneOf } from '../../__tests__/builders';
import { createFormatter } from '../../format';
import { toIso } from '../../time';
import { evaluateRule } from '../evaluation';
import { composeMail } from '../mailWording';
import { composeNotice } from '../wording';
import { at, contextAt, siteAlert } from './fixtures';

function notice(alerts, now = '10 15:00', { clock = 'h24', zone = 'UTC' } = {}) {
  const format = createFormatter({ units: 'metric', clock });
  return composeNotice(alerts, { format, offsetAt: zoneOf(zone), now: at(now) });
}

const fetched = time => ({ fetchedAt: toIso(at(time)) });

describe('composeNotice', () => {
  it('says where, when, how good and what to watch for', () => {
    const dew = { from: toIso(at('11 00:00')), frost: false };
    expect(notice([siteAlert({ window: { dew } })])).toMatchObject({
      title: 'Good skies ahead',
      body: 'Ridge: 22:00–01:00 tonight, peak 86. Dew from midnight.',
    });
  });

  it("uses the person's clock", () => {
    expect(notice([siteAlert()], '10 15:00', { clock: 'h12' }).body).toBe(
      'Ridge: 10\u00a0pm–1\u00a0am tonight, peak 86.'
    );
  });

  it('names the rain that a score of 93 cannot see', () => {
    const context = contextAt(
      '10 15:00',
      { '10 22:00': [93, 93] },
      { weather: { precipProb: 80 } }
    );
    const window = evaluateRule(context, []).records[0].latestWindow;
    expect(notice([siteAlert({ window })])).toMatchObject({
      title: 'Rain or snow likely, though the sky scores well',
      body: 'Ridge: 22:00–00:00 tonight, peak 93. Rain or snow likely.',
    });
  });

  it.each([
    [[{ window: { cautions: ['fog'] } }], 'Fog, though the sky scores well'],
    [[{}, { window: { cautions: ['fog'] } }], 'Fog in 1 of 2 good spells'],
    [[{ kind: 'reminder', window: { isBelowRule: true } }], 'A little below your rule now'],
    [[{ kind: 'reminder' }], 'Reminder: good skies ahead'],
    [[{ kind: 'called-off' }], 'Called off'],
    [[{}, { kind: 'called-off' }], '1 called off, a good spell ahead'],
  ])('leads with the catch in %j', (alerts, title) => {
    expect(notice(alerts.map(siteAlert)).title).toBe(title);
  });

  it("marks site time when it differs from the person's", () => {
    const canberra = siteAlert({
      start: '10 11:00',
      end: '10 14:00',
      site: { lat: -35.3, lon: 149.1 },
      utcOffsets: offsetsOf('Australia/Sydney'),
    });
    expect(notice([canberra], '10 03:00', { zone: 'America/Los_Angeles' }).body).toBe(
      'Ridge: 22:00–01:00 tonight (site time), peak 86.'
    );
  });

  it.each([
    ['09 21:00', '22:00–01:00 on Tuesday night'],
    ['10 02:00', '22:00–01:00 on Tuesday night'],
    ['10 07:00', '22:00–01:00 tonight'],
    ['10 22:30', 'now until 01:00'],
  ])('is true when shown at %s', (now, when) => {
    expect(notice([siteAlert(fetched(now))], now).body).toBe(`Ridge: ${when}, peak 86.`);
  });

  it('gives the length of a run that outlasts a day', () => {
    expect(notice([siteAlert({ end: '12 04:00' })]).body).toBe(
      'Ridge: 30 hours from 22:00 tonight, peak 86.'
    );
  });

  it("gives an old forecast's age", () => {
    expect(notice([siteAlert(fetched('10 00:00'))], '10 07:00').body).toMatch(
      /\nFrom the forecast of 7 hours ago\.$/
    );
  });

  it('lists four alerts and counts the rest', () => {
    const lines = notice(Array.from({ length: 7 }, () => siteAlert())).body.split('\n');
    expect(lines).toHaveLength(5);
    expect(lines[4]).toBe('And 3 more in Alerts.');
  });
});

it('says in a mail which morning a window after midnight is on', () => {
  const format = createFormatter({ units: 'metric', clock: 'h24' });
  const alerts = [siteAlert(), siteAlert({ start: '11 00:30', end: '11 03:00' })];
  const { sections } = composeMail(alerts, new Map(), {
    format,
    offsetAt: zoneOf('UTC'),
    now: at('10 15:00'),
  });
  expect(sections.map(({ night }) => night)).toEqual([
    'Night of Tue 10 Mar',
    'Night of Tue 10 Mar, early on Wednesday',
  ]);
});
