import { MAX_SAVED_SITES, type RefreshProblem } from '@stargazing/core/schemas';
import type { CallCounts } from '../../db/forecasts/providerCalls';
import { CALLS } from '../../providers/openMeteo/costs';
import type { HostLimits } from './hostLimits';
import type { WatchPlan } from './watchPlan';

/** On whose behalf calls are made, and how badly they are needed. */
export interface Claim {
  /**
   * `watch`: a watched place's turn, by the plan. `first-watch`: its first fetch.
   * `missing`: a person has no usable forecast. `update`: they would like a newer one.
   */
  need: 'watch' | 'first-watch' | 'missing' | 'update';
  /** Null for `watch`. */
  profileId: string | null;
  /** Someone is looking at a spinner. */
  isWaiting: boolean;
}

export type Refusal = Exclude<RefreshProblem, 'provider-failing'>;

/** The rest of each minute's and hour's limit is kept for people who are waiting. */
const BACKGROUND_SHARE = 0.8;

/**
 * In each 6 hours, a person may spend this much of the calls that are still unclaimed. So shares
 * shrink as calls grow scarce, and something is always left for someone who has had none.
 */
const PERSON_SHARE = { missing: 1 / 8, update: 1 / 20 };

/** One person's full list of new sites, each on a summit. */
const FIRST_WATCH_CALLS =
  MAX_SAVED_SITES * (CALLS.forecast + CALLS.aerosol + CALLS.modelGround + CALLS.cloudLevels);

/** Why `calls` may not be spent, given the counts that already include them. Null if they may. */
export function refusalOf(
  { need, isWaiting }: Claim,
  calls: number,
  counts: CallCounts,
  {
    limits,
    plan,
  }: { limits: HostLimits; plan: Pick<WatchPlan, 'reservedCalls' | 'protectedCalls'> }
): Refusal | null {
  const burstShare = isWaiting ? 1 : BACKGROUND_SHARE;
  const callsLeft = limits.dailyCalls - counts.day;
  if (
    callsLeft < 0 ||
    counts.hour > limits.hourCalls * burstShare ||
    counts.minute > limits.minuteCalls * burstShare
  ) {
    return 'server-budget';
  }
  const isCoveredByWatch =
    need === 'first-watch' &&
    counts.person <= FIRST_WATCH_CALLS &&
    callsLeft >= plan.protectedCalls;
  if (need === 'watch' || isCoveredByWatch) {
    return null;
  }
  const unclaimed = callsLeft - plan.reservedCalls;
  if (unclaimed < 0) {
    return 'server-budget';
  }
  const share = unclaimed * (need === 'update' ? PERSON_SHARE.update : PERSON_SHARE.missing);
  return counts.person - calls > share ? 'personal-share' : null;
}
