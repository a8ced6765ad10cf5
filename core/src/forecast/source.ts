import { bearing, distanceKm } from '../geo';
import type { Coordinates, ScoredHour, Station, UtcOffsets } from '../schemas';
import { hourWith, missingWeather, scoreHour } from '../scoring';
import {
  blendEndOf,
  blendHour,
  blendStatusOf,
  cloudChecks,
  isFreshAndNear,
  observationOf,
  type BlendedHour,
  type ChosenReport,
} from '../stations';
import { floorToHour, HOUR_MS, toIso, toMs } from '../time';

/** Everything that a site's forecast is made from. */
export interface ForecastSource {
  site: Coordinates;
  utcOffsets: UtcOffsets;
  elevation: number | null;
  fetchedAt: string;
  /** Consecutive whole UTC hours. */
  hours: readonly ScoredHour[];
  /** The chosen station's reports, newest first. */
  reports: readonly ChosenReport[];
}

/** The stored hour that starts at `time`; beyond the stored ones, an hour with no weather. */
export function modelHourAt({ hours, site }: ForecastSource, time: number): ScoredHour {
  const first = hours[0];
  const stored = first && hours[(time - toMs(first.time)) / HOUR_MS];
  return stored ?? scoreHour(missingWeather(toIso(time)), site);
}

export function currentHourOf(source: ForecastSource, now: number): BlendedHour {
  const hour = modelHourAt(source, floorToHour(now));
  const [report] = source.reports;
  return report && blendStatusOf(report, distanceKm(source.site, report), now) === 'blended'
    ? blendHour(hour, report, source.elevation)
    : hour;
}

function observationAt(source: ForecastSource, now: number) {
  const models = modelHourAt(source, floorToHour(now));
  const [chosen] = source.reports;
  const seenBy = (report: ChosenReport | undefined) =>
    report && isFreshAndNear(report, distanceKm(source.site, report), now)
      ? observationOf(report, models, source.elevation)
      : undefined;
  return seenBy(chosen?.witness) ?? seenBy(chosen);
}

/** Any hour as it is read: a station is blended into the current one, and warns of the next too. */
export function hourLookup(source: ForecastSource, now: number): (time: number) => BlendedHour {
  const hourStart = floorToHour(now);
  const current = currentHourOf(source, now);
  const observed = observationAt(source, now);
  return time => {
    const hour = time === hourStart ? current : modelHourAt(source, time);
    const isSoon = time === hourStart || time === hourStart + HOUR_MS;
    return observed && isSoon ? hourWith<BlendedHour>(hour, { observed }) : hour;
  };
}

/** The stored hours, with what a station adds to them. */
export function blendedHours(source: ForecastSource, now: number): BlendedHour[] {
  const hourAt = hourLookup(source, now);
  const start = source.hours[0] ? toMs(source.hours[0].time) : 0;
  return source.hours.map((_, index) => hourAt(start + index * HOUR_MS));
}

export function stationOf(source: ForecastSource, now: number): Station | null {
  if (!source.reports[0]) {
    return null;
  }
  const { witness, ...report } = source.reports[0];
  const distance = distanceKm(source.site, report);
  const status = blendStatusOf(report, distance, now);
  const blended = currentHourOf(source, now).blend !== undefined;
  return {
    ...report,
    distanceKm: Math.round(distance * 10) / 10,
    bearing: Math.round(bearing(source.site, report)),
    blended,
    blendStatus: status === 'blended' && !blended ? 'no-forecast' : status,
    blendEndsAt: blended ? toIso(blendEndOf(report, now)) : null,
    history: cloudChecks(source.reports, time => modelHourAt(source, time), source.elevation, now),
  };
}
