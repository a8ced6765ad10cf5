import { forecastAt, REFETCH_AFTER_MS, summariseTonight } from '@stargazing/core/forecast';
import type { Forecast, Location, Tonight } from '@stargazing/core/schemas';
import { MINUTE_MS, toMs } from '@stargazing/core/time';

export interface SiteSummary {
  site: Location;
  /** Only ever a summary that holds now. */
  tonight: Tonight | null;
}

const POLL_MS = { soonest: 1000, whileWaiting: MINUTE_MS, atRest: 5 * MINUTE_MS };

export const hasLapsed = ({ tonight }: Location, now: number): boolean =>
  tonight !== null && toMs(tonight.validUntil) <= now;

export const isDueForRefetch = (tonight: Tonight, now: number): boolean =>
  now - toMs(tonight.fetchedAt) >= REFETCH_AFTER_MS;

/** Whether the server is, or should be, working on something newer than the list holds. */
export const awaitsServer = (site: Location, now: number): boolean =>
  !site.tonight || hasLapsed(site, now) || isDueForRefetch(site.tonight, now);

/** The list's own summary, or once that has lapsed, one worked out from the saved forecast. */
export function summaryOf(site: Location, saved: Forecast | undefined, now: number): SiteSummary {
  if (!hasLapsed(site, now)) {
    return { site, tonight: site.tonight };
  }
  return {
    site,
    tonight: saved ? summariseTonight(forecastAt(saved, site, now), site, now) : null,
  };
}

/** Soon while the server is working, less often the longer it takes; else when a summary lapses. */
export function nextPollIn(sites: Location[], now: number, waitingSince: number | null): number {
  if (waitingSince !== null) {
    return Math.min(POLL_MS.whileWaiting, POLL_MS.soonest + (now - waitingSince) / 2);
  }
  const lapses = sites.flatMap(({ tonight }) => (tonight ? toMs(tonight.validUntil) - now : []));
  return Math.min(POLL_MS.atRest, ...lapses) + POLL_MS.soonest;
}
