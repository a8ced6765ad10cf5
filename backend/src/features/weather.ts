import { ApiError } from '../errors';
import type { Feature, Platform } from '../platform';
import type { SiteForecasts } from '../services/siteForecasts';

export interface Weather extends Feature {
  siteForecasts: SiteForecasts;
}

export async function createWeather(_platform: Platform): Promise<Weather> {
  return {
    siteForecasts: {
      tonightAt: async sites => sites.map(() => null),
      prepare() {},
      async hoursAt() {
        throw new ApiError(503, 'forecast_unavailable', 'No forecast is stored for this site yet');
      },
    },
  };
}
