import { REFETCH_AFTER_MS, STALE_AFTER_MS } from '@stargazing/core/forecast';
import type { Coordinates } from '@stargazing/core/schemas';
import { skyAt } from '@stargazing/core/sky';
import { DAY_MS, floorToHour, HOUR_MS } from '@stargazing/core/time';
import type { CallCounts } from '../../db/forecasts/providerCalls';
import { AEROSOL_EVERY_MS, CALLS } from '../../providers/openMeteo/costs';

/** At this age a watched place is refreshed ahead of any pacing. The last hour allows for retries. */
const URGENT_AGE_MS = STALE_AFTER_MS - HOUR_MS;

/** Of a day's calls. Watched places take the larger only when the usual would let them go stale. */
const WATCHED_SHARE = { usual: 0.8, most: 0.9 };

/** Of a day's calls: left for people, unless a watched place would go stale without it. */
const PEOPLE_FLOOR = 0.05;

/** How many times faster a forecast counts as ageing while people are deciding whether to go. */
const NEAR_DUSK_WEIGHT = 3;
const DUSK_SUN_ALT = -6;

/** A place with an enabled alert rule. */
export interface WatchedPlace extends Coordinates {
  /** Null until its first fetch. */
  fetchedAt: number | null;
  isSummit: boolean;
  /** An hour old or more, and not waiting out a failure. */
  isDue: boolean;
}

/** How the rest of the UTC day's calls are split, as things stand. */
export interface WatchPlan {
  /** Too few calls to keep every watched place fresh. */
  isOverBudget: boolean;
  /** What people may not spend. */
  reservedCalls: number;
  /** What is spent only to keep a watched place from going stale, or on people. */
  protectedCalls: number;
  /** The places to refresh now, the most pressing first. */
  toRefresh: WatchedPlace[];
}

const refreshCallsOf = ({ isSummit }: WatchedPlace) =>
  CALLS.forecast + (isSummit ? CALLS.cloudLevels : 0);

const sumOf = (places: readonly WatchedPlace[], valueOf: (place: WatchedPlace) => number) =>
  places.reduce((sum, place) => sum + valueOf(place), 0);

const dailyCallsOf = (places: readonly WatchedPlace[], everyMs: number) =>
  sumOf(
    places,
    place =>
      (refreshCallsOf(place) * DAY_MS) / everyMs + (CALLS.aerosol * DAY_MS) / AEROSOL_EVERY_MS
  );

const ageOf = ({ fetchedAt }: WatchedPlace, now: number) => now - (fetchedAt ?? now);

/** Counted place by place, since places that were fetched together fall due together. */
function callsToStayFresh(place: WatchedPlace, now: number, msLeft: number): number {
  const age = Math.min(ageOf(place, now), URGENT_AGE_MS);
  const refreshes = Math.floor((age + msLeft) / URGENT_AGE_MS);
  const aerosolFetches = Math.min(refreshes, Math.ceil(msLeft / AEROSOL_EVERY_MS));
  return refreshes * refreshCallsOf(place) + aerosolFetches * CALLS.aerosol;
}

/** From about three hours before dusk until two after it. */
function isNearDusk(place: Coordinates, now: number): boolean {
  const sunAltIn = (hours: number) => skyAt(place, floorToHour(now) + hours * HOUR_MS).sunAlt;
  return sunAltIn(-1) > DUSK_SUN_ALT && sunAltIn(4) <= DUSK_SUN_ALT;
}

/** As many of the most pressing places as the calls pay for. */
function mostPressing(places: WatchedPlace[], calls: number, now: number): WatchedPlace[] {
  const ranked = places
    .map(place => ({
      place,
      rank: ageOf(place, now) * (isNearDusk(place, now) ? NEAR_DUSK_WEIGHT : 1),
    }))
    .sort((a, b) => b.rank - a.rank);
  const chosen: WatchedPlace[] = [];
  let callsLeft = calls;
  for (const { place } of ranked) {
    callsLeft -= refreshCallsOf(place);
    if (callsLeft < 0) {
      break;
    }
    chosen.push(place);
  }
  return chosen;
}

/**
 * Watched places refresh hourly if their share of the day allows. If not, the share is released
 * evenly through the day and goes to the places that have waited longest.
 */
export function planWatch(
  places: readonly WatchedPlace[],
  spent: Pick<CallCounts, 'day' | 'watched'>,
  dailyCalls: number,
  now: number
): WatchPlan {
  const due = places.filter(place => place.isDue);
  if (dailyCalls === Infinity) {
    return { isOverBudget: false, reservedCalls: 0, protectedCalls: 0, toRefresh: due };
  }
  const msLeft = DAY_MS - (now % DAY_MS);
  const dayLeft = msLeft / DAY_MS;
  const callsLeft = dailyCalls - spent.day;

  const [hourly, slowest] = [
    dailyCallsOf(places, REFETCH_AFTER_MS),
    dailyCallsOf(places, URGENT_AGE_MS),
  ];
  const [usual, most] = [dailyCalls * WATCHED_SHARE.usual, dailyCalls * WATCHED_SHARE.most];
  const share = Math.min(hourly, Math.max(usual, Math.min(slowest, most)));
  // With too many places, hurrying the oldest would spend the day early and then stop them all.
  const canKeepFresh = slowest <= most;
  const essential = canKeepFresh ? sumOf(places, place => callsToStayFresh(place, now, msLeft)) : 0;
  const protectedCalls = essential + dailyCalls * PEOPLE_FLOOR;

  const unfetched = due.filter(place => place.fetchedAt === null);
  const isUrgent = (place: WatchedPlace) => canKeepFresh && ageOf(place, now) >= URGENT_AGE_MS;
  const urgent = due.filter(isUrgent);
  const others = due.filter(place => place.fetchedAt !== null && !isUrgent(place));
  const released =
    share === hourly
      ? Infinity
      : share * (1 - dayLeft) - spent.watched - sumOf(urgent, refreshCallsOf);
  const spare = Math.min(released, callsLeft - protectedCalls);

  return {
    isOverBudget: !canKeepFresh || essential > callsLeft,
    reservedCalls: Math.max(essential, Math.min(share * dayLeft, share - spent.watched)),
    protectedCalls,
    toRefresh: [...urgent, ...unfetched, ...mostPressing(others, spare, now)],
  };
}
