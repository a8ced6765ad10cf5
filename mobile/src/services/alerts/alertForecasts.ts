import type { SiteAlert } from '@stargazing/core/alerts';
import { forecastQuery } from '../forecast/forecast';
import { queryClient } from '../queryClient';
import { refreshLocations } from '../sites/locations';

async function catchUp({ locationId, fetchedAt }: SiteAlert): Promise<void> {
  const query = forecastQuery(locationId);
  const saved = await queryClient.ensureQueryData(query);
  if (saved.fetchedAt < fetchedAt) {
    await queryClient.fetchQuery({ ...query, staleTime: 0 });
  }
}

/** Saves the forecasts that raised these alerts, so that a tap finds them even with no network. */
export async function catchUpForecasts(alerts: readonly SiteAlert[]): Promise<void> {
  const oneEachSite = new Map(alerts.map(alert => [alert.locationId, alert]));
  if (oneEachSite.size > 0) {
    await Promise.allSettled([refreshLocations(), ...[...oneEachSite.values()].map(catchUp)]);
  }
}

/** An alert may be newer than a forecast that would otherwise still count as fresh. */
export const reloadForecast = (locationId: string): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: forecastQuery(locationId).queryKey });
