import { rebuildAt } from '@stargazing/core/forecast';
import type { Coordinates, Forecast } from '@stargazing/core/schemas';
import { MINUTE_MS } from '@stargazing/core/time';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTierCheck } from '@hooks/premium/useTierCheck';
import { forecastQuery, pullForecast } from '@services/forecast/forecast';
import { refreshUsage } from '@services/premium/usage';
import { refreshLocations } from '@services/sites/locations';

// As often as station reports arrive. The server decides when the models are fetched again.
const POLL_MS = 5 * MINUTE_MS;
const CLOCK_SLACK_MS = 2000;

function nextPollIn(forecast: Forecast | undefined, site: Coordinates | undefined, from: number) {
  return forecast && site
    ? Math.min(POLL_MS, rebuildAt(forecast, site, from) - from + CLOCK_SLACK_MS)
    : POLL_MS;
}

export function useForecast(locationId: string, site: Coordinates | undefined) {
  const query = useQuery({
    ...forecastQuery(locationId),
    refetchInterval: ({ state }) =>
      nextPollIn(state.data, site, Math.max(state.dataUpdatedAt, state.errorUpdatedAt)),
  });

  useTierCheck(query.data?.tier);

  const { mutate, isPending } = useMutation({
    mutationFn: () => pullForecast(locationId),
    onSuccess: () => {
      void refreshLocations();
      void refreshUsage();
    },
  });

  return {
    saved: query.data,
    error: query.error,
    refresh: useCallback(() => mutate(), [mutate]),
    refreshing: isPending,
  };
}
