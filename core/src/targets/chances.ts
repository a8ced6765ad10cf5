import { cosineBetween } from '../sky';
import type { Span } from '../time';
import { isPlannedAsClear, worthWaiting, type Conditions, type Slot } from './conditions';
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
  const fixed = isFixed(target) ? target : null;
  const chances: Chance[] = [];
  const met: Partial<Record<Hindrance, true>> = {};

  function weigh(slot: Slot, start: number, end: number) {
    const direction = course.directionAt(slot.middle);
    const altitudeSine = Math.max(0.01, cosineBetween(direction, slot.zenith));
    const sky = slot.glow(altitudeSine, slot.moon ? cosineBetween(direction, slot.moon) : 0);
    const contrast = fixed ? contrastQuality(fixed, sky, purpose) : 1;
    const cover = ignoresWeather ? 1 : coverQuality(slot.cover, target, purpose);
    if (contrast === 0) {
      const isMoonToBlame =
        purpose === 'camera' || sky.moonlight < sky.effective + MOON_TO_BLAME_WITHIN;
      met[isMoonToBlame ? 'moon' : 'bright-sky'] = true;
    } else if (cover === 0) {
      met.weather = true;
    } else {
      const quality = cover * contrast * heightQuality(altitudeSine, purpose);
      const worth = quality * worthWaiting(conditions, start, purpose);
      const isMoonlit = fixed !== null && sky.moonlight < HARMFUL_MOONLIGHT;
      chances.push({ start, end, quality, worth, isMoonlit });
    }
  }

  // This runs some thousands of times a night, so it makes no span that it does not keep.
  up.forEach(({ start, end }) =>
    conditions.slots.forEach(slot => {
      if (slot.end > start && slot.start < end) {
        weigh(slot, Math.max(start, slot.start), Math.min(end, slot.end));
      }
    })
  );
  return { chances, hindrance: HINDRANCES.find(hindrance => met[hindrance]) ?? 'over' };
}
