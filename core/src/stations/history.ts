import type { CloudCheck, ScoredHour, StationReport } from '../schemas';
import { maxBy } from '../scoring';
import { floorToHour, HOUR_MS, toIso, toMs } from '../time';
import { blindSpotOf } from './blend';

const HOURS_CHECKED = 6;

// A station reports in steps of about 25 points, so a smaller gap is no evidence.
const NOTABLE_GAP = 25;

/** Each of the last six hours' latest cloud report, beside what the models say of that hour. */
export function cloudChecks(
  reports: readonly StationReport[],
  hourAt: (time: number) => ScoredHour,
  siteElevation: number | null,
  now: number
): CloudCheck[] {
  const withCloud = reports.filter(report => report.cloudCover !== null);
  const reportedHour = (report: StationReport) => floorToHour(toMs(report.observedAt));
  const checks: CloudCheck[] = [];
  for (let hoursAgo = HOURS_CHECKED - 1; hoursAgo >= 0; hoursAgo--) {
    const time = floorToHour(now) - hoursAgo * HOUR_MS;
    const inHour = withCloud.filter(report => reportedHour(report) === time);
    const latest = maxBy(inHour, report => toMs(report.observedAt));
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

function trendOf({ observed, forecast }: CloudCheck) {
  const gap = observed - forecast;
  return Math.abs(gap) <= NOTABLE_GAP ? 'As' : gap < 0 ? 'Clearer than' : 'Cloudier than';
}

/** Answers "Is the forecast holding?" by the latest report and those just before that agree. */
export function describeCloudChecks(checks: readonly CloudCheck[]): string {
  const latest = checks[checks.length - 1];
  if (!latest) {
    return 'No cloud reports in the last 6 hours to check against.';
  }
  if (!latest.comparable) {
    return "The station cannot see this site's whole sky, so it is no check on the forecast.";
  }
  const alike: CloudCheck[] = [];
  for (const check of [...checks].reverse()) {
    if (!check.comparable || trendOf(check) !== trendOf(latest)) {
      break;
    }
    alike.unshift(check);
  }
  const hours = (toMs(latest.time) - toMs((alike[0] ?? latest).time)) / HOUR_MS + 1;
  return `${trendOf(latest)} forecast ${hours === 1 ? 'at the latest report' : `for the last ${hours} hours`}.`;
}
