import {
  locationSchema,
  type Coordinates,
  type Location,
  type LocationChanges,
  type NewLocation,
} from '@stargazing/core/schemas';
import { queryOptions } from '@tanstack/react-query';
import { forgetForecast } from '../forecast/forecast';
import { forgetTrackRecords } from '../forecast/trackRecord';
import { api, onRefusal } from '../http';
import { queryClient } from '../queryClient';
import { hasStatus } from '../requestError';

const locationsSchema = locationSchema.array();

export const locationsQuery = queryOptions({
  queryKey: ['locations'],
  queryFn: ({ signal }) => api.get('/locations', locationsSchema, { signal }),
  meta: { savedAs: locationsSchema },
});

export const savedSite = (id: string): Location | undefined =>
  queryClient.getQueryData(locationsQuery.queryKey)?.find(site => site.id === id);

export const refreshLocations = (): Promise<void> => queryClient.invalidateQueries(locationsQuery);

// The site may have been deleted on another device.
onRefusal('not_found', refreshLocations);

async function changeList(change: (sites: Location[]) => Location[]): Promise<void> {
  // A list that was asked for before the change would undo it.
  await queryClient.cancelQueries(locationsQuery);
  queryClient.setQueryData(locationsQuery.queryKey, sites => sites && change(sites));
  void refreshLocations();
}

const showInList = (site: Location) =>
  changeList(sites =>
    [...sites.filter(({ id }) => id !== site.id), site].sort((a, b) => a.sortOrder - b.sortOrder)
  );

export async function addSite(details: NewLocation): Promise<Location> {
  const site = await api.post('/locations', details, locationSchema);
  await showInList(site);
  return site;
}

export async function editSite(id: string, changes: LocationChanges): Promise<Location> {
  const site = await api.patch(`/locations/${id}`, changes, locationSchema);
  await showInList(site);
  return site;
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
  void forgetTrackRecords(id);
}

export async function moveCurrentSite(position: Coordinates): Promise<void> {
  const site = await api.put('/locations/current', position, locationSchema);
  // The row keeps its id, so the forecast for where it was must not pass for the new place's.
  forgetForecast(site.id);
  await showInList(site);
}
