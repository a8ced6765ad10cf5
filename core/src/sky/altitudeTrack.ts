import { durationOf, MINUTE_MS, type Span } from '../time';
import { crossingBetween } from './crossing';

const SAMPLE_STEP_MS = 10 * MINUTE_MS;
// The sky turns 2.5° in a step, so a body that is far from a height cannot reach it for some steps.
const MAX_DEGREES_PER_STEP = 2.6;

/** A body's altitude through a span, sampled where needed as it is asked about heights. */
export interface AltitudeTrack {
  spansAbove(degrees: number): Span[];
  spansBelow(degrees: number): Span[];
}

export function trackAltitude(altitudeAt: (time: number) => number, within: Span): AltitudeTrack {
  const steps = Math.max(1, Math.ceil(durationOf(within) / SAMPLE_STEP_MS));
  const timeOf = (step: number) => within.start + (durationOf(within) * step) / steps;
  const samples: number[] = new Array(steps + 1);

  function spansWhere(degrees: number, passes: (altitude: number) => boolean): Span[] {
    const crossingBefore = (step: number) =>
      crossingBetween(time => altitudeAt(time) - degrees, timeOf(step - 1), timeOf(step));
    const spans: Span[] = [];
    let open: Span | null = null;
    for (let step = 0; step <= steps;) {
      const altitude = (samples[step] ??= altitudeAt(timeOf(step)));
      if (passes(altitude) && !open) {
        const start = step === 0 ? within.start : crossingBefore(step);
        open = { start, end: within.end };
        spans.push(open);
      } else if (!passes(altitude) && open) {
        open.end = crossingBefore(step);
        open = null;
      }
      step += Math.max(1, Math.floor(Math.abs(altitude - degrees) / MAX_DEGREES_PER_STEP));
    }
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
