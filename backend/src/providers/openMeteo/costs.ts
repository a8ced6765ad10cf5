import { HOUR_MS } from '@stargazing/core/time';
import { CLOUD_LEVEL_COLUMNS } from './cloudLevels';
import { CLOUD_VARIABLES, MODEL_IDS, WEATHER_VARIABLES } from './variables';

/** What Open-Meteo counts a request of up to 14 days as. */
export const requestWeight = (columns: number): number => Math.max(1, columns / 10);

/** The weighted calls that each of the provider's methods costs. */
export const CALLS = {
  forecast:
    requestWeight(CLOUD_VARIABLES.length * MODEL_IDS.length) +
    requestWeight(WEATHER_VARIABLES.length),
  aerosol: requestWeight(1),
  modelGround: requestWeight(1),
  cloudLevels: requestWeight(CLOUD_LEVEL_COLUMNS),
};

/** How often the aerosol model runs. */
export const AEROSOL_EVERY_MS = 12 * HOUR_MS;
