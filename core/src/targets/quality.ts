// Our own judgement of how well a target shows, from 0 (not at all) to 1. docs/targets.md has it
// in words.
import type { Background } from '../estimates';
import { RADIANS } from '../geo';
import type { Cover } from './cover';
import type { Placement } from './placement';
import { isBrightBody, isFixed, type FixedTarget, type Purpose, type Target } from './target';

const IMAGING_ALTITUDE = 30;
// What barely reaches that is photographed lower, as the Orion Nebula is from Britain.
const LOW_IMAGING_ALTITUDE = 20;
const AMPLE_CULMINATION = 35;
const DEEP_SKY_ALTITUDE = 10;
const BRIGHT_BODY_ALTITUDE = 5;

/** Below this, murk and whatever stands on the horizon spoil it. */
export function lowestUsefulAltitude({ target, culmination }: Placement, purpose: Purpose): number {
  // The Milky Way is photographed with the landscape under it.
  if (purpose === 'camera' && target.kind !== 'milky-way') {
    return culmination < AMPLE_CULMINATION ? LOW_IMAGING_ALTITUDE : IMAGING_ALTITUDE;
  }
  return isBrightBody(target) ? BRIGHT_BODY_ALTITUDE : DEEP_SKY_ALTITUDE;
}

// By eye, clear of the roofs is nearly as good as overhead.
const COMFORTABLE_SINE = Math.sin(35 * RADIANS);

export const heightQuality = (altitudeSine: number, purpose: Purpose): number =>
  purpose === 'eye'
    ? Math.sqrt(Math.min(1, altitudeSine / COMFORTABLE_SINE)) * (0.8 + 0.2 * altitudeSine)
    : Math.sqrt(altitudeSine);

export function coverQuality(cover: Cover, target: Target, purpose: Purpose): number {
  if (cover === 'clear') {
    return 1;
  }
  if (purpose === 'camera') {
    return 0;
  }
  if (isBrightBody(target)) {
    return cover === 'broken' || cover === 'veiled' ? 0.7 : 0;
  }
  return cover === 'broken' ? 0.5 : 0;
}

interface Sensitivity {
  /** Magnitudes of darker sky between barely showing and looking its best. */
  range: number;
  /** The share of a picture's worth that is left after each magnitude of brighter sky. */
  keptPerMagnitude: number;
  /** The most moonlight, in mag/arcsec², that is worth exposing under. */
  brightestMoonlight: number;
}

const STARS: Sensitivity = { range: 2, keptPerMagnitude: 0.88, brightestMoonlight: 17.5 };
// A narrowband filter passes glowing gas and blocks most of the sky.
const GAS: Sensitivity = { range: 3.5, keptPerMagnitude: 0.85, brightestMoonlight: 17.5 };
const STARLIGHT: Sensitivity = { range: 3.5, keptPerMagnitude: 0.75, brightestMoonlight: 20 };

const SENSITIVITY: Record<FixedTarget['kind'], Sensitivity> = {
  open: STARS,
  stars: STARS,
  pattern: STARS,
  globular: { ...STARS, range: 3 },
  planetary: { ...GAS, range: 2.5 },
  emission: GAS,
  remnant: GAS,
  dark: GAS,
  galaxy: STARLIGHT,
  reflection: STARLIGHT,
  'milky-way': { range: 1.2, keptPerMagnitude: 0.6, brightestMoonlight: 20.5 },
};

export const suitsNarrowband = (target: Target): boolean =>
  isFixed(target) && ['emission', 'remnant', 'planetary', 'dark'].includes(target.picturedAs);

/** Moonlight that is plainly brighter than a dark sky's own glow. */
export const HARMFUL_MOONLIGHT = 20.7;

const PRISTINE_SKY = 21.5;
const BARELY_SHOWING = 0.35;
// Even what shows well looks a little better against a darker sky.
const LOST_PER_MAGNITUDE = 0.025;

function pictureQuality(target: FixedTarget, sky: Background): number {
  const { range, keptPerMagnitude, brightestMoonlight } = SENSITIVITY[target.picturedAs];
  const isPicturedAsSeen = target.picturedAs === target.kind;
  // A picture of something bright needs less darkness.
  const ampleSky = isPicturedAsSeen ? target.brightestSky.instrument + range : PRISTINE_SKY;
  const shortfall = Math.max(0, Math.min(PRISTINE_SKY, ampleSky) - sky.effective);
  return sky.moonlight < brightestMoonlight ? 0 : keptPerMagnitude ** shortfall;
}

function viewQuality(target: FixedTarget, sky: Background, purpose: 'eye' | 'instrument'): number {
  const margin = sky.effective - target.brightestSky[purpose];
  const share = Math.min(1, margin / SENSITIVITY[target.kind].range);
  return margin < 0 ? 0 : BARELY_SHOWING + (1 - BARELY_SHOWING) * share;
}

export const contrastQuality = (target: FixedTarget, sky: Background, purpose: Purpose): number =>
  (purpose === 'camera' ? pictureQuality(target, sky) : viewQuality(target, sky, purpose)) *
  (1 - LOST_PER_MAGNITUDE * (PRISTINE_SKY - sky.effective));
