// The app imports this on demand. Nothing else may import it, or it joins the launch script.
import type { Target } from '../targets';
import { DEEP_SKY_TARGETS } from './deepSkyTargets';
import { EYE_TARGETS } from './eyeTargets';
import { SOLAR_SYSTEM_TARGETS } from './solarSystem';

export const CATALOGUE: readonly Target[] = [
  ...SOLAR_SYSTEM_TARGETS,
  ...DEEP_SKY_TARGETS,
  ...EYE_TARGETS,
];
