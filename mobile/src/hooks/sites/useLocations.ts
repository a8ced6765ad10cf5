import { useQuery } from '@tanstack/react-query';
import type { Location } from '@stargazing/core/schemas';
import { locationsQuery } from '@services/sites/locations';

export const useLocations = () => useQuery(locationsQuery);

/** The same query, narrowed: `data` is null once the list is known to lack the site. */
export const useLocation = (id: string) =>
  useQuery({
    ...locationsQuery,
    select: (sites: Location[]) => sites.find(site => site.id === id) ?? null,
  });
