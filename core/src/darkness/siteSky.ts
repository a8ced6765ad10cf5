import type { Location } from '../schemas';
import { skyBandOf, type SkyBand } from './bands';

export type SiteSky = Pick<Location, 'bortle' | 'estimatedSqm'>;

const BORTLE_BRIGHTNESS = [21.98, 21.83, 21.5, 21.05, 20.55, 19.95, 19.25, 18.45, 17.5];

/**
 * A site's moonless sky overhead in mag/arcsec², where higher is darker: by the person's own
 * Bortle class, else our estimate. Null only for a reply saved before there were estimates.
 */
export const siteSkyBrightness = ({ bortle, estimatedSqm }: SiteSky): number | null =>
  bortle === null ? estimatedSqm : (BORTLE_BRIGHTNESS[bortle - 1] ?? null);

export function siteSkyBand(site: SiteSky): SkyBand | null {
  const brightness = siteSkyBrightness(site);
  return brightness === null ? null : skyBandOf(brightness);
}

/** "Suburban sky, estimated" or "Dark sky, Bortle 3". */
export function describeSiteSky(site: SiteSky): string | null {
  const band = siteSkyBand(site);
  return band && `${band.name}, ${site.bortle === null ? 'estimated' : `Bortle ${site.bortle}`}`;
}
