import { describe, expect, it } from 'vitest';
import { zoneOf } from '../../__tests__/builders';
import { toIso } from '../../time';
import { at, confirmed, evaluate } from './fixtures';

const TONIGHT = { '10 22:00': [80, 86, 80] };
const quiet = (quietStart, quietEnd) => ({ rule: { quietStart, quietEnd } });

const alertsIn = ({ toSend }) =>
  toSend.filter(({ kind }) => kind === 'alert').map(({ night }) => night);
const nightsSent = (...args) => alertsIn(evaluate(...args));

describe('what qualifies', () => {
  it('sends a run that is long and good enough, whole, under the night in which it starts', () => {
    const { records, toSend } = evaluate('10 15:00', { '11 01:00': [75, 86, 80] });
    expect(toSend).toEqual([{ night: '2026-03-10', kind: 'alert' }]);
    expect(records).toMatchObject([
      { start: at('11 01:00'), end: at('11 04:00'), peakScore: 86, state: 'sent' },
    ]);
  });

  it.each([
    ['one point short', [74, 74, 74]],
    ['broken by a poor hour', [80, 60, 80]],
    ['broken by an hour with no score', [80, null, 80]],
  ])('ignores a run that is %s', (_, scores) => {
    expect(evaluate('10 15:00', { '10 22:00': scores }).records).toEqual([]);
  });

  it('counts the hour in progress, and none that is over', () => {
    expect(nightsSent('10 23:59', TONIGHT)).toEqual(['2026-03-10']);
    expect(nightsSent('11 00:00', TONIGHT)).toEqual([]);
  });

  it('needs half an hour to be left', () => {
    const options = { rule: { minRunHours: 1 } };
    expect(nightsSent('11 00:30', TONIGHT, options)).toEqual(['2026-03-10']);
    expect(evaluate('11 00:56', TONIGHT, options).records).toEqual([]);
  });

  it('qualifies a run by its hours within the next 48, and reports all of it', () => {
    const far = { '12 22:00': [80, 80, 80, 95] };
    expect(nightsSent('10 23:30', far)).toEqual([]);
    expect(evaluate('11 00:00', far).records).toMatchObject([
      { night: '2026-03-12', end: at('13 02:00'), peakScore: 95 },
    ]);
  });

  it("names the night by the site's clock", () => {
    const options = { siteOffsetAt: zoneOf('America/Denver') };
    expect(nightsSent('10 15:00', { '11 04:00': [80, 80] }, options)).toEqual(['2026-03-10']);
    expect(nightsSent('10 15:00', { '11 12:00': [80, 80] }, options)).toEqual(['2026-03-10']);
  });

  it("takes the longest of a night's runs, and one for each night", () => {
    const runs = { '10 20:00': [99, 99], '11 00:00': [80, 80, 80], '11 21:00': [76, 76] };
    expect(evaluate('10 15:00', runs).records).toMatchObject([
      { night: '2026-03-10', start: at('11 00:00') },
      { night: '2026-03-11' },
    ]);
  });

  it('never alerts from a forecast over 6 hours old, from none, or with the rule off', () => {
    expect(nightsSent('10 15:00', TONIGHT, { fetchedAt: '10 09:00' })).toHaveLength(1);
    expect(nightsSent('10 15:01', TONIGHT, { fetchedAt: '10 09:00' })).toEqual([]);
    expect(nightsSent('10 15:00', TONIGHT, { forecast: null })).toEqual([]);
    expect(nightsSent('10 15:00', TONIGHT, { rule: { enabled: false } })).toEqual([]);
  });
});

describe('after an alert', () => {
  const sent = confirmed(evaluate('10 15:00', TONIGHT));

  it('does not repeat for a better forecast or an edited rule', () => {
    expect(nightsSent('10 16:00', { '10 19:00': [99, 99] }, {}, sent)).toEqual([]);
    expect(nightsSent('10 16:00', TONIGHT, { rule: { minScore: 50 } }, sent)).toEqual([]);
  });

  it('marks a window that the forecast drops, and unmarks it on its return', () => {
    const dropped = evaluate('10 16:00', {}, {}, sent).records;
    expect(dropped).toMatchObject([{ state: 'sent', stillExpected: false, latestWindow: null }]);
    expect(evaluate('10 17:00', TONIGHT, {}, dropped)).toMatchObject({
      toSend: [],
      records: [{ stillExpected: true, latestWindow: { peakScore: 86 } }],
    });
  });

  it('keeps the announced window and gives the moved one as the latest', () => {
    expect(evaluate('10 16:00', { '11 03:00': [90, 90] }, {}, sent).records).toMatchObject([
      {
        start: at('10 22:00'),
        stillExpected: false,
        latestWindow: { start: toIso(at('11 03:00')) },
      },
    ]);
  });

  it.each([
    ['a stricter rule', '10 16:00', TONIGHT, { rule: { minScore: 95 } }],
    ['its last hour', '11 00:30', TONIGHT, {}],
    ['an outage', '10 22:00', {}, { fetchedAt: '10 15:00' }],
    ['a forecast made after it', '11 02:00', {}, {}],
  ])('does not call the window dropped because of %s', (_, now, runs, options) => {
    expect(evaluate(now, runs, options, sent).records[0].stillExpected).toBe(true);
  });
});

describe('quiet hours', () => {
  const evening = quiet('09:00', '18:00');
  const held = evaluate('10 15:00', TONIGHT, evening);

  it('hold an alert, and it is sent when they end', () => {
    expect(held).toMatchObject({
      toSend: [],
      records: [{ state: 'held', heldUntil: at('10 18:00'), sentAt: null }],
    });
    expect(nightsSent('10 18:00', TONIGHT, evening, held.records)).toEqual(['2026-03-10']);
  });

  it("follow the person's clock, not the site's", () => {
    const options = { ...evening, personOffsetAt: zoneOf('Asia/Tokyo') };
    expect(nightsSent('10 15:00', TONIGHT, options)).toEqual(['2026-03-10']);
  });

  it('bring the next check forward to their end', () => {
    expect(evaluate('10 17:10', TONIGHT, quiet('09:00', '17:40')).nextCheckAt).toBe(at('10 17:40'));
  });

  it('withdraw a held alert that the forecast drops, then let it expire', () => {
    const withdrawn = evaluate('10 16:00', {}, evening, held.records).records;
    expect(withdrawn).toMatchObject([{ state: 'held', stillExpected: false, latestWindow: null }]);
    expect(evaluate('10 18:00', {}, evening, withdrawn).records[0].state).toBe('expired');
  });

  it('release an alert with half an hour left, however long its rule, and not with less', () => {
    const release = (day, end) => {
      const options = { rule: { quietStart: '09:00', quietEnd: end, minRunHours: 4 } };
      const runs = { '10 21:00': [80, 80, 80, 80] };
      const [record] = evaluate('10 15:00', runs, options).records;
      return [record.unsentReason, nightsSent(`${day} ${end}`, runs, options, [record])];
    };
    expect(release(10, '21:15')).toEqual([null, ['2026-03-10']]);
    expect(release(11, '00:30')).toEqual([null, ['2026-03-10']]);
    expect(release(11, '00:31')).toEqual(['quiet-hours', []]);
  });

  it('prefer a run that outlasts them to a longer one that does not', () => {
    const runs = { '10 19:00': [90, 90, 90, 90], '11 03:00': [80, 80] };
    expect(evaluate('10 15:00', runs, quiet('14:00', '02:00')).records).toMatchObject([
      { state: 'held', start: at('11 03:00') },
    ]);
  });

  it('do not use up a night whose alert expired unseen', () => {
    const expired = evaluate('10 18:00', {}, evening, held.records).records;
    expect(nightsSent('10 19:00', TONIGHT, evening, expired)).toEqual(['2026-03-10']);
  });

  it('let a held alert expire when its rule is turned off', () => {
    const options = { rule: { ...evening.rule, enabled: false } };
    expect(evaluate('10 16:00', TONIGHT, options, held.records).records).toMatchObject([
      { state: 'expired', unsentReason: 'rule-off', latestWindow: null },
    ]);
  });
});

describe('with no quiet hours', () => {
  const LATER = { '11 21:00': [80, 80] };

  it.each(['10 22:00', '11 01:00', '11 07:00'])(
    'a later night found at %s waits for 08:00',
    now => {
      const { records, toSend } = evaluate(now, LATER);
      expect([toSend, records[0].heldUntil]).toEqual([[], at('11 08:00')]);
      expect(nightsSent('11 08:00', LATER, {}, records)).toEqual(['2026-03-11']);
    }
  );

  it('it does not wait before 22:00, after a save, or outside quiet hours that are set', () => {
    expect(nightsSent('10 21:59', LATER)).toHaveLength(1);
    expect(nightsSent('10 23:00', LATER, { isJustSaved: true })).toHaveLength(1);
    expect(nightsSent('10 23:00', LATER, quiet('09:00', '10:00'))).toHaveLength(1);
  });

  it('tonight never waits, here or at a site where it is still morning', () => {
    expect(nightsSent('11 01:00', { '11 03:00': [80, 80] })).toEqual(['2026-03-10']);
    expect(nightsSent('10 09:00', TONIGHT, { personOffsetAt: zoneOf('Pacific/Honolulu') })).toEqual(
      ['2026-03-10']
    );
  });
});

describe('an unconfirmed send', () => {
  const sending = evaluate('10 15:00', TONIGHT);

  it('is left to its sender for a minute, then tried again', () => {
    expect(sending.nextCheckAt).toBe(at('10 15:01'));
    expect(nightsSent('10 15:00:59', TONIGHT, {}, sending.records)).toEqual([]);
    expect(nightsSent('10 15:01', TONIGHT, {}, sending.records)).toEqual(['2026-03-10']);
  });

  it('is not stranded by a clock that is put back', () => {
    expect(nightsSent('10 09:00', TONIGHT, {}, sending.records)).toEqual(['2026-03-10']);
  });

  it('is held when its retry falls in quiet hours', () => {
    const { records } = evaluate('10 15:01', TONIGHT, quiet('15:01', '16:00'), sending.records);
    expect(records).toMatchObject([{ state: 'held', sentAt: null }]);
  });
});
