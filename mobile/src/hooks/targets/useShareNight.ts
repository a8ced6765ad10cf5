import type { Night } from '@stargazing/core/schemas';
import { sharedNightOf } from '@stargazing/core/sharing';
import { planNight, sightListOf } from '@stargazing/core/targets';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useNightSky } from '@hooks/forecast/useNightSky';
import { shareCalendarFile, shareText } from '@services/sharing/shareSheet';
import { observingSiteOf } from '@utils/forecast/observingSite';
import type { SiteView } from '@utils/forecast/siteView';
import { useCatalogue } from './useCatalogue';

export function useShareNight(view: SiteView, night: Night) {
  const { site, forecast, now, format, offsetAt } = view;
  const { data: catalogue } = useCatalogue();
  const sky = useNightSky(view, night.date);
  const [includesPosition, setIncludesPosition] = useState(false);

  const sights = useMemo(() => {
    const place = observingSiteOf(site, forecast.elevation);
    const plan = planNight(catalogue ?? [], place, { night, tier: forecast.tier, sky, now }, 'eye');
    return sightListOf(plan, [], { format, offsetAt }).sights.map(sight => sight.title);
  }, [catalogue, site, forecast, night, sky, now, format, offsetAt]);

  const isOutlook = night.date >= view.outlookFrom;
  const { text, event } = sharedNightOf(
    {
      site,
      night,
      moon: sky.moon,
      sights,
      fetchedAt: forecast.fetchedAt,
      isOutlook,
      includesPosition,
    },
    format,
    offsetAt
  );

  const sharing = useMutation({
    async mutationFn(form: 'text' | 'calendar') {
      if (form === 'text' || !event) {
        return shareText(text);
      }
      const { calendarFileOf } = await import('@services/sharing/calendarFile');
      return shareCalendarFile(calendarFileOf(event, now));
    },
  });

  return {
    text,
    hasWindow: event !== null,
    includesPosition,
    setIncludesPosition(includes: boolean) {
      setIncludesPosition(includes);
      sharing.reset();
    },
    share: sharing.mutate,
    isSharing: sharing.isPending,
    notice: sharing.data ?? null,
    hasFailed: sharing.isError,
  };
}
