import type { Coordinates, ScoredHour } from '../schemas';
import { HOUR_MS, MINUTE_MS, roundToMinute, toMs, type Span } from '../time';
import { crossingBetween } from './crossing';
import { vectorOf } from './ephemeris';
import { upperEdgeOf } from './horizon';
import { SUN_ALTITUDES } from './nightSky';
import { viewFrom } from './positions';

/** Part of an hour in which the stage of darkness holds and the Moon neither rises nor sets. */
export interface SkyStretch extends Span {
  sunAlt: number;
  isMoonUp: boolean;
}

type HourSky = Pick<ScoredHour, 'time' | 'sunAlt' | 'moonAlt'>;
type Curve = (time: number) => number;

const DARK_STAGES = [SUN_ALTITUDES.nautical, SUN_ALTITUDES.astro, SUN_ALTITUDES.night];
// The Moon's centre at moonrise, give or take `SURE_MARGIN`.
const MOONRISE_ALTITUDE = -0.83;
const SURE_MARGIN = 0.05;
// A body that stays this near a line at both ends of an hour may cross it and come back.
const GRAZING_MARGIN = 1.5;
const GRAZING_STEP_MS = 10 * MINUTE_MS;

const staysClearOf = (line: number, first: number, last: number) =>
  Math.min(first, last) > line + GRAZING_MARGIN || Math.max(first, last) < line - GRAZING_MARGIN;

/** `first` and `last` are the curve's rough heights at the hour's ends, which spare most searches. */
function crossingsIn(start: number, first: number, last: number, heightAt: Curve): number[] {
  const grazes = Math.max(Math.abs(first), Math.abs(last)) < GRAZING_MARGIN;
  const isClose = Math.min(Math.abs(first), Math.abs(last)) < SURE_MARGIN;
  if (!grazes && !isClose) {
    return first * last < 0 ? [crossingBetween(heightAt, start, start + HOUR_MS)] : [];
  }
  const crossings: number[] = [];
  for (let time = start; time < start + HOUR_MS; time += GRAZING_STEP_MS) {
    if (heightAt(time) * heightAt(time + GRAZING_STEP_MS) < 0) {
      crossings.push(crossingBetween(heightAt, time, time + GRAZING_STEP_MS));
    }
  }
  return crossings;
}

/** Cuts each of some consecutive hours at the minutes of its dusks, dawns, moonrise and moonset. */
export function hourStretches(site: Coordinates, hours: readonly HourSky[]): SkyStretch[][] {
  const view = viewFrom(site);
  const sunAt: Curve = time => view(vectorOf('sun', time), time).altitude;
  const moonEdgeAt: Curve = time => upperEdgeOf('moon', view, time);
  const firstStart = hours[0] ? toMs(hours[0].time) : 0;

  return hours.map((hour, index) => {
    const start = firstStart + index * HOUR_MS;
    const end = start + HOUR_MS;
    const next = hours[index + 1];
    const sunAfter = next ? next.sunAlt : sunAt(end);
    const moonBefore = hour.moonAlt - MOONRISE_ALTITUDE;
    const whole = [{ start, end, sunAlt: hour.sunAlt, isMoonUp: moonBefore > 0 }];
    if (Math.min(hour.sunAlt, sunAfter) > SUN_ALTITUDES.nautical + GRAZING_MARGIN) {
      return whole;
    }

    const moonAfter = next ? next.moonAlt - MOONRISE_ALTITUDE : moonEdgeAt(end);
    if (
      staysClearOf(0, moonBefore, moonAfter) &&
      DARK_STAGES.every(stage => staysClearOf(stage, hour.sunAlt, sunAfter))
    ) {
      return whole;
    }
    const crossings = crossingsIn(start, moonBefore, moonAfter, moonEdgeAt);
    for (const stage of DARK_STAGES) {
      const overStage: Curve = time => sunAt(time) - stage;
      crossings.push(...crossingsIn(start, hour.sunAlt - stage, sunAfter - stage, overStage));
    }
    const startsOnALine =
      Math.abs(moonBefore) < SURE_MARGIN || DARK_STAGES.some(stage => stage === hour.sunAlt);
    if (crossings.length === 0 && !startsOnALine) {
      return whole;
    }

    const minutes = crossings.map(roundToMinute);
    const stretches: SkyStretch[] = [];
    for (let from = start; from < end;) {
      const to = Math.min(end, ...minutes.filter(minute => minute > from));
      const middle = (from + to) / 2;
      stretches.push({
        start: from,
        end: to,
        sunAlt: sunAt(middle),
        isMoonUp: moonEdgeAt(middle) > 0,
      });
      from = to;
    }
    return stretches;
  });
}
