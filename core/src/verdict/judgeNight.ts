import { dewOnset, feelsLike } from '../estimates';
import type { Judgement, Reason } from '../schemas';
import { bestOf, maxBy } from '../scoring';
import { ceilToHour, floorToHour, HOUR_MS, toIso, toIsoSpan, toMs, totalDurationOf } from '../time';
import { misleadingBlindSpot, type Surroundings } from './causes';
import { mergeCautions } from './cautions';
import {
  countsForGo,
  countsForMaybe,
  isClearHour,
  isFullyDark,
  isMoonUp,
  type JudgedHour,
} from './judgedHour';
import { closestRun, spanOf, unbrokenRuns, type NightHours, type Run } from './nightHours';
import { reasonForMaybe, reasonForNo, reasonToGo } from './reason';
import { gainsFromHeight } from './summit';

const MIN_GO_HOURS = 2;
const MAYBE_WINDOW_REACH = 20;
const SHORTEST_OUTING_MS = HOUR_MS / 2;

type Test = (hour: JudgedHour) => boolean;

interface Decision extends Pick<Judgement, 'verdict' | 'reason'> {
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

function windowOf(hours: Run, { parts }: NightHours, passes: Test) {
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
function windowAround(candidates: readonly JudgedHour[], ahead: NightHours, counts: Test) {
  const best = bestOf(candidates);
  const minScore = (best?.score ?? 0) - MAYBE_WINDOW_REACH;
  const comesClose: Test = hour => counts(hour) && (hour.score ?? 0) >= minScore;
  const run = unbrokenRuns(ahead.hours, comesClose).find(one => one.some(hour => hour === best));
  return run && { ...windowOf(run, ahead, comesClose), minScore };
}

const isWorthGoingOut = ({ parts }: { parts: Run }) => totalDurationOf(parts) >= SHORTEST_OUTING_MS;

/** A few minutes before moonrise or dawn give way to the next best hours. */
function maybeWindow(ahead: NightHours, counts: Test) {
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
  const around = surroundingsOf(window.parts, ahead);
  const reason = reasonForMaybe(around, ahead.hours, window.minScore, isNeverFullyDark);
  return { verdict: 'maybe', window, reason };
}

function decide(night: NightHours, ahead: NightHours): Decision {
  if (ahead.hours.length === 0) {
    return { verdict: 'no', reason: { cause: night.hours.length > 0 ? 'over' : 'daylight' } };
  }
  if (ahead.hours.every(hour => hour.score === null)) {
    return { verdict: null, reason: { cause: 'no-data' } };
  }
  const isNeverFullyDark = !night.parts.some(isFullyDark);
  const go = goWindow(ahead);
  if (go) {
    const reason = reasonToGo(surroundingsOf(go.parts, ahead), isNeverFullyDark);
    return { verdict: 'go', window: go, reason };
  }
  const maybe = decideMaybe(ahead, isNeverFullyDark);
  const aboveCloud = ahead.aboveCloud && goWindow(ahead.aboveCloud);
  if (aboveCloud && (!maybe || aboveCloud.hours.some(gainsFromHeight))) {
    return { verdict: 'maybe', window: aboveCloud, reason: { cause: 'above-cloud' } };
  }
  return maybe ?? { verdict: 'no', reason: reasonForNo(ahead.hours) };
}

function fullReason({ reason, window }: Decision, hours: readonly JudgedHour[]): Reason {
  const full = { ...reason };
  if (window && reason.cause === 'moon' && reason.timing) {
    const { start, end } = spanOf(window.parts);
    full.at = toIso(reason.timing === 'before' ? start : end);
  }
  const blindSpot = reason.cause !== 'above-cloud' && misleadingBlindSpot(hours);
  return blindSpot ? { ...full, blindSpot } : full;
}

/** By the score on show. An hour that a station warns of loses a tie. */
function bestHourOf(hours: readonly JudgedHour[]) {
  const shown = hours.map(hour => hour.shown);
  const best = bestOf(shown);
  const unwarned = best?.observed && bestOf(shown.filter(hour => !hour.observed));
  return unwarned && unwarned.score === best.score ? unwarned : best;
}

function coldestOf(hours: readonly JudgedHour[]): Judgement['coldest'] {
  const coldest = maxBy(hours, hour => -(feelsLike(hour.shown) ?? Infinity));
  const felt = coldest ? feelsLike(coldest.shown) : null;
  return coldest && felt !== null ? { feelsLike: felt, at: coldest.time } : null;
}

/** To a tenth of an hour. */
const hoursOf = (parts: readonly JudgedHour[]) =>
  Math.round((totalDurationOf(parts) / HOUR_MS) * 10) / 10;

const isDarkAndMoonless: Test = part => isFullyDark(part) && !isMoonUp(part);

/** Judges a night from the hours that are not yet over. */
export function judgeNight(night: NightHours, now: number): Judgement {
  const ahead = hoursAhead(night, floorToHour(now));
  const decision = decide(night, ahead);
  const { verdict, window } = decision;
  if (window && spanOf(window.parts).end <= now) {
    // Dawn or moonrise has ended the window part-way through this hour, so the hour is over.
    return judgeNight(night, ceilToHour(now));
  }

  const { hours, parts } = ahead;
  const best = bestHourOf(hours);
  const bestHour = hours.find(hour => hour.shown === best && best.score);
  const good = verdict === 'no' ? [] : parts.filter(countsForGo);
  const dew = dewOnset(hours.map(hour => hour.shown));
  const spansWhere = (passes: Test) =>
    unbrokenRuns(hours.length > 0 ? parts : [], passes)
      .map(spanOf)
      .filter(span => span.end > now)
      .map(toIsoSpan);
  return {
    verdict,
    bestScore: best ? best.score : 0,
    bestHour: bestHour?.time ?? null,
    bestHourCatch: bestHour?.ruledOutBy ?? bestHour?.cautions[0] ?? null,
    window: window ? toIsoSpan(spanOf(window.parts)) : null,
    reason: fullReason(decision, hours),
    goodHours: verdict && hoursOf(good),
    darkHours: verdict && hoursOf(good.filter(isDarkAndMoonless)),
    cautions: mergeCautions([
      ...(window?.parts ?? hours).map(hour => hour.cautions),
      // These matter outside the window too: they threaten gear, or are happening now.
      ...hours.map(hour => hour.cautions.filter(kind => kind === 'thunder' || kind === 'rain')),
      ...(hours.length > 0 ? parts : []).map(part => part.shown.observed?.cautions),
    ]),
    hasGaps: verdict !== null && hours.some(hour => hour.score === null),
    coldest: coldestOf(window?.hours ?? hours),
    windowDew: dew && (!window || toMs(dew.from) < spanOf(window.parts).end) ? dew : null,
    nightDew: dew,
    clear: spansWhere(isClearHour),
    prime: spansWhere(part => isClearHour(part) && isDarkAndMoonless(part)),
  };
}
