import { cosineBetween } from '../sky';
import { overlapOf, type Span } from '../time';
import { isPlannedAsClear, worthWaiting, type Conditions } from './conditions';
import type { Placement } from './placement';
import { contrastQuality, coverQuality, HARMFUL_MOONLIGHT, heightQuality } from './quality';
import { isFixed, type Purpose } from './target';

/** A slot, or the part of one, in which a target shows. */
export interface Chance extends Span {
  quality: number;
  /** The quality, less the cost of waiting up for it. */
  worth: number;
  isMoonlit: boolean;
}

/** What hides a target that is up. The first that is met is named: without it, it would show. */
const HINDRANCES = ['weather', 'moon', 'bright-sky', 'over'] as const;
export type Hindrance = (typeof HINDRANCES)[number];

// Moonlight within this many magnitudes of the whole background is a large part of it.
const MOON_TO_BLAME_WITHIN = 1.2;

/** Goes through the time in which a target is `up`, slot by slot. */
export function chancesOf(
  { target, course }: Placement,
  up: Span[],
  conditions: Conditions,
  purpose: Purpose
): { chances: Chance[]; hindrance: Hindrance } {
  const ignoresWeather = isPlannedAsClear(conditions, purpose);
  const chances: Chance[] = [];
  const met = new Set<Hindrance>();

  for (const span of up) {
    for (const slot of conditions.slots) {
      if (slot.end <= span.start || slot.start >= span.end) {
        continue;
      }
      const cover = ignoresWeather ? 1 : coverQuality(slot.cover, target, purpose);
      const direction = course.directionAt(slot.middle);
      const altitudeSine = Math.max(0.01, cosineBetween(direction, slot.zenith));
      const sky = slot.glow(altitudeSine, slot.moon ? cosineBetween(direction, slot.moon) : 0);
      const contrast = isFixed(target) ? contrastQuality(target, sky, purpose) : 1;
      if (contrast === 0) {
        const isMoonToBlame =
          purpose === 'camera' || sky.moonlight < sky.effective + MOON_TO_BLAME_WITHIN;
        met.add(isMoonToBlame ? 'moon' : 'bright-sky');
      } else if (cover === 0) {
        met.add('weather');
      } else {
        const { start, end } = overlapOf(span, slot) ?? slot;
        const quality = cover * contrast * heightQuality(altitudeSine, purpose);
        const worth = quality * worthWaiting(conditions, start, purpose);
        const isMoonlit = isFixed(target) && sky.moonlight < HARMFUL_MOONLIGHT;
        chances.push({ start, end, quality, worth, isMoonlit });
      }
    }
  }
  return { chances, hindrance: HINDRANCES.find(hindrance => met.has(hindrance)) ?? 'over' };
}
