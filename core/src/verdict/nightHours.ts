import type { Coordinates, IsoSpan } from '../schemas';
import { darknessOf, isDark, maxBy, scoreOf } from '../scoring';
import { hourStretches, type SkyStretch } from '../sky';
import type { BlendedHour } from '../stations';
import {
  hoursOfSpan,
  MINUTE_MS,
  overlapOf,
  runsOf,
  spanOfRun,
  toIsoSpan,
  toSpan,
  type Span,
} from '../time';
import { isMoonUp, judgeHour, judgeWith, type JudgedHour } from './judgedHour';
import { judgeAboveCloud } from './summit';

export type Run = [JudgedHour, ...JudgedHour[]];

/** Scores and verdicts go by `hours`. The times that people are shown go by `parts`. */
export interface NightHours {
  /** The whole hours that start in the dark. */
  hours: JudgedHour[];
  /** The dark time, cut at each hour and wherever the sun or the Moon changes the sky. */
  parts: JudgedHour[];
  /** On a summit: the same night, judged on the sky above the site. */
  aboveCloud?: NightHours;
}

// Any height above the horizon costs the same in the score.
const JUST_RISEN = 0.01;

const skyOf = (stretch: SkyStretch) => ({
  darkness: darknessOf(stretch.sunAlt),
  moonAlt: stretch.isMoonUp ? JUST_RISEN : 0,
});

function partOf(hour: JudgedHour, stretch: SkyStretch): JudgedHour {
  const sky = skyOf(stretch);
  if (sky.darkness !== hour.darkness || stretch.isMoonUp !== isMoonUp(hour)) {
    return judgeWith(hour, sky, stretch);
  }
  const isWhole = stretch.start === hour.start && stretch.end === hour.end;
  return isWhole ? hour : { ...hour, start: stretch.start, end: stretch.end };
}

/** `stretches` holds each hour's, as `hourStretches` gives them. */
export function nightHoursOf(
  hours: readonly BlendedHour[],
  stretches: readonly SkyStretch[][],
  elevation: number | null
): NightHours {
  const night: NightHours = { hours: [], parts: [] };
  hours.forEach((hour, index) => {
    const darkStretches = (stretches[index] ?? []).filter(stretch => isDark(skyOf(stretch)));
    if (!isDark(hour) && darkStretches.length === 0) {
      return;
    }
    const judged = judgeHour(hour, elevation);
    if (isDark(hour)) {
      night.hours.push(judged);
    }
    for (const stretch of darkStretches) {
      night.parts.push(partOf(judged, stretch));
    }
    if (darkStretches.length === 0) {
      // Its few dark seconds were lost in rounding to the minute.
      night.parts.push({ ...judged, end: judged.start + MINUTE_MS });
    }
  });
  if (hours.some(hour => hour.cloudAbove !== null)) {
    night.aboveCloud = {
      hours: night.hours.map(judgeAboveCloud),
      parts: night.parts.map(judgeAboveCloud),
    };
  }
  return night;
}

/** The unbroken runs that pass a test. Daylight between two of them breaks a run too. */
export function unbrokenRuns(
  hours: readonly JudgedHour[],
  passes: (hour: JudgedHour) => boolean
): Run[] {
  const runs: Run[] = [];
  for (const hour of hours.filter(passes)) {
    const run = runs.at(-1);
    if (run && spanOf(run).end === hour.start) {
      run.push(hour);
    } else {
      runs.push([hour]);
    }
  }
  return runs;
}

export const spanOf = (run: readonly [Span, ...Span[]]): Span => ({
  start: run[0].start,
  end: (run.at(-1) ?? run[0]).end,
});

/** Of some runs of parts, the one that shares most time with a run of whole hours. */
export function closestRun<T extends [Span, ...Span[]]>(runs: readonly T[], hours: Span) {
  const shared = (run: T) => hoursOfSpan(overlapOf(spanOf(run), hours));
  const closest = maxBy(runs, shared);
  return closest && shared(closest) > 0 ? closest : undefined;
}

/** When a run of hours that reach `minScore` really starts and ends, to the minute. */
export function exactSpanOf(
  site: Coordinates,
  hours: readonly BlendedHour[],
  run: readonly [BlendedHour, ...BlendedHour[]],
  minScore: number
): IsoSpan {
  const first = hours.findIndex(hour => hour.time === run[0].time);
  const around = hours.slice(Math.max(0, first - 1), first + run.length);
  const parts = hourStretches(site, around).flatMap((stretches, index) =>
    stretches.map(stretch => {
      const hour = around[index];
      return { ...stretch, score: hour ? scoreOf({ ...hour, ...skyOf(stretch) }) : null };
    })
  );
  const whole = spanOfRun(run);
  const runs = runsOf(parts, part => (part.score ?? 0) >= minScore);
  const closest = closestRun(runs, toSpan(whole));
  return closest ? toIsoSpan(spanOf(closest)) : whole;
}
