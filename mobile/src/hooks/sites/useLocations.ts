import { useQuery } from '@tanstack/react-query';
import { locationSchema, type Location } from '@stargazing/core/schemas';
import { api } from '@services/http';

export const LOCATIONS_KEY = ['locations'];

const locationsSchema = locationSchema.array();

export const locationsQuery = {
  queryKey: LOCATIONS_KEY,
  queryFn: ({ signal }: { signal: AbortSignal }) =>
    api.get('/locations', locationsSchema, { signal }),
};

export const useLocations = () => useQuery(locationsQuery);

/** The same query, narrowed: `data` is null once the list is known to lack the site. */
export const useLocation = (id: string) =>
  useQuery({
    ...locationsQuery,
    select: (sites: Location[]) => sites.find(site => site.id === id) ?? null,
  });
