import { describe, expect, it } from 'vitest';
import { toIso } from '../../time';
import { at, confirmed, evaluate } from './fixtures';

const TONIGHT = { '10 22:00': [80, 86, 80] };
const sent = confirmed(evaluate('10 15:00', TONIGHT));
const kindsSent = (now, runs, options = {}, records = sent) =>
  evaluate(now, runs, options, records).toSend.map(({ kind }) => kind);

describe('a night is called off', () => {
  it.each([
    ['it clouds over', '10 16:00', {}],
    ['it falls 16 points short', '10 16:00', { '10 22:00': [59, 59, 59] }],
    ['what is left is shorter than the rule', '10 16:00', { '10 22:00': [90, 10, 90] }],
    ['its run has moved earlier, and passed', '10 21:00', { '10 19:00': [90, 90] }],
  ])('when %s', (_, now, runs) => {
    expect(kindsSent(now, runs)).toEqual(['called-off']);
  });

  it('when most of a long window is cut, once its first hours are over', () => {
    const long = confirmed(evaluate('10 15:00', { '10 20:00': Array(8).fill(90) }));
    expect(kindsSent('10 22:00', { '10 20:00': [90, 90] }, {}, long)).toEqual(['called-off']);
  });

  it('when the later window that it had moved to clouds over', () => {
    const moved = evaluate('10 16:00', { '11 03:00': [90, 90] }, {}, sent).records;
    expect(kindsSent('11 02:00', {}, {}, moved)).toEqual(['called-off']);
  });

  it.each([
    ['a dip of 15 points', '10 16:00', { '10 22:00': [60, 60, 60] }, {}],
    ['a move within the night', '10 16:00', { '11 03:00': [80, 80] }, {}],
    ['missing hours', '10 16:00', { '10 22:00': [null, null, null] }, {}],
    ['an outage', '10 22:00', {}, { fetchedAt: '10 15:00' }],
    ['a stricter rule', '10 16:00', TONIGHT, { rule: { minScore: 95 } }],
    ['a rule that is off', '10 16:00', {}, { rule: { enabled: false } }],
    ['its window passing', '11 01:00', TONIGHT, {}],
    ['cloud in its last minutes', '11 00:45', {}, {}],
    ['someone who never heard of it', '10 16:00', {}, { deliveries: { wasTold: false } }],
    ['a second time', '10 16:00', {}, { deliveries: { wasCalledOff: true } }],
  ])('but not for %s', (_, now, runs, options) => {
    expect(kindsSent(now, runs, options)).toEqual([]);
  });

  it('and the call-off is withdrawn from those who have not had it once the night is near again', () => {
    const off = evaluate('10 16:00', {}, {}, sent).records;
    const options = { rule: { remind: true }, deliveries: { wasCalledOff: true } };
    expect(evaluate('10 17:00', { '10 22:00': [65, 65] }, options, off).records).toMatchObject([
      { spoiledWindow: null, latestWindow: { isBelowRule: true }, reminderDueAt: null },
    ]);
  });

  it('after quiet hours, and not at all if it has recovered by then', () => {
    const options = { rule: { quietStart: '16:00', quietEnd: '18:00' } };
    const { records, toSend } = evaluate('10 16:00', {}, options, sent);
    expect([toSend, records[0].callOffDueAt]).toEqual([[], at('10 18:00')]);
    expect(kindsSent('10 18:00', {}, options, records)).toEqual(['called-off']);
    expect(kindsSent('10 18:00', TONIGHT, options, records)).toEqual([]);
  });
});

describe('a reminder', () => {
  const asked = { rule: { remind: true } };

  it('comes two hours before the window as it now stands, once, and only if asked for', () => {
    const later = { '10 23:00': [70, 70] };
    expect(kindsSent('10 20:00', later, asked)).toEqual([]);
    expect(evaluate('10 21:00', later, asked, sent)).toMatchObject({
      toSend: [{ kind: 'reminder' }],
      records: [{ latestWindow: { start: toIso(at('10 23:00')), peakScore: 70 } }],
    });
    expect(kindsSent('10 21:00', later)).toEqual([]);
    expect(kindsSent('10 21:00', later, { ...asked, deliveries: { wasReminded: true } })).toEqual(
      []
    );
  });

  it('does not repeat an alert that has only just come', () => {
    expect(evaluate('10 19:45', TONIGHT, asked).records[0].reminderDueAt).toBeNull();
  });

  it.each([
    ['21:00', at('10 21:00')],
    ['23:00', null],
  ])('keeps quiet hours that end at %s', (quietEnd, dueAt) => {
    const rule = { remind: true, quietStart: '19:00', quietEnd };
    expect(evaluate('10 15:00', TONIGHT, { rule }).records[0].reminderDueAt).toBe(dueAt);
  });
});
