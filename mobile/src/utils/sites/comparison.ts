import { bestOutingOf } from '@stargazing/core/darkness';
import { TRUSTED_NIGHTS } from '@stargazing/core/forecast';
import type { Location, Tonight } from '@stargazing/core/schemas';
import type { SiteSummary } from './summary';

export const FEWEST_COMPARED = 2;

export type SiteNight = Tonight['nights'][number] & { site: Location; isOutlook: boolean };

export interface ComparedNight {
  date: string;
  /** One for each site, in order. Sites in far time zones do not share every night. */
  outings: (SiteNight | undefined)[];
  best: SiteNight | undefined;
}

/** A saved list may hold more nights than the person's `nightCount` allows now. */
export function compareSites(summaries: SiteSummary[], nightCount: number) {
  const all = summaries.flatMap(({ site, tonight }) =>
    (tonight?.nights ?? [])
      .slice(0, nightCount)
      .map((night, at): SiteNight => ({ ...night, site, isOutlook: at >= TRUSTED_NIGHTS }))
  );
  const nights = [...new Set(all.map(({ date }) => date))].sort().map((date): ComparedNight => {
    const onDate = all.filter(outing => outing.date === date);
    return {
      date,
      outings: summaries.map(({ site }) => onDate.find(outing => outing.site === site)),
      best: bestOutingOf(onDate),
    };
  });
  // A night that is only an outlook is the best bet only if it has the better verdict.
  const bestOfAll = bestOutingOf(all);
  const bestTrusted = bestOutingOf(all.filter(outing => !outing.isOutlook));
  return { nights, best: bestTrusted?.verdict === bestOfAll?.verdict ? bestTrusted : bestOfAll };
}

/** The sites that were chosen, or all of them once deletions leave too few to compare. */
export function chosenSites(summaries: SiteSummary[], leftOut: string[]): SiteSummary[] {
  const chosen = summaries.filter(({ site }) => !leftOut.includes(site.id));
  return chosen.length >= FEWEST_COMPARED ? chosen : summaries;
}

/** Even runs of nights, each of which fits across the screen. */
export function inPages(nights: ComparedNight[], mostAcross: number): ComparedNight[][] {
  const count = Math.ceil(nights.length / mostAcross);
  const size = Math.ceil(nights.length / count);
  return Array.from({ length: count }, (_page, at) => nights.slice(at * size, (at + 1) * size));
}
