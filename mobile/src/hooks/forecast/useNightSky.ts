import { nightSky, nightTargets } from '@stargazing/core/sky';
import { nightSpan } from '@stargazing/core/time';
import { useMemo } from 'react';
import type { DeviceSky, SiteView } from '@utils/forecast/siteView';

/** Worked out on the device, so it needs no network. */
export function useNightSky({ site: { lat, lon }, offsetAt }: SiteView, date: string): DeviceSky {
  return useMemo(() => {
    const sky = nightSky({ lat, lon }, nightSpan(date, offsetAt));
    return { ...sky, targets: nightTargets({ lat, lon }, sky) };
  }, [lat, lon, offsetAt, date]);
}
