import {
  locationSchema,
  type Coordinates,
  type Location,
  type LocationChanges,
  type NewLocation,
} from '@stargazing/core/schemas';
import { forecastQuery } from '@hooks/forecast/useForecast';
import { LOCATIONS_KEY } from '@hooks/sites/useLocations';
import { api } from './http';
import { queryClient } from './queryClient';
import { hasStatus } from './requestError';

async function changeList(change: (sites: Location[]) => Location[]): Promise<void> {
  // A list that was asked for before the change would undo it.
  await queryClient.cancelQueries({ queryKey: LOCATIONS_KEY });
  queryClient.setQueryData<Location[]>(LOCATIONS_KEY, sites => sites && change(sites));
  void queryClient.invalidateQueries({ queryKey: LOCATIONS_KEY });
}

const showInList = (site: Location) =>
  changeList(sites =>
    [...sites.filter(({ id }) => id !== site.id), site].sort((a, b) => a.sortOrder - b.sortOrder)
  );

function forgetForecast(id: string): void {
  // Built first, so that a copy which is saved on the device but not yet read goes too.
  const cache = queryClient.getQueryCache();
  cache.remove(cache.build(queryClient, { queryKey: forecastQuery(id).queryKey }) as never);
}

export async function addSite(details: NewLocation): Promise<void> {
  await showInList(await api.post('/locations', details, locationSchema));
}

export async function editSite(id: string, changes: LocationChanges): Promise<void> {
  await showInList(await api.patch(`/locations/${id}`, changes, locationSchema));
}

export async function deleteSite({ id, isCurrent }: Location): Promise<void> {
  await api.delete(`/locations/${isCurrent ? 'current' : id}`).catch(error => {
    // Another device got there first.
    if (!hasStatus(error, 404)) {
      throw error;
    }
  });
  await changeList(sites => sites.filter(site => site.id !== id));
  forgetForecast(id);
}

export async function moveCurrentSite(position: Coordinates): Promise<void> {
  const site = await api.put('/locations/current', position, locationSchema);
  // The row keeps its id, so the forecast for where it was must not pass for the new place's.
  forgetForecast(site.id);
  await showInList(site);
}
