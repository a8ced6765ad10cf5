import { distanceKm } from '@stargazing/core/geo';
import type { Place } from '@stargazing/core/places';
import { useMutation } from '@tanstack/react-query';
import { useAppNavigation } from '@navigation/routes';
import { haptics } from '@services/haptics';
import { describeError } from '@services/requestError';
import { siteNameOf } from '@utils/sites/spot';
import { useAddSite } from '@hooks/sites/useAddSite';
import { useLocations } from '@hooks/sites/useLocations';

const SAME_PLACE_KM = 1;

/** Saves a place as a site in one step, or opens the site that is there already. */
export function usePlaceAsSite(place: Place) {
  const navigation = useAppNavigation();
  const addSite = useAddSite();
  const saved = useLocations().data?.find(
    site => !site.isCurrent && distanceKm(site, place) < SAME_PLACE_KM
  );
  const adding = useMutation({
    mutationFn: () => addSite({ name: siteNameOf(place), lat: place.lat, lon: place.lon }),
    onSuccess: () => haptics.success(),
  });
  return {
    add: () => adding.mutate(),
    isAdding: adding.isPending,
    error: !saved && adding.error ? describeError(adding.error) : null,
    open: saved && (() => navigation.push('Forecast', { locationId: saved.id })),
  };
}
