import type { CloudCheck, ScoredHour, StationReport } from '../schemas';
import { maxBy } from '../scoring';
import { floorToHour, HOUR_MS, toIso, toMs } from '../time';
import { blindSpotOf } from './blend';

const HOURS_CHECKED = 6;

/** Each of the last six hours' latest cloud report, beside what the models say of that hour. */
export function cloudChecks(
  reports: readonly StationReport[],
  hourAt: (time: number) => ScoredHour,
  siteElevation: number | null,
  now: number
): CloudCheck[] {
  const withCloud = reports
    .filter(report => report.cloudCover !== null)
    .map(report => ({ report, at: toMs(report.observedAt) }));
  const checks: CloudCheck[] = [];
  for (let hoursAgo = HOURS_CHECKED - 1; hoursAgo >= 0; hoursAgo--) {
    const time = floorToHour(now) - hoursAgo * HOUR_MS;
    const inHour = withCloud.filter(({ at }) => floorToHour(at) === time);
    const latest = maxBy(inHour, ({ at }) => at)?.report;
    const hour = hourAt(time);
    if (latest && latest.cloudCover !== null && hour.cloudTotal !== null) {
      checks.push({
        time: toIso(time),
        observed: latest.cloudCover,
        forecast: hour.cloudTotal,
        comparable: blindSpotOf(latest, hour, siteElevation) === null,
      });
    }
  }
  return checks;
}
