import { dewOnset, feelsLike } from '../estimates';
import type { Judgement, Reason } from '../schemas';
import { bestOf, maxBy } from '../scoring';
import { HOUR_MS, toIso, toIsoSpan, toMs, totalDurationOf } from '../time';
import { misleadingBlindSpot } from './causes';
import { mergeCautions } from './cautions';
import { decideNight, type Decision, type HourTest } from './decideNight';
import { countsForGo, isClearHour, isFullyDark, isMoonUp, type JudgedHour } from './judgedHour';
import { spanOf, unbrokenRuns, type NightHours } from './nightHours';

export type Rating = Pick<Judgement, 'verdict' | 'bestScore' | 'goodHours' | 'darkHours'>;

function fullReason({ findReason, window }: Decision, hours: readonly JudgedHour[]): Reason {
  const reason = findReason();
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

const isDarkAndMoonless: HourTest = part => isFullyDark(part) && !isMoonUp(part);

function ratingOf({ verdict }: Decision, { hours, parts }: NightHours): Rating {
  const best = bestHourOf(hours);
  const good = verdict === 'no' ? [] : parts.filter(countsForGo);
  return {
    verdict,
    bestScore: best ? best.score : 0,
    goodHours: verdict && hoursOf(good),
    darkHours: verdict && hoursOf(good.filter(isDarkAndMoonless)),
  };
}

/** What a night is worth, without the when and why. */
export function rateNight(night: NightHours, now: number): Rating {
  const { decision, ahead } = decideNight(night, now);
  return ratingOf(decision, ahead);
}

/** Judges a night from the hours that are not yet over. */
export function judgeNight(night: NightHours, asOf: number): Judgement {
  const { decision, ahead, now } = decideNight(night, asOf);
  const { verdict, bestScore, goodHours, darkHours } = ratingOf(decision, ahead);
  const { window } = decision;
  const { hours, parts } = ahead;
  const best = bestHourOf(hours);
  const bestHour = hours.find(hour => hour.shown === best && best.score);
  const dew = dewOnset(hours.map(hour => hour.shown));
  const spansWhere = (passes: HourTest) =>
    unbrokenRuns(hours.length > 0 ? parts : [], passes)
      .map(spanOf)
      .filter(span => span.end > now)
      .map(toIsoSpan);
  return {
    verdict,
    bestScore,
    bestHour: bestHour?.time ?? null,
    bestHourCatch: bestHour?.ruledOutBy ?? bestHour?.cautions[0] ?? null,
    window: window ? toIsoSpan(spanOf(window.parts)) : null,
    reason: fullReason(decision, hours),
    goodHours,
    darkHours,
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
