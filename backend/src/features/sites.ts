import { locationRoutes } from '../api/locations';
import { createLocations } from '../services/sites/locations';
import type { SiteForecasts } from '../services/sites/siteForecasts';
import type { Feature, Platform } from './feature';

export function createSites(platform: Platform, forecasts: SiteForecasts): Feature {
  const locations = createLocations(platform, forecasts);
  return { routes: api => locationRoutes(api, locations) };
}
