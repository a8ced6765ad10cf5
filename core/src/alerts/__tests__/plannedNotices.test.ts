import { describe, expect, it } from 'vitest';
import { zoneOf } from '../../__tests__/builders';
import { toIso } from '../../time';
import { planNotices } from '../plannedNotices';
import { at, siteAlert } from './fixtures';

const plan = (alerts, now, name = 'UTC') =>
  planNotices(alerts, at(now), zoneOf(name)).map(planned => [
    toIso(planned.at).slice(8, 16).replace('T', ' '),
    ...planned.alerts.map(alert => alert.id),
  ]);

describe('planNotices', () => {
  it('shows alerts that are due together in one notification, soonest first', () => {
    const later = siteAlert({ id: 'later', start: '11 21:00', end: '11 23:00' });
    expect(plan([later, siteAlert({ id: 'soon' })], '10 15:00')).toEqual([
      ['10 15:00', 'soon', 'later'],
    ]);
  });

  it("puts off an alert collected in quiet hours, by the phone's own clock", () => {
    const alert = siteAlert({ id: 'a', quietStart: '14:00', quietEnd: '18:00' });
    expect(plan([alert], '10 15:00')).toEqual([['10 18:00', 'a']]);
    expect(plan([alert], '10 15:00', 'America/Denver')).toEqual([['10 15:00', 'a']]);
  });

  it('waits for the release of a held alert', () => {
    const alert = siteAlert({ id: 'a', heldUntil: toIso(at('10 18:00')) });
    expect(plan([alert], '10 15:00')).toEqual([['10 18:00', 'a']]);
  });

  it('keeps a later night for the morning, unless its rule was saved a moment ago', () => {
    const later = { id: 'a', start: '11 21:00', end: '11 23:00', window: { night: '2026-03-11' } };
    const sentAt = time => [siteAlert({ ...later, sentAt: toIso(at(time)) })];
    expect(plan(sentAt('10 21:59'), '10 22:00')).toEqual([['11 08:00', 'a']]);
    expect(plan(sentAt('10 23:00'), '10 23:01')).toEqual([['10 23:01', 'a']]);
    expect(plan(sentAt('10 23:00'), '11 02:00')).toEqual([['11 08:00', 'a']]);
  });

  it('drops an alert whose window is over, or will be when quiet hours end', () => {
    expect(plan([siteAlert()], '11 01:00')).toEqual([]);
    expect(plan([siteAlert({ quietStart: '21:00', quietEnd: '07:00' })], '10 21:30')).toEqual([]);
  });
});
