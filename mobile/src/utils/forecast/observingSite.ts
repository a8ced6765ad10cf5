import { siteSkyBrightness } from '@stargazing/core/darkness';
import type { Location } from '@stargazing/core/schemas';
import type { ObservingSite } from '@stargazing/core/targets';

export const observingSiteOf = (site: Location, elevation: number | null): ObservingSite => ({
  site,
  siteBrightness: siteSkyBrightness(site),
  elevation,
});
