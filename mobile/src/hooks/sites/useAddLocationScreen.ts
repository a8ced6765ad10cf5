import { MAX_SAVED_SITES } from '@stargazing/core/schemas';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useAppNavigation } from '@navigation/routes';
import { haptics } from '@services/haptics';
import { askAndReadPosition } from '@services/position/position';
import { phoneOffsetAt } from '@utils/phoneZone';
import type { MapFocus } from '@utils/sites/mapFocus';
import { describeSpot, type Spot } from '@utils/sites/spot';
import { useGazetteer } from '@hooks/places/useGazetteer';
import { usePlaceSearch } from '@hooks/places/usePlaceSearch';
import { useFormatter } from '@hooks/settings/useFormatter';
import { useAddSite } from './useAddSite';
import { useLocations } from './useLocations';
import { useSiteForm } from './useSiteForm';

const ZOOM = { world: 1, region: 7, town: 10 };
const DEGREES_PER_CLOCK_MINUTE = 0.25;

// About a metre, without the noise of a projection's arithmetic.
const tidied = (degrees: number) => Number(degrees.toFixed(5));

/** With nothing else to go on, the phone's time zone tells roughly which side of the world. */
const worldView = (): MapFocus => ({
  lat: 20,
  lon: phoneOffsetAt(Date.now()) * DEGREES_PER_CLOCK_MINUTE,
  zoom: ZOOM.world,
});

export function useAddLocationScreen() {
  const navigation = useAppNavigation();
  const format = useFormatter();
  const { data: gazetteer } = useGazetteer();
  const { data: sites = [] } = useLocations();
  const [home] = useState(sites[0]);
  const search = usePlaceSearch(home);

  const [spot, setSpot] = useState<Spot | null>(null);
  const [focus, setFocus] = useState(() => (home ? { ...home, zoom: ZOOM.region } : worldView()));
  const [isNaming, setIsNaming] = useState(false);
  const [offeredName, setOfferedName] = useState('');
  const words = useMemo(
    () => spot && describeSpot(spot, gazetteer, format),
    [spot, gazetteer, format]
  );

  const addSite = useAddSite();
  const details = useSiteForm({ name: '' }, async values => {
    if (spot) {
      await addSite({ ...values, lat: tidied(spot.lat), lon: tidied(spot.lon) });
    }
  });

  const { name = '', bortle, horizonNote } = useWatch({ control: details.control });
  const hasOwnName = name !== '' && name !== offeredName;

  const locating = useMutation({ mutationFn: askAndReadPosition });

  function drop(point: Spot) {
    // A position that arrives later must not move a pin that was placed meanwhile.
    locating.reset();
    haptics.select();
    Keyboard.dismiss();
    setSpot(point);
  }

  function goTo(point: Spot) {
    drop(point);
    search.setText('');
    setFocus({ ...point, zoom: ZOOM.town });
  }

  return {
    isFull: !spot && sites.filter(site => !site.isCurrent).length >= MAX_SAVED_SITES,
    search,
    focus,
    spot,
    title: words?.title ?? '',
    details,
    isNaming,
    drop,
    goTo,
    locate: () => locating.mutate(undefined, { onSuccess: goTo }),
    isLocating: locating.isPending,
    positionProblem: locating.error?.message,
    next() {
      const { form } = details;
      // The offered name follows the pin until the person types their own.
      if (!hasOwnName) {
        form.setValue('name', words?.name ?? '');
        form.clearErrors('name');
        setOfferedName(words?.name ?? '');
      }
      setIsNaming(true);
    },
    changeSpot() {
      if (spot) {
        setFocus({ ...spot, zoom: ZOOM.town });
      }
      setIsNaming(false);
    },
    asksBeforeLeaving: !isNaming && (hasOwnName || Boolean(bortle || horizonNote)),
    leave: () => navigation.popTo('Locations'),
  };
}

export type AddLocationState = ReturnType<typeof useAddLocationScreen>;
