import { forecastSchema } from '@stargazing/core/schemas';
import { MINUTE_MS } from '@stargazing/core/time';
import { queryOptions } from '@tanstack/react-query';
import { api } from '../http';
import { forgetQuery, queryClient } from '../queryClient';

const PREFETCH_AFTER_MS = 30 * MINUTE_MS;

export const FORECASTS_KEY = ['forecast'];

const fetchForecast = (locationId: string, refresh?: true) =>
  api.get('/forecast', forecastSchema, { params: { locationId, refresh } });

export const forecastQuery = (locationId: string) =>
  queryOptions({
    queryKey: [...FORECASTS_KEY, locationId],
    queryFn: () => fetchForecast(locationId),
    meta: { savedAs: forecastSchema },
  });

export const prefetchForecast = (locationId: string): Promise<void> =>
  queryClient.prefetchQuery({ ...forecastQuery(locationId), staleTime: PREFETCH_AFTER_MS });

/** A pull to refresh: asks the server to fetch the weather again. */
export async function pullForecast(locationId: string): Promise<void> {
  const query = forecastQuery(locationId);
  // A request already under way would answer in place of the pull.
  await queryClient.cancelQueries(query);
  await queryClient.fetchQuery({
    ...query,
    queryFn: () => fetchForecast(locationId, true),
    staleTime: 0,
  });
}

export const forgetForecast = (locationId: string): void =>
  forgetQuery(forecastQuery(locationId).queryKey);
