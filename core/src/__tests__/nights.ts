import { createFormatter } from '../format';
import { HOUR_MS, offsetLookup, toMs } from '../time';
import { judgeNight, nightHoursOf } from '../verdict';
import { darkHour, EVENING } from './builders';

export const format = createFormatter({ units: 'metric', clock: 'h24' });

export const timeIn = forecast => instant =>
  format.time(instant, offsetLookup(forecast.utcOffsets));
export const rangeIn = forecast => span =>
  format.timeRange(span, offsetLookup(forecast.utcOffsets));

export const nightOf = (...changes) => changes.map(darkHour);

/** Judges made-up hours, whose sun and Moon stand still within each hour. */
export function judge(hours, now = EVENING, elevation = 0) {
  const stretches = hours.map(({ time, sunAlt, moonAlt }) => [
    { start: toMs(time), end: toMs(time) + HOUR_MS, sunAlt, isMoonUp: moonAlt > 0 },
  ]);
  return judgeNight(nightHoursOf(hours, stretches, elevation), now);
}
