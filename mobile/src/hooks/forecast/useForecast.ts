import { rebuildAt } from '@stargazing/core/forecast';
import { forecastSchema, type Coordinates, type Forecast } from '@stargazing/core/schemas';
import { MINUTE_MS } from '@stargazing/core/time';
import {
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { api } from '@services/http';
import { USAGE_KEY } from '@hooks/premium/useFitUsed';
import { LOCATIONS_KEY } from '@hooks/sites/useLocations';

// As often as station reports arrive. The server decides when the models are fetched again.
const POLL_MS = 5 * MINUTE_MS;
const PREFETCH_AFTER_MS = 30 * MINUTE_MS;
const CLOCK_SLACK_MS = 2000;

const fetchForecast = (locationId: string, refresh?: true) =>
  api.get('/forecast', forecastSchema, { params: { locationId, refresh } });

export const forecastQuery = (locationId: string) =>
  queryOptions({ queryKey: ['forecast', locationId], queryFn: () => fetchForecast(locationId) });

export const prefetchForecast = (queryClient: QueryClient, locationId: string): Promise<void> =>
  queryClient.prefetchQuery({ ...forecastQuery(locationId), staleTime: PREFETCH_AFTER_MS });

function nextPollIn(forecast: Forecast | undefined, site: Coordinates | undefined, from: number) {
  return forecast && site
    ? Math.min(POLL_MS, rebuildAt(forecast, site, from) - from + CLOCK_SLACK_MS)
    : POLL_MS;
}

export function useForecast(locationId: string, site: Coordinates | undefined) {
  const queryClient = useQueryClient();
  const query = useQuery({
    ...forecastQuery(locationId),
    refetchInterval: ({ state }) =>
      nextPollIn(state.data, site, Math.max(state.dataUpdatedAt, state.errorUpdatedAt)),
  });

  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      queryClient.fetchQuery({
        ...forecastQuery(locationId),
        queryFn: () => fetchForecast(locationId, true),
        staleTime: 0,
      }),
    // A request already under way would answer in place of the pull.
    onMutate: () => queryClient.cancelQueries({ queryKey: forecastQuery(locationId).queryKey }),
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: LOCATIONS_KEY });
      void queryClient.invalidateQueries({ queryKey: USAGE_KEY });
    },
  });

  return {
    saved: query.data,
    error: query.error,
    refresh: useCallback(() => mutate(), [mutate]),
    refreshing: isPending,
  };
}
