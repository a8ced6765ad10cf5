import type { Formatter } from '../format';
import { tonightDate } from '../sky';
import { DAY_MS, HOUR_MS, minuteOfDay, offsetLookup, toMs, toSpan, type OffsetAt } from '../time';
import { CAUTION_WORDS } from '../verdict';
import { minutesOf } from './quietHours';
import type { AlertNotice, AlertWindow, Obstacle, RuleSettings, SiteAlert } from './schemas';

const MAX_LINES = 4;
const AGE_WORTH_NAMING_MS = 2 * HOUR_MS;

/** Who reads a text, and at what moment. */
export interface Reader {
  format: Formatter;
  offsetAt: OffsetAt;
  now: number;
}

export const describeHours = (count: number): string => `${count} hour${count === 1 ? '' : 's'}`;

/** "Dew from midnight. Fog.", or nothing. */
export function describeWatchOuts(
  { cautions, dew, start }: AlertWindow,
  siteOffsetAt: OffsetAt,
  format: Formatter
): string {
  const warnings = cautions.map(caution => CAUTION_WORDS[caution]);
  if (dew) {
    const atMidnight = minuteOfDay(toMs(dew.from), siteOffsetAt) === 0;
    const onset = atMidnight ? 'midnight' : format.time(dew.from, siteOffsetAt);
    warnings.push(
      `${dew.frost ? 'Frost' : 'Dew'} from ${dew.from === start ? 'the start' : onset}`
    );
  }
  return warnings.map(warning => `${warning}.`).join(' ');
}

function describeWhen(alert: SiteAlert, siteOffsetAt: OffsetAt, { format, now }: Reader): string {
  const { start, end } = toSpan(alert.window);
  const from = Math.max(start, now);
  // In the polar night a run can outlast a day, and then its end time alone would mislead.
  const length = end - from >= DAY_MS && describeHours(Math.floor((end - from) / HOUR_MS));
  if (start <= now) {
    return length ? `now and for ${length}` : `now until ${format.time(end, siteOffsetAt)}`;
  }
  // A weekday rather than "tomorrow", which turns false while the notification waits to be read.
  const night =
    alert.window.night === tonightDate(alert.site, now, siteOffsetAt)
      ? 'tonight'
      : `on ${format.weekdayInFull(alert.window.night)} night`;
  return length
    ? `${length} from ${format.time(start, siteOffsetAt)} ${night}`
    : `${format.timeRange({ start, end }, siteOffsetAt)} ${night}`;
}

function describeAlert(alert: SiteAlert, reader: Reader): string {
  const { window, locationName } = alert;
  const siteOffsetAt = offsetLookup(alert.utcOffsets);
  const start = toMs(window.start);
  const mark = siteOffsetAt(start) === reader.offsetAt(start) ? '' : ' (site time)';
  const when = describeWhen(alert, siteOffsetAt, reader);
  const watchOuts = describeWatchOuts(window, siteOffsetAt, reader.format);
  return `${locationName}: ${when}${mark}, peak ${window.peakScore}. ${watchOuts}`.trimEnd();
}

/** The notification for some alerts, true at the moment when the reader is shown it. */
export function composeNotice(alerts: SiteAlert[], reader: Reader): AlertNotice {
  const lines = alerts.slice(0, MAX_LINES).map(alert => describeAlert(alert, reader));
  if (alerts.length > MAX_LINES) {
    lines.push(`And ${alerts.length - MAX_LINES} more in Alerts.`);
  }
  const fetchedAt = Math.min(...alerts.map(alert => toMs(alert.fetchedAt)));
  if (reader.now - fetchedAt >= AGE_WORTH_NAMING_MS) {
    lines.push(`From the forecast of ${reader.format.age(fetchedAt, reader.now)}.`);
  }
  const hasBegun = alerts.some(alert => toMs(alert.window.start) <= reader.now);
  const isDoubtful = alerts.every(alert => alert.window.cautions.length > 0);
  const title = `${isDoubtful ? 'A chance of good skies' : 'Good skies'} ${hasBegun ? 'now' : 'ahead'}`;
  return { title, body: lines.join('\n'), alerts };
}

/** "75 or more for 2 hours · Quiet 23:00–07:00". */
export function describeRule(rule: RuleSettings, format: Formatter): string {
  const criteria = `${rule.minScore} or more for ${describeHours(rule.minRunHours)}`;
  if (rule.quietStart === null || rule.quietEnd === null) {
    return criteria;
  }
  const times = [rule.quietStart, rule.quietEnd].map(time => format.clockTime(minutesOf(time)));
  return `${criteria} · Quiet ${times.join('–')}`;
}

export function describeObstacle(
  obstacle: Obstacle,
  { minScore, minRunHours }: RuleSettings,
  format: Formatter
): { title: string; message: string } {
  const run = describeHours(minRunHours);
  if (obstacle.cause === 'no-forecast') {
    return {
      title: 'Waiting for a forecast',
      message: 'The rule is checked as soon as a fresh one arrives.',
    };
  }
  if (obstacle.cause === 'weather') {
    return {
      title: 'Nothing in the next 48 hours',
      message:
        obstacle.reachable > 0
          ? `The best run of ${run} scores ${obstacle.reachable}.`
          : 'The weather rules out every night in reach.',
    };
  }
  const cause =
    obstacle.cause === 'moon' ? 'The Moon is too bright' : 'The nights are too light this season';
  const limit =
    obstacle.ceiling === 0
      ? 'the sky never gets dark'
      : obstacle.ceiling < minScore
        ? `even a cloudless sky scores at most ${obstacle.ceiling}`
        : `even a cloudless sky does not hold ${minScore} for ${run}`;
  return {
    title: obstacle.until ? `Cannot fire until ${format.date(obstacle.until)}` : 'Cannot fire here',
    message: `${cause}: ${limit}.`,
  };
}
