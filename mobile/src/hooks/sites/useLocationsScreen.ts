import type { Location } from '@stargazing/core/schemas';
import { useCallback, useState } from 'react';
import { useAppNavigation } from '@navigation/routes';
import { askForPosition } from '@services/position/position';
import { useCurrentRow } from './useCurrentRow';
import { useForecastPrefetch } from '@hooks/forecast/useForecastPrefetch';
import type { SiteRequest, SiteStep } from './useSiteDialog';
import { useSiteSummaries } from './useSiteSummaries';

export function useLocationsScreen() {
  const navigation = useAppNavigation();
  const list = useSiteSummaries();
  const currentRow = useCurrentRow();
  const [request, setRequest] = useState<SiteRequest & { number: number }>();
  useForecastPrefetch();

  return {
    ...list,
    currentRow,
    savedCount: list.summaries?.filter(({ site }) => !site.isCurrent).length ?? 0,
    refresh() {
      currentRow.locate();
      return list.refresh();
    },
    askForPosition,
    request,
    manage: useCallback(
      (site: Location, step: SiteStep) =>
        setRequest(last => ({ site, step, number: (last?.number ?? 0) + 1 })),
      []
    ),
    open: useCallback(
      (site: Location) => navigation.navigate('Forecast', { locationId: site.id }),
      [navigation]
    ),
    add: useCallback(() => navigation.navigate('AddLocation'), [navigation]),
    compare: useCallback(() => navigation.navigate('Compare'), [navigation]),
  };
}

export type LocationsScreenState = ReturnType<typeof useLocationsScreen>;
