import { nightSky, type NightSky } from '@stargazing/core/sky';
import { nightSpan } from '@stargazing/core/time';
import type { SiteView } from '@utils/forecast/siteView';

const skiesBySite = new WeakMap<SiteView['site'], Map<string, NightSky>>();

/** Worked out on the device, so it needs no network, and once for all the cards that ask. */
export function useNightSky({ site, offsetAt }: SiteView, date: string): NightSky {
  const skies = skiesBySite.get(site) ?? new Map<string, NightSky>();
  const sky = skies.get(date) ?? nightSky(site, nightSpan(date, offsetAt));
  skiesBySite.set(site, skies.set(date, sky));
  return sky;
}
