import type { Hour, Night } from '@stargazing/core/schemas';
import { nightSky } from '@stargazing/core/sky';
import {
  bestNightsOf,
  describeBestNight,
  planHour,
  planNight,
  sightListOf,
  type Purpose,
  type Target,
} from '@stargazing/core/targets';
import { nightDateAt, nightSpan, toMs } from '@stargazing/core/time';
import { useMemo } from 'react';
import { useDetailLevel } from '@hooks/forecast/useDetailLevel';
import { useNightSky } from '@hooks/forecast/useNightSky';
import type { DetailLevel } from '@store/preferences';
import { observingSiteOf } from '@utils/forecast/observingSite';
import type { SiteView } from '@utils/forecast/siteView';
import { useCatalogue } from './useCatalogue';
import { useStars } from './useStars';

const PURPOSES: Record<DetailLevel, Purpose> = {
  casual: 'eye',
  observer: 'instrument',
  photographer: 'camera',
};

/** A line for each target, by its id, that names its best night in the forecast. */
function bestNightLines(targets: Target[], view: SiteView): Map<string, string> {
  const { site, forecast, now, offsetAt, format } = view;
  const nights = forecast.nights.map(night => {
    const sky = nightSky(site, nightSpan(night.date, offsetAt));
    return { night, tier: forecast.tier, sky, now };
  });
  const best = bestNightsOf(targets, observingSiteOf(site, forecast.elevation), nights);
  const dates = forecast.nights.map(night => night.date);
  return new Map(targets.map(({ id }) => [id, describeBestNight(best.get(id), dates, format)]));
}

/** What to look at in a night, for the person's level. `list` is null until the catalogue is in. */
export function useNightSights(view: SiteView, night: Night) {
  const { data: catalogue, hasFailed, retry } = useCatalogue();
  const purpose = PURPOSES[useDetailLevel().level];
  const { starred } = useStars();
  const sky = useNightSky(view, night.date);

  const list = useMemo(() => {
    const { site, forecast, now } = view;
    const place = observingSiteOf(site, forecast.elevation);
    const ahead = { night, tier: forecast.tier, sky, now };
    return catalogue && sightListOf(planNight(catalogue, place, ahead, purpose), starred, view);
  }, [catalogue, view, night, sky, purpose, starred]);

  const bestNights = useMemo(() => {
    const targets = catalogue?.filter(({ id }) => starred.includes(id)) ?? [];
    return purpose === 'camera' && targets.length > 0 ? bestNightLines(targets, view) : undefined;
  }, [catalogue, view, purpose, starred]);

  return { list, bestNights, sky, hasFailed, retry };
}

/** What there is to see by eye in one hour. */
export function useHourSights(view: SiteView, hour: Hour) {
  const { data: catalogue } = useCatalogue();
  const sky = useNightSky(view, nightDateAt(toMs(hour.time), view.offsetAt));
  const list = useMemo(() => {
    const place = observingSiteOf(view.site, view.forecast.elevation);
    return catalogue && sightListOf(planHour(catalogue, place, hour, sky), [], view);
  }, [catalogue, view, hour, sky]);
  return { list, sky };
}
