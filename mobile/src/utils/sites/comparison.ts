import { bestNightOf } from '@stargazing/core/forecast';
import type { Location, Tonight } from '@stargazing/core/schemas';
import type { SiteSummary } from './summary';

export type Outing = Tonight['nights'][number] & { site: Location };

export interface ComparedNight {
  date: string;
  /** One for each site, in order. Sites in far time zones do not share every night. */
  outings: (Outing | undefined)[];
  best: Outing | undefined;
}

export function compareSites(summaries: SiteSummary[]) {
  const all = summaries.flatMap(({ site, tonight }) =>
    (tonight?.nights ?? []).map((night): Outing => ({ ...night, site }))
  );
  const nights = [...new Set(all.map(({ date }) => date))].sort().map((date): ComparedNight => {
    const onDate = all.filter(outing => outing.date === date);
    return {
      date,
      outings: summaries.map(({ site }) => onDate.find(outing => outing.site === site)),
      best: bestNightOf(onDate),
    };
  });
  return { nights, best: bestNightOf(nights.flatMap(night => night.best ?? [])) };
}
