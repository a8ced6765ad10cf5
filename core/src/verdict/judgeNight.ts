import { dewOnset, feelsLike } from '../estimates';
import type { Judgement } from '../schemas';
import { bestOf, isDark, maxBy } from '../scoring';
import { runsOf, spanOfRun } from '../time';
import { CAUTIONS } from './cautions';
import { countsForGo, countsForMaybe, type JudgedHour } from './judgedHour';
import { reasonForMaybe, reasonForNo, reasonToGo } from './reason';

const MIN_GO_HOURS = 2;
const MAYBE_WINDOW_REACH = 20;
export const PRIME_MAX_CLOUD = 20;

type Run = [JudgedHour, ...JudgedHour[]];
type Decision = Pick<Judgement, 'verdict' | 'reason'> & { window?: Run };

const totalScore = (run: Run) => run.reduce((sum, hour) => sum + (hour.score ?? 0), 0);

/** The hours around the best one that come close to it. */
function maybeWindow(ahead: readonly JudgedHour[]): Run | undefined {
  const best = bestOf(ahead.filter(countsForMaybe));
  const floor = (best?.score ?? 0) - MAYBE_WINDOW_REACH;
  const runs = runsOf(ahead, hour => countsForMaybe(hour) && (hour.score ?? 0) >= floor);
  return runs.find(run => run.some(hour => hour === best));
}

function decide(night: readonly JudgedHour[], ahead: readonly JudgedHour[]): Decision {
  const dark = ahead.filter(isDark);
  if (dark.length === 0) {
    return { verdict: 'no', reason: { cause: night.some(isDark) ? 'over' : 'daylight' } };
  }
  if (dark.every(hour => hour.score === null)) {
    return { verdict: null, reason: { cause: 'no-data' } };
  }
  const goRuns = runsOf(ahead, countsForGo).filter(run => run.length >= MIN_GO_HOURS);
  const go = maxBy(goRuns, totalScore);
  if (go) {
    return { verdict: 'go', window: go, reason: reasonToGo(go, ahead) };
  }
  const maybe = maybeWindow(ahead);
  return maybe
    ? { verdict: 'maybe', window: maybe, reason: reasonForMaybe(maybe) }
    : { verdict: 'no', reason: reasonForNo(dark) };
}

function coldestOf(hours: readonly JudgedHour[]): Judgement['coldest'] {
  const felt = hours.flatMap(hour => {
    const temperature = feelsLike(hour.shown);
    return temperature === null ? [] : [{ feelsLike: temperature, at: hour.time }];
  });
  return maxBy(felt, hour => -hour.feelsLike) ?? null;
}

const isPrime = ({ trusted, ruledOutBy }: JudgedHour) =>
  trusted.darkness === 'night' &&
  trusted.moonAlt <= 0 &&
  trusted.cloudTotal !== null &&
  trusted.cloudTotal <= PRIME_MAX_CLOUD &&
  !ruledOutBy;

/** Judges one night's consecutive hours, counting only those not yet over. */
export function judgeNight(night: readonly JudgedHour[], now: number): Judgement {
  const ahead = night.filter(hour => hour.endsAt > now);
  const dark = ahead.filter(isDark);
  const { verdict, reason, window } = decide(night, ahead);
  const outing = window ?? dark;
  const best = bestOf(dark.map(hour => hour.shown));
  return {
    verdict,
    bestScore: best ? best.score : 0,
    bestHour: best?.score ? best.time : null,
    window: window ? spanOfRun(window) : null,
    reason,
    // A Go window has no cautions of its own, but rain later that night still threatens gear.
    cautions: CAUTIONS.filter(kind =>
      (kind === 'rain' ? dark : outing).some(hour => hour.cautions.includes(kind))
    ),
    hasGaps: verdict !== null && dark.some(hour => hour.score === null),
    coldest: coldestOf(outing),
    windowDew: dewOnset(outing.map(hour => hour.shown)),
    nightDew: dewOnset(dark.map(hour => hour.shown)),
    prime: runsOf(ahead, isPrime).map(spanOfRun),
  };
}
