import { faintestStar } from '../estimates';
import { maxBy } from '../scoring';
import {
  cosineBetween,
  degreesPastPeak,
  METEOR_SHOWERS,
  precessionTo,
  zenithalRateAt,
  type MeteorShower,
} from '../sky';
import { isPlannedAsClear, worthWaiting, type Conditions, type Slot } from './conditions';
import type { Cover } from './cover';
import { HARMFUL_MOONLIGHT } from './quality';

const REFERENCE_MAGNITUDE = 6.5;
// Away from its peak, a shower that is weaker than this is lost among the stray meteors.
const NOTABLE_RATE = 5;
const SHARE_OF_SKY: Partial<Record<Cover, number>> = { clear: 1, broken: 0.6 };

export interface ShowerRate {
  time: number;
  /** For one watcher. */
  perHour: number;
  isMoonlit: boolean;
}

export interface ShowerProspect {
  name: string;
  isPeakNight: boolean;
  best: ShowerRate;
  /** The best for those who will not stay up: the same or earlier. */
  early: ShowerRate;
}

function prospectOf(shower: MeteorShower, conditions: Conditions): ShowerProspect | null {
  const { span, stages } = conditions.sky;
  const isPeakNight =
    degreesPastPeak(shower, span.start) <= 0 && degreesPastPeak(shower, span.end) > 0;
  const strongest = Math.max(zenithalRateAt(shower, span.start), zenithalRateAt(shower, span.end));
  if (!stages.nautical || (!isPeakNight && strongest < NOTABLE_RATE)) {
    return null;
  }
  const radiant = precessionTo(span.start)(shower.radiant);
  const ignoresWeather = isPlannedAsClear(conditions, 'eye');

  function rateIn(slot: Slot): ShowerRate {
    const overhead = slot.glow(1, slot.moon ? cosineBetween(slot.moon, slot.zenith) : 0);
    // A sky darker than the reference is not counted on to show more.
    const lostMagnitudes = Math.max(0, REFERENCE_MAGNITUDE - faintestStar(overhead.effective));
    const perHour =
      (zenithalRateAt(shower, slot.middle) *
        Math.max(0, cosineBetween(radiant, slot.zenith)) *
        (ignoresWeather ? 1 : (SHARE_OF_SKY[slot.cover] ?? 0))) /
      shower.populationIndex ** lostMagnitudes;
    return { time: slot.start, perHour, isMoonlit: overhead.moonlight < HARMFUL_MOONLIGHT };
  }

  const { start, end } = stages.nautical;
  const rates = conditions.slots
    .filter(slot => slot.middle > start && slot.middle < end)
    .map(rateIn);
  const best = maxBy(rates, rate => rate.perHour);
  if (!best?.perHour || (!isPeakNight && best.perHour < NOTABLE_RATE)) {
    return null;
  }
  const early = maxBy(
    rates.filter(rate => rate.perHour >= NOTABLE_RATE),
    rate => Math.sqrt(rate.perHour) * worthWaiting(conditions, rate.time, 'eye')
  );
  return { name: shower.name, isPeakNight, best, early: early ?? best };
}

/** Those that peak in this night, and others that are worth a look. The richest comes first. */
export const showersOf = (conditions: Conditions): ShowerProspect[] =>
  METEOR_SHOWERS.flatMap(shower => prospectOf(shower, conditions) ?? []).sort(
    (a, b) => b.best.perHour - a.best.perHour
  );
