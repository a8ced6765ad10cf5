import { modelHourAt, STALE_AFTER_MS, type ForecastSource } from '../forecast';
import type { StationReport } from '../schemas';
import { maxBy } from '../scoring';
import { blindSpotOf } from '../stations';
import { floorToHour, HOUR_MS, MINUTE_MS, toMs } from '../time';
import { LEAD_HOURS, type LeadHours } from './schemas';

/** Total cloud in percent: ours, then each model's. Positional, as a place keeps 4,000 of these. */
export type ForecastCloud = [ours: number, ...models: (number | null)[]];

/** What we forecast for one hour at each lead, and the cloud that a station then saw. */
export type RecordedHour = { seen?: number } & Partial<Record<LeadHours, ForecastCloud>>;

/** By each hour's start, in milliseconds. */
export type RecordedHours = Map<number, RecordedHour>;

// The models give the cloud at the top of the hour, and most stations report shortly before it.
const REPORT_WITHIN_MS = 30 * MINUTE_MS;
const REPORT_DELAY_MS = 10 * MINUTE_MS;

/** The latest hour whose reports have all come in. */
export const hourToRecordAt = (now: number): number =>
  floorToHour(now - REPORT_WITHIN_MS - REPORT_DELAY_MS);

/** Undefined when there is no report for the hour, or the station could not see the site's sky. */
function cloudSeenAt(source: ForecastSource, time: number): number | undefined {
  const offsetOf = (report: StationReport) => toMs(report.observedAt) - time;
  const nearby = source.reports.filter(
    report =>
      report.cloudCover !== null &&
      offsetOf(report) >= -REPORT_WITHIN_MS &&
      offsetOf(report) < REPORT_WITHIN_MS
  );
  const report = maxBy(nearby, each => -Math.abs(offsetOf(each)));
  if (!report || blindSpotOf(report, modelHourAt(source, time), source.elevation)) {
    return undefined;
  }
  return report.cloudCover ?? undefined;
}

/**
 * What to add to a place's record once an hour: the cloud just seen, and the forecast that people
 * are being shown for each lead. A later model run can then no longer improve it.
 */
export function entriesAt(source: ForecastSource, now: number): RecordedHours {
  const hour = hourToRecordAt(now);
  const entries: RecordedHours = new Map();
  if (now - toMs(source.fetchedAt) > STALE_AFTER_MS) {
    return entries;
  }
  const seen = cloudSeenAt(source, hour);
  if (seen !== undefined) {
    entries.set(hour, { seen });
  }
  for (const leadHours of LEAD_HOURS) {
    const time = hour + (1 + leadHours) * HOUR_MS;
    const { cloudTotal, modelCloud } = modelHourAt(source, time);
    if (cloudTotal !== null) {
      entries.set(time, { [leadHours]: [cloudTotal, ...modelCloud.map(([total]) => total)] });
    }
  }
  return entries;
}
