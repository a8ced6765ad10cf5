import { useEffect } from 'react';
import { prefetchForecast } from '@services/forecast/forecast';
import { useIsOnline } from '@hooks/common/useIsOnline';
import { useLocations } from '@hooks/sites/useLocations';

const PAUSE_MS = 400;

/** Saves each site's forecast, one at a time, so that it opens at once and out of signal. */
export function useForecastPrefetch(): void {
  const isOnline = useIsOnline();
  const { data: sites } = useLocations();

  useEffect(() => {
    let waiting = isOnline ? (sites ?? []).filter(site => site.tonight) : [];
    let timer: ReturnType<typeof setTimeout> | undefined;
    function queueNext() {
      const site = waiting.shift();
      if (site) {
        timer = setTimeout(() => prefetchForecast(site.id).then(queueNext), PAUSE_MS);
      }
    }
    queueNext();
    return () => {
      waiting = [];
      clearTimeout(timer);
    };
  }, [sites, isOnline]);
}
