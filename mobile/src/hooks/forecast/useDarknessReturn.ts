import type { Night } from '@stargazing/core/schemas';
import { nextDarkNight } from '@stargazing/core/sky';
import { nightSpan } from '@stargazing/core/time';
import { useMemo } from 'react';
import type { SiteView } from '@utils/forecast/siteView';

/** For a night that never gets dark, a sentence on when one next will. */
export function useDarknessReturn({ site, format, offsetAt }: SiteView, { date, reason }: Night) {
  const isLight = reason.cause === 'daylight';
  return useMemo(() => {
    if (!isLight) {
      return null;
    }
    const next = nextDarkNight(site, nightSpan(date, offsetAt).end, offsetAt);
    return next ? `Dark hours return on ${format.date(next)}.` : 'No dark hours for months.';
  }, [isLight, date, site, offsetAt, format]);
}
