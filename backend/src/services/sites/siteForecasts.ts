import type { Location, ScoredHour, Tier, Tonight } from '@stargazing/core/schemas';
import type { Site } from '../../db/sites/locations';

/** What locations and Personal fit need from the weather feature. */
export interface SiteForecasts {
  /** In the order of `sites`, null where nothing is stored. Never waits for the provider. */
  tonightAt(sites: readonly Site[], tier: Tier): Promise<(Tonight | null)[]>;
  /** A site was added or moved: starts fetching its forecast, and returns at once. */
  startFetchIfOld(site: Site): void;
  /** Why the budget refused the latest such fetch, if it did. */
  refusalAt(site: Site): Location['budgetProblem'];
  /** The stored hours with the station blend, fetched only if there are none. */
  hoursAt(site: Site): Promise<{ fetchedAt: string; hours: ScoredHour[] }>;
}
