import type { CloudLevel, Reason, ScoreFactor } from '../schemas';
import { GOOD_SCORE, maxBy, meanOf, SCORE_FACTORS, scoreSteps } from '../scoring';
import { CAUTIONS } from './cautions';
import type { JudgedHour } from './judgedHour';

const COST_WORTH_NAMING = 10;

function mainCloudLevel(hours: readonly JudgedHour[]): CloudLevel | undefined {
  const levels: [CloudLevel, number][] = [
    ['low', meanOf(hours.map(hour => hour.trusted.cloudLow)) ?? 0],
    ['mid', meanOf(hours.map(hour => hour.trusted.cloudMid)) ?? 0],
    ['high', meanOf(hours.map(hour => hour.trusted.cloudHigh)) ?? 0],
  ];
  const thickest = maxBy(levels, ([, cover]) => cover);
  return thickest && thickest[1] > 0 ? thickest[0] : undefined;
}

function costliestFactor(hours: readonly JudgedHour[]): Reason {
  const steps = hours.flatMap(hour => scoreSteps(hour.trusted));
  const meanCost = (factor: ScoreFactor) =>
    meanOf(steps.filter(step => step.factor === factor).map(step => step.cost)) ?? 0;
  const factor = maxBy(SCORE_FACTORS, meanCost);
  if (!factor || meanCost(factor) < COST_WORTH_NAMING) {
    return { cause: 'nothing' };
  }
  const cloudLevel = factor === 'cloud' ? mainCloudLevel(hours) : undefined;
  return cloudLevel ? { cause: factor, cloudLevel } : { cause: factor };
}

/** What opens or closes a Go window, when that is the Moon or cloud; else its greatest cost. */
export function reasonToGo(window: readonly JudgedHour[], ahead: readonly JudgedHour[]): Reason {
  const firstIndex = ahead.findIndex(hour => hour === window[0]);
  const edges = [
    { timing: 'before', outside: ahead[firstIndex - 1], inside: window[0] },
    { timing: 'after', outside: ahead[firstIndex + window.length], inside: window.at(-1) },
  ] as const;
  for (const { timing, outside, inside } of edges) {
    if (outside && inside && outside.score !== null && outside.score < GOOD_SCORE) {
      const reason = costliestFactor([outside]);
      if (reason.cause === 'cloud' || (reason.cause === 'moon' && inside.shown.moonAlt <= 0)) {
        return { ...reason, timing };
      }
    }
  }
  return costliestFactor(window);
}

export function reasonForMaybe(window: readonly JudgedHour[]): Reason {
  const good = window.filter(hour => (hour.score ?? 0) >= GOOD_SCORE);
  const caution = CAUTIONS.find(kind => good.some(hour => hour.cautions.includes(kind)));
  if (caution) {
    return { cause: caution };
  }
  if (good.length * 2 >= window.length) {
    return { cause: 'brief' };
  }
  const reason = costliestFactor(window);
  const suitsPlanets = reason.cause === 'moon' && window.some(hour => hour.isGoodButForMoon);
  return suitsPlanets ? { cause: 'moon-only' } : reason;
}

export function reasonForNo(ahead: readonly JudgedHour[]): Reason {
  const costliest = costliestFactor(ahead);
  // Nobody stays in for the Moon or dew on a night of rain or gales.
  const isStormy = costliest.cause !== 'cloud' && ahead.every(hour => hour.ruledOutBy);
  const ruledOutBy = ahead.find(hour => hour.isPromising || isStormy)?.ruledOutBy;
  return ruledOutBy ? { cause: ruledOutBy } : costliest;
}
