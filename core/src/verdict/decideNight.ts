import type { Judgement, Reason } from '../schemas';
import { bestOf, maxBy } from '../scoring';
import { ceilToHour, floorToHour, HOUR_MS, totalDurationOf } from '../time';
import type { Surroundings } from './causes';
import { countsForGo, countsForMaybe, isFullyDark, type JudgedHour } from './judgedHour';
import { closestRun, spanOf, unbrokenRuns, type NightHours, type Run } from './nightHours';
import { reasonForMaybe, reasonForNo, reasonToGo } from './reason';
import { gainsFromHeight } from './summit';

const MIN_GO_HOURS = 2;
const MAYBE_WINDOW_REACH = 20;
const SHORTEST_OUTING_MS = HOUR_MS / 2;

export type HourTest = (hour: JudgedHour) => boolean;

export interface Decision extends Pick<Judgement, 'verdict'> {
  findReason(): Reason;
  /** The window's whole hours, and the parts that give it its exact ends. */
  window?: { hours: Run; parts: Run };
}

const totalScore = (run: Run) => run.reduce((sum, hour) => sum + (hour.score ?? 0), 0);

function hoursAhead({ hours, parts, aboveCloud }: NightHours, hourStart: number): NightHours {
  return {
    hours: hours.filter(hour => hour.start >= hourStart),
    parts: parts.filter(part => part.start >= hourStart),
    aboveCloud: aboveCloud && hoursAhead(aboveCloud, hourStart),
  };
}

function windowOf(hours: Run, { parts }: NightHours, passes: HourTest) {
  // A Moon that skims the horizon can be up by the almanac and down for the score, hours on end.
  const exact =
    closestRun(unbrokenRuns(parts, passes), spanOf(hours)) ??
    unbrokenRuns(parts, part => hours.some(hour => hour.time === part.time))[0];
  return { hours, parts: exact ?? hours };
}

function surroundingsOf(inside: Run, { parts }: NightHours): Surroundings {
  const { start, end } = spanOf(inside);
  const dark = closestRun(
    unbrokenRuns(parts, () => true),
    { start, end }
  );
  return {
    inside,
    before: dark?.filter(part => part.end <= start).reverse() ?? [],
    after: dark?.filter(part => part.start >= end) ?? [],
  };
}

function goWindow(ahead: NightHours) {
  const runs = unbrokenRuns(ahead.hours, countsForGo).filter(run => run.length >= MIN_GO_HOURS);
  const best = maxBy(runs, totalScore);
  return best && windowOf(best, ahead, countsForGo);
}

/** The hours around the best of `candidates` that count and come close to it. */
function windowAround(candidates: readonly JudgedHour[], ahead: NightHours, counts: HourTest) {
  const best = bestOf(candidates);
  const minScore = (best?.score ?? 0) - MAYBE_WINDOW_REACH;
  const comesClose: HourTest = hour => counts(hour) && (hour.score ?? 0) >= minScore;
  const run = unbrokenRuns(ahead.hours, comesClose).find(one => one.some(hour => hour === best));
  return run && { ...windowOf(run, ahead, comesClose), minScore };
}

const isWorthGoingOut = ({ parts }: { parts: Run }) => totalDurationOf(parts) >= SHORTEST_OUTING_MS;

/** A few minutes before moonrise or dawn give way to the next best hours. */
function maybeWindow(ahead: NightHours, counts: HourTest) {
  const candidates = ahead.hours.filter(counts);
  const first = windowAround(candidates, ahead, counts);
  if (!first || isWorthGoingOut(first)) {
    return first;
  }
  const others = candidates.filter(hour => !first.hours.includes(hour));
  const second = windowAround(others, ahead, counts);
  return second && isWorthGoingOut(second) ? second : first;
}

function decideMaybe(ahead: NightHours, isNeverFullyDark: boolean): Decision | undefined {
  const window =
    maybeWindow(ahead, hour => countsForMaybe(hour) && !hour.shown.observed) ??
    maybeWindow(ahead, countsForMaybe);
  if (!window) {
    return undefined;
  }
  const findReason = () =>
    reasonForMaybe(
      surroundingsOf(window.parts, ahead),
      ahead.hours,
      window.minScore,
      isNeverFullyDark
    );
  return { verdict: 'maybe', window, findReason };
}

function decide(night: NightHours, ahead: NightHours): Decision {
  if (ahead.hours.length === 0) {
    return {
      verdict: 'no',
      findReason: () => ({ cause: night.hours.length > 0 ? 'over' : 'daylight' }),
    };
  }
  if (ahead.hours.every(hour => hour.score === null)) {
    return { verdict: null, findReason: () => ({ cause: 'no-data' }) };
  }
  const isNeverFullyDark = !night.parts.some(isFullyDark);
  const go = goWindow(ahead);
  if (go) {
    const findReason = () => reasonToGo(surroundingsOf(go.parts, ahead), isNeverFullyDark);
    return { verdict: 'go', window: go, findReason };
  }
  const maybe = decideMaybe(ahead, isNeverFullyDark);
  const aboveCloud = ahead.aboveCloud && goWindow(ahead.aboveCloud);
  if (aboveCloud && (!maybe || aboveCloud.hours.some(gainsFromHeight))) {
    return { verdict: 'maybe', window: aboveCloud, findReason: () => ({ cause: 'above-cloud' }) };
  }
  return maybe ?? { verdict: 'no', findReason: () => reasonForNo(ahead.hours) };
}

/** The verdict and its window, with the hours that they go by and the time from which those count. */
export function decideNight(
  night: NightHours,
  now: number
): { decision: Decision; ahead: NightHours; now: number } {
  const ahead = hoursAhead(night, floorToHour(now));
  const decision = decide(night, ahead);
  // When dawn or moonrise has ended the window part-way through this hour, the hour is over.
  const isHourOver = decision.window && spanOf(decision.window.parts).end <= now;
  return isHourOver ? decideNight(night, ceilToHour(now)) : { decision, ahead, now };
}
