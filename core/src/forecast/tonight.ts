import type { Coordinates, Forecast, Hour, Night, Tonight } from '../schemas';
import { nightOverAt } from '../sky';
import { offsetLookup, toIso, toMs } from '../time';
import type { Rating } from '../verdict';

type RatedNight = Rating & Pick<Night, 'date'>;
type JudgedNight = Omit<Night, 'cells' | 'weather'>;

/** The part of a forecast that says what its nights are worth, and for how long that holds. */
export interface ForecastVerdicts extends Pick<Forecast, 'fetchedAt' | 'utcOffsets' | 'station'> {
  now: Pick<Hour, 'observed'> | null;
  nights: readonly JudgedNight[] | readonly [JudgedNight, ...RatedNight[]];
}

const SUMMARISED = [
  'verdict',
  'bestScore',
  'bestHour',
  'bestHourCatch',
  'window',
  'reason',
  'goodHours',
  'darkHours',
] as const;

export const changesSummary = (revision: Night['revisions'][number]): boolean =>
  SUMMARISED.some(field => field in revision);

const summariseNight = ({ date, verdict, bestScore, goodHours, darkHours }: RatedNight) => ({
  date,
  verdict,
  bestScore,
  goodHours,
  darkHours,
});

/** What a Locations row shows. Null when the forecast holds no night that is still to come. */
export function summariseTonight(
  forecast: Pick<ForecastVerdicts, 'nights' | 'fetchedAt' | 'utcOffsets'>,
  site: Coordinates,
  now: number
): Tonight | null {
  const [night] = forecast.nights;
  if (!night) {
    return null;
  }
  const change = night.revisions.find(
    revision => toMs(revision.from) > now && changesSummary(revision)
  );
  const over = nightOverAt(site, night.date, offsetLookup(forecast.utcOffsets));
  return {
    ...summariseNight(night),
    bestHour: night.bestHour,
    bestHourCatch: night.bestHourCatch,
    window: night.window,
    reason: night.reason,
    fetchedAt: forecast.fetchedAt,
    validUntil: toIso(Math.min(over, change ? toMs(change.from) : over)),
    nights: forecast.nights.map(summariseNight),
  };
}

type Ranked = Pick<Night, 'verdict' | 'bestScore' | 'goodHours'>;

/** The night most worth going out for, if any is: by verdict, then good hours, then best score. */
export function bestNightOf<T extends Ranked>(nights: readonly T[]): T | undefined {
  const worthIt = nights.filter(night => night.verdict === 'go' || night.verdict === 'maybe');
  return worthIt.sort(
    (a, b) =>
      Number(b.verdict === 'go') - Number(a.verdict === 'go') ||
      Math.round(b.goodHours ?? 0) - Math.round(a.goodHours ?? 0) ||
      (b.bestScore ?? 0) - (a.bestScore ?? 0)
  )[0];
}
