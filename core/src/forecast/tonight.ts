import type { Coordinates, Forecast, Night, Tonight } from '../schemas';
import { maxBy } from '../scoring';
import { nightOverAt } from '../sky';
import { offsetLookup, toIso, toMs } from '../time';

const SUMMARISED = ['verdict', 'bestScore', 'bestHour', 'window', 'reason'] as const;

/** What a Locations row shows. Null when the forecast holds no night that is still to come. */
export function summariseTonight(
  forecast: Pick<Forecast, 'nights' | 'fetchedAt' | 'utcOffsets'>,
  site: Coordinates,
  now: number
): Tonight | null {
  const [night] = forecast.nights;
  if (!night) {
    return null;
  }
  const change = night.revisions.find(
    revision => toMs(revision.from) > now && SUMMARISED.some(field => field in revision)
  );
  const over = nightOverAt(site, night.date, offsetLookup(forecast.utcOffsets));
  return {
    date: night.date,
    verdict: night.verdict,
    bestScore: night.bestScore,
    bestHour: night.bestHour,
    window: night.window,
    reason: night.reason,
    fetchedAt: forecast.fetchedAt,
    validUntil: toIso(Math.min(over, change ? toMs(change.from) : over)),
    nights: forecast.nights.map(({ date, verdict, bestScore }) => ({ date, verdict, bestScore })),
  };
}

/** The night most worth going out for, if any is. */
export function bestNightOf<T extends Pick<Night, 'verdict' | 'bestScore'>>(
  nights: readonly T[]
): T | undefined {
  const bestWith = (verdict: Night['verdict']) =>
    maxBy(
      nights.filter(night => night.verdict === verdict),
      night => night.bestScore ?? 0
    );
  return bestWith('go') ?? bestWith('maybe');
}
