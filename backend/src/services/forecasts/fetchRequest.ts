import { REFETCH_AFTER_MS, STALE_AFTER_MS } from '@stargazing/core/forecast';
import { MINUTE_MS, toMs } from '@stargazing/core/time';
import type { Claim } from '../budget/claims';
import { isYoungerThan } from './fetchAge';
import type { OwnedSite } from './place';

/**
 * `watch`: a watched place's turn has come. `list`: the Locations list showed an old forecast.
 * `save`: a site was saved or moved, or the list found nothing for it.
 */
export type FetchCause = 'watch' | 'list' | 'save' | 'open' | 'pull';

export interface FetchRequest {
  site: OwnedSite;
  cause: FetchCause;
}

/** The others run behind these, and only when the place is due. */
export const isWaitedFor = ({ cause }: FetchRequest): boolean =>
  cause !== 'watch' && cause !== 'list';

/** A stored forecast younger than this needs no fetch. */
export const maxAgeOf = ({ cause }: FetchRequest): number =>
  cause === 'pull' ? MINUTE_MS : REFETCH_AFTER_MS;

/** Who pays for a fetch, given when the place was last fetched. */
export function claimOf(request: FetchRequest, fetchedAt: string | null, now: number): Claim {
  const { site, cause } = request;
  const isWaiting = isWaitedFor(request);
  if (cause === 'watch' && fetchedAt !== null) {
    return { need: 'watch', profileId: null, isWaiting };
  }
  const isUsable = fetchedAt !== null && isYoungerThan(STALE_AFTER_MS, toMs(fetchedAt), now);
  // A driver passes many places. That must leave them calls for the one where they stop and look.
  const isPassing = site.isCurrent && cause !== 'open' && cause !== 'pull';
  const firstNeed = cause === 'watch' ? 'first-watch' : 'missing';
  return {
    need: isUsable || isPassing ? 'update' : firstNeed,
    profileId: site.profileId,
    isWaiting,
  };
}
