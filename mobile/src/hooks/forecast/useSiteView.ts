import { forecastAt, TRUSTED_NIGHTS, WINDOW_NIGHTS } from '@stargazing/core/forecast';
import type { Forecast } from '@stargazing/core/schemas';
import { offsetLookup, shiftDate, type OffsetAt } from '@stargazing/core/time';
import { useMemo } from 'react';
import { useEntitlement } from '@hooks/premium/useEntitlement';
import { useForecast } from './useForecast';
import { useFormatter } from '@hooks/settings/useFormatter';
import { useLocation } from '@hooks/sites/useLocations';
import { useNow } from '@hooks/common/useNow';
import type { SiteView } from '@utils/forecast/siteView';

function useOffsets(saved: Forecast | undefined): OffsetAt | undefined {
  const utcOffsets = saved?.utcOffsets;
  return useMemo(() => utcOffsets && offsetLookup(utcOffsets), [utcOffsets]);
}

export function useSiteView(locationId: string) {
  const location = useLocation(locationId);
  const site = location.data ?? undefined;
  const { saved, error, refresh, refreshing } = useForecast(locationId, site);
  const { entitlement, tier } = useEntitlement();
  const format = useFormatter();
  const now = useNow();
  const offsetAt = useOffsets(saved);
  const nightsAllowed = WINDOW_NIGHTS[entitlement ? tier : 'premium'];

  const view = useMemo((): SiteView | null => {
    if (!site || !saved?.nights[0] || !offsetAt) {
      return null;
    }
    const aged = forecastAt(saved, site, now);
    const forecast = { ...aged, nights: aged.nights.slice(0, nightsAllowed) };
    const tonight = forecast.nights[0]?.date;
    const outlookFrom = shiftDate(saved.nights[0].date, TRUSTED_NIGHTS);
    return tonight ? { site, forecast, tonight, outlookFrom, now, format, offsetAt } : null;
  }, [site, saved, offsetAt, now, format, nightsAllowed]);

  return {
    site,
    view,
    /** The tier whose nights the person may see. A reply can be older than a change of plan. */
    allowedTier: saved?.tier === 'free' || (entitlement && tier === 'free') ? 'free' : 'premium',
    error: error ?? (site ? null : location.error),
    isGone: location.data === null && !location.isFetching,
    refreshing,
    refresh,
  } as const;
}

export type SiteViewState = ReturnType<typeof useSiteView>;
