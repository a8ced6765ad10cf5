import type { Feature, Platform } from '../platform';
import type { Weather } from './weather';

export async function createAlerts(_platform: Platform, _weather: Weather): Promise<Feature> {
  return {};
}
