import { entitlementRoutes, personalFitRoutes } from '../api/premium';
import { createPersonalFit } from '../services/premium/personalFit';
import type { SiteForecasts } from '../services/sites/siteForecasts';
import type { Feature, Platform } from './feature';

export function createPremium(platform: Platform, forecasts: SiteForecasts): Feature {
  const personalFit = createPersonalFit(platform, forecasts);
  return {
    routes(api) {
      entitlementRoutes(api, platform.entitlements);
      personalFitRoutes(api, personalFit);
    },
  };
}
