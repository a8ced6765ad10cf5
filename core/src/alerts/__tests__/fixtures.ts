import { fineWeather, zoneOf } from '../../__tests__/builders';
import { HOUR_MS, toIso, toMs } from '../../time';
import { evaluateRule } from '../evaluation';
import { siteHoursOf } from '../runs';
import { DEFAULT_RULE } from '../schemas';

/** A time on a day of March 2026, such as "10 22:30", in UTC. */
export const at = dayAndTime => toMs(`2026-03-${dayAndTime.replace(' ', 'T')}Z`);

/** Five days of hours that score 0, but for runs given as `{ '10 22:00': [80, 86, 80] }`. */
export function hoursWith(runs, weather = {}) {
  const scores = new Map(
    Object.entries(runs).flatMap(([start, run]) =>
      run.map((score, index) => [at(start) + index * HOUR_MS, score])
    )
  );
  return Array.from({ length: 120 }, (_, index) => {
    const time = at('09 12:00') + index * HOUR_MS;
    const score = scores.has(time) ? scores.get(time) : 0;
    const cloudTotal = score === null ? null : 100 * (1 - (score / 100) ** (2 / 3));
    return {
      ...fineWeather(time, { cloudTotal, ...weather }),
      sunAlt: -30,
      moonAlt: -10,
      moonIllum: 0,
      darkness: 'night',
      score,
    };
  });
}

const LONDON = { lat: 51.5, lon: 0 };

export function contextAt(now, runs, { rule = {}, fetchedAt = now, weather, ...rest } = {}) {
  const source = {
    site: LONDON,
    utcOffsets: [{ from: toIso(at('01 00:00')), minutes: 0 }],
    elevation: 100,
    fetchedAt: toIso(at(fetchedAt)),
    hours: hoursWith(runs, weather),
    reports: [],
  };
  return {
    rule: { ...DEFAULT_RULE, ...rule },
    forecast: siteHoursOf(source, at(now)),
    site: LONDON,
    siteOffsetAt: zoneOf('UTC'),
    personOffsetAt: zoneOf('UTC'),
    isJustSaved: false,
    now: at(now),
    ...rest,
  };
}

const TOLD = { wasTold: true, wasReminded: false, wasCalledOff: false };

/** `deliveries` says what has reached the person of the `records` given. */
export const evaluate = (now, runs, { deliveries, ...options } = {}, records = []) =>
  evaluateRule(
    contextAt(now, runs, options),
    records.map(record => ({ record, deliveries: { ...TOLD, ...deliveries } }))
  );

export const confirmed = ({ records }) => records.map(record => ({ ...record, retryAt: null }));

export const siteAlert = ({ start = '10 22:00', end = '11 01:00', window = {}, ...rest } = {}) => ({
  id: 'ridge-tonight',
  kind: 'alert',
  locationId: 'ridge',
  locationName: 'Ridge',
  site: LONDON,
  utcOffsets: [{ from: toIso(at('01 00:00')), minutes: 0 }],
  window: {
    start: toIso(at(start)),
    end: toIso(at(end)),
    night: '2026-03-10',
    peakScore: 86,
    cautions: [],
    dew: null,
    ...window,
  },
  fetchedAt: toIso(at('10 15:00')),
  heldUntil: null,
  sentAt: null,
  quietStart: null,
  quietEnd: null,
  ...rest,
});
