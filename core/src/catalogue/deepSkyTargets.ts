import type { FixedKind, FixedTarget } from '../targets';
import { BEYOND_MESSIER, MESSIER, type DeepSkyRow } from './deepSky';
import { HIGHLIGHTS, type Highlight } from './highlights';

const ORDINARY: Highlight = { appeal: [1.8, 1.8] };
const FAINTEST_FOR_BINOCULARS: Partial<Record<FixedKind, number>> = {
  open: 6,
  stars: 6,
  globular: 5.5,
};

// A telescope picks a glow out of a sky that is this much brighter than the glow's average.
const GLOW_REACH = 2.7;
// A tiny, intense disc still needs the twilight to be over.
const BRIGHTEST_SKY_FOR_A_GLOW = 16.5;

/** Magnification dims the sky and not the stars, so a cluster bears a far brighter one. */
function brightestSkyFor(kind: FixedKind, magnitude: number | null, length: number, width: number) {
  if (magnitude === null) {
    return Infinity;
  }
  if (kind === 'open' || kind === 'stars' || kind === 'globular') {
    return (kind === 'globular' ? 14.3 : 14) + 0.42 * magnitude;
  }
  const squareArcseconds = (Math.PI / 4) * length * width * 3600;
  const surfaceBrightness = magnitude + 2.5 * Math.log10(squareArcseconds);
  return Math.max(BRIGHTEST_SKY_FOR_A_GLOW, surfaceBrightness - GLOW_REACH);
}

function targetOf(row: DeepSkyRow, isKnownByNumber: boolean): FixedTarget {
  const [id, otherNumber, kind, constellation, rightAscension, declination, ...looks] = row;
  const [magnitude, length, width] = looks;
  const {
    name,
    also = [],
    appeal,
    gear,
    brightestSky,
    picturedAs,
    byEye,
  } = HIGHLIGHTS[id] ?? ORDINARY;
  const [eyeAppeal, eyeSky, hint] = byEye ?? [0, Infinity, null];
  const suitsBinoculars = (magnitude ?? Infinity) < (FAINTEST_FOR_BINOCULARS[kind] ?? 0);
  const shownName = isKnownByNumber ? id : (name ?? id);
  return {
    id,
    name: shownName,
    nickname: (isKnownByNumber && name) || null,
    otherNames: [id, otherNumber, ...also]
      .filter(other => other !== null)
      .filter(other => other !== shownName),
    kind,
    picturedAs: picturedAs ?? kind,
    constellation,
    rightAscension,
    declination,
    magnitude,
    length,
    gear: gear ?? (suitsBinoculars ? 'binoculars' : 'telescope'),
    appeal: { eye: eyeAppeal, instrument: appeal[0], camera: appeal[1] },
    brightestSky: {
      eye: eyeSky,
      instrument: brightestSky ?? brightestSkyFor(kind, magnitude, length, width),
    },
    hint,
  };
}

export const DEEP_SKY_TARGETS: FixedTarget[] = [
  ...MESSIER.map(row => targetOf(row, true)),
  ...BEYOND_MESSIER.map(row => targetOf(row, false)),
];
