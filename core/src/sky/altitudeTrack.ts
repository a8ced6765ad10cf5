import { durationOf, MINUTE_MS, type Span } from '../time';
import { crossingBetween } from './crossing';

const SAMPLE_STEP_MS = 10 * MINUTE_MS;

/** A body's altitude through a span, sampled once and then asked about several heights. */
export interface AltitudeTrack {
  spansAbove(degrees: number): Span[];
  spansBelow(degrees: number): Span[];
}

export function trackAltitude(altitudeAt: (time: number) => number, within: Span): AltitudeTrack {
  const steps = Math.max(1, Math.ceil(durationOf(within) / SAMPLE_STEP_MS));
  const timeOf = (step: number) => within.start + (durationOf(within) * step) / steps;
  const samples = Array.from({ length: steps + 1 }, (_, step) => altitudeAt(timeOf(step)));

  function spansWhere(degrees: number, passes: (altitude: number) => boolean): Span[] {
    const crossingBefore = (step: number) =>
      crossingBetween(time => altitudeAt(time) - degrees, timeOf(step - 1), timeOf(step));
    const spans: Span[] = [];
    let open: Span | null = null;
    samples.forEach((altitude, step) => {
      if (passes(altitude) && !open) {
        const start = step === 0 ? within.start : crossingBefore(step);
        open = { start, end: within.end };
        spans.push(open);
      } else if (!passes(altitude) && open) {
        open.end = crossingBefore(step);
        open = null;
      }
    });
    return spans;
  }

  return {
    spansAbove: degrees => spansWhere(degrees, altitude => altitude > degrees),
    spansBelow: degrees => spansWhere(degrees, altitude => altitude <= degrees),
  };
}

export const longestOf = (spans: Span[]): Span | null =>
  spans.reduce<Span | null>(
    (longest, span) => (!longest || durationOf(span) > durationOf(longest) ? span : longest),
    null
  );
