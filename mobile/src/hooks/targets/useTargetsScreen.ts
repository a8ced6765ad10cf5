import { nightSky, tonightDate } from '@stargazing/core/sky';
import {
  absenceFinder,
  isPlannedAsClear,
  planNight,
  searchTargets,
  type Prospect,
} from '@stargazing/core/targets';
import { nightSpan, offsetLookup } from '@stargazing/core/time';
import { useDeferredValue, useMemo, useState } from 'react';
import { useNow } from '@hooks/common/useNow';
import { useDetailLevel } from '@hooks/forecast/useDetailLevel';
import { useSiteView } from '@hooks/forecast/useSiteView';
import { useFormatter } from '@hooks/settings/useFormatter';
import type { SiteRoutes } from '@navigation/routes';
import { observingSiteOf } from '@utils/forecast/observingSite';
import { useCatalogue } from './useCatalogue';
import { useStars } from './useStars';

export type ListPurpose = 'instrument' | 'camera';

export function useTargetsScreen({ locationId, night: linkedDate }: SiteRoutes['Targets']) {
  const siteState = useSiteView(locationId);
  const { site, view, error } = siteState;
  const catalogue = useCatalogue();
  const format = useFormatter();
  const now = useNow();
  const { starred, star } = useStars();
  // A row stays where it is when it is starred, so that the list does not jump under a thumb.
  const [pinned] = useState(starred);
  const { isPhotographer } = useDetailLevel();
  const [purpose, setPurpose] = useState<ListPurpose>(isPhotographer ? 'camera' : 'instrument');
  const [query, setQuery] = useState('');
  const searchedFor = useDeferredValue(query);

  // With no forecast to be had, the sky is still known.
  const isSettled = Boolean(view ?? error);
  const planned = useMemo(() => {
    if (!site || !catalogue.data || !isSettled) {
      return null;
    }
    const offsetAt = view?.offsetAt ?? offsetLookup(site.utcOffsets);
    const { nights = [], tier = 'free', elevation = null } = view?.forecast ?? {};
    const night = nights.find(({ date }) => date === linkedDate) ?? nights[0] ?? null;
    const tonight = tonightDate(site, now, offsetAt);
    const date = night?.date ?? tonight;
    const sky = nightSky(site, nightSpan(date, offsetAt));
    const place = observingSiteOf(site, elevation);
    const plan = planNight(catalogue.data, place, { night, tier, sky, now }, purpose);
    return {
      nightName: format.nightName(date, tonight),
      prospects: plan.prospects,
      assumesClearSky: isPlannedAsClear(plan.conditions, purpose),
      wordingContext: { conditions: plan.conditions, format, offsetAt },
      absenceOf: absenceFinder(site, sky),
    };
  }, [site, view, isSettled, catalogue.data, linkedDate, now, purpose, format]);

  const found = useMemo(() => {
    const isPinned = ({ target }: Prospect) => pinned.includes(target.id);
    const all = planned?.prospects ?? [];
    return searchTargets(
      [...all.filter(isPinned), ...all.filter(one => !isPinned(one))],
      searchedFor
    );
  }, [planned, pinned, searchedFor]);

  return {
    siteState,
    catalogue,
    planned,
    found,
    query,
    setQuery,
    purpose,
    setPurpose,
    starred,
    star,
    now,
  };
}

export type TargetsScreenState = ReturnType<typeof useTargetsScreen>;
export type PlannedNight = NonNullable<TargetsScreenState['planned']>;
