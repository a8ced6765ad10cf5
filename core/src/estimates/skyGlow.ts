import { RADIANS } from '../geo';
import type { HourSky } from '../sky';
import {
  airMass,
  moonIlluminance,
  scatteringAt,
  toBrightness,
  toNanolamberts,
  transmittedThrough,
  TYPICAL_EXTINCTION,
} from './moonlight';

// Our own straight line through published zenith readings of twilight.
const BRIGHTNESS_AT_CIVIL_DUSK = 13.3;
const FADING_PER_DEGREE = 1.05;

/** The sky behind one point, in mag/arcsec²: higher is darker. */
export interface Background {
  /** Brightened further by as much as the air dims the point, so that it compares with a zenith. */
  effective: number;
  /** The Moon's part alone; Infinity while it is down. */
  moonlight: number;
}

/** Takes the sine of a point's altitude and the cosine of its distance from the Moon. */
export type SkyGlow = (altitudeSine: number, moonCosine: number) => Background;

/** The site's own glow, twilight and moonlight at one moment, to be asked about many points. */
export function skyGlowAt(
  { sunAlt, moonAlt, moonIllum }: HourSky,
  siteBrightness: number,
  knownExtinction: number | null
): SkyGlow {
  const extinction = knownExtinction ?? TYPICAL_EXTINCTION;
  const twilight = BRIGHTNESS_AT_CIVIL_DUSK + FADING_PER_DEGREE * (-6 - sunAlt);
  const overhead = toNanolamberts(siteBrightness) + toNanolamberts(twilight);
  const moonAtTheGround =
    moonAlt > 0
      ? moonIlluminance(Math.acos(moonIllum / 50 - 1) / RADIANS) *
        transmittedThrough(airMass(Math.sin(moonAlt * RADIANS)), extinction)
      : 0;

  return (altitudeSine, moonCosine) => {
    const air = airMass(altitudeSine);
    const moon =
      moonAtTheGround &&
      moonAtTheGround * scatteringAt(moonCosine) * (1 - transmittedThrough(air, extinction));
    // A longer path through glowing air is brighter (Krisciunas and Schaefer again).
    const glow = overhead * (0.4 + 0.6 * air) + moon;
    return {
      effective: toBrightness(glow) - extinction * (air - 1),
      moonlight: moon ? toBrightness(moon) : Infinity,
    };
  };
}
