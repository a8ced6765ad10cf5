import type { Formatter } from '../format';
import type { Caution } from '../schemas';
import { tonightDate } from '../sky';
import { DAY_MS, HOUR_MS, minuteOfDay, offsetLookup, toMs, type OffsetAt } from '../time';
import { CAUTION_WORDS, CAUTIONS } from '../verdict';
import { describeHours } from './ruleWording';
import type { AlertNotice, AlertWindow, SiteAlert } from './schemas';
import { shownSpanOf } from './timing';

const MAX_LINES = 4;
const AGE_WORTH_NAMING_MS = 2 * HOUR_MS;

/** Who reads a text, and at what moment. */
export interface Reader {
  format: Formatter;
  offsetAt: OffsetAt;
  now: number;
}

export const describeCaution = (caution: Caution, { isRainLikely }: AlertWindow): string =>
  caution === 'rain' && isRainLikely ? 'Rain or snow likely' : CAUTION_WORDS[caution];

export const describePeak = (window: Pick<AlertWindow, 'peakScore' | 'ignoresMoon'>): string =>
  `peak ${window.peakScore}${window.ignoresMoon ? ' ignoring the Moon' : ''}`;

/** "Fog. Dew from midnight.", or nothing. */
export function describeWatchOuts(
  window: AlertWindow,
  siteOffsetAt: OffsetAt,
  format: Formatter
): string {
  const { cautions, dew } = window;
  const warnings = cautions.map(caution => describeCaution(caution, window));
  if (window.isBelowRule) {
    warnings.push('Now a little below your rule');
  }
  if (dew) {
    const from = toMs(dew.from);
    const time =
      minuteOfDay(from, siteOffsetAt) === 0 ? 'midnight' : format.time(from, siteOffsetAt);
    const isFromStart = dew.from === window.start || from <= shownSpanOf(window).start;
    warnings.push(`${dew.frost ? 'Frost' : 'Dew'} from ${isFromStart ? 'the start' : time}`);
  }
  return warnings.map(warning => `${warning}.`).join(' ');
}

/** A weekday rather than "tomorrow", which turns false while a notice waits to be read. */
export function describeNight(alert: SiteAlert, { format, now }: Reader): string {
  const { night } = alert.window;
  return night === tonightDate(alert.site, now, offsetLookup(alert.utcOffsets))
    ? 'tonight'
    : `on ${format.weekdayInFull(night)} night`;
}

function describeWhen(alert: SiteAlert, siteOffsetAt: OffsetAt, reader: Reader): string {
  const { format, now } = reader;
  const { start, end } = shownSpanOf(alert.window);
  const from = Math.max(start, now);
  // In the polar night a run can outlast a day, and then its end time alone would mislead.
  const length = end - from >= DAY_MS && describeHours(Math.floor((end - from) / HOUR_MS));
  if (start <= now) {
    return length ? `now and for ${length}` : `now until ${format.time(end, siteOffsetAt)}`;
  }
  const night = describeNight(alert, reader);
  return length
    ? `${length} from ${format.time(start, siteOffsetAt)} ${night}`
    : `${format.timeRange({ start, end }, siteOffsetAt)} ${night}`;
}

/** "Ridge: 22:00–01:00 tonight, peak 86. Dew from midnight." */
export function describeAlert(alert: SiteAlert, reader: Reader): string {
  const { window, locationName } = alert;
  if (alert.kind === 'called-off') {
    return `${locationName}: good skies are no longer expected ${describeNight(alert, reader)}.`;
  }
  const siteOffsetAt = offsetLookup(alert.utcOffsets);
  const start = toMs(window.start);
  const mark = siteOffsetAt(start) === reader.offsetAt(start) ? '' : ' (site time)';
  const when = describeWhen(alert, siteOffsetAt, reader);
  const watchOuts = describeWatchOuts(window, siteOffsetAt, reader.format);
  return `${locationName}: ${when}${mark}, ${describePeak(window)}. ${watchOuts}`.trimEnd();
}

/** Each event once, call-offs first. A reminder adds nothing to an alert that comes with it. */
export function worthSaying(alerts: readonly SiteAlert[]): SiteAlert[] {
  const isOff = (alert: SiteAlert) => alert.kind === 'called-off';
  const isRepeat = ({ id, kind }: SiteAlert) =>
    kind === 'reminder' && alerts.some(other => other.id === id && other.kind === 'alert');
  return [...alerts.filter(isOff), ...alerts.filter(alert => !isOff(alert) && !isRepeat(alert))];
}

/** The gravest caution of any window, since the score that raised the alert cannot see it. */
function describeCatch(windows: AlertWindow[]): string | null {
  for (const caution of CAUTIONS) {
    const affected = windows.filter(window => window.cautions.includes(caution));
    const worst = affected.find(window => window.isRainLikely) ?? affected[0];
    if (worst) {
      const words = describeCaution(caution, worst);
      return affected.length === windows.length
        ? `${words}, though the sky scores well`
        : `${words} in ${affected.length} of ${windows.length} good spells`;
    }
  }
  return null;
}

/** Leads with whatever would stop someone setting out: a night that is off, or else a catch. */
export function describeHeadline(alerts: readonly SiteAlert[], now: number): string {
  const good = alerts.filter(alert => alert.kind !== 'called-off');
  const offCount = alerts.length - good.length;
  const windows = good.map(alert => alert.window);
  if (offCount > 0) {
    const others = good.length === 1 ? 'a good spell' : `${good.length} good spells`;
    return good.length === 0 ? 'Called off' : `${offCount} called off, ${others} ahead`;
  }
  if (windows.every(window => window.isBelowRule)) {
    return 'A little below your rule now';
  }
  const hasBegun = windows.some(window => shownSpanOf(window).start <= now);
  const isReminder = good.every(alert => alert.kind === 'reminder');
  const when = hasBegun ? 'now' : 'ahead';
  return (
    describeCatch(windows) ?? (isReminder ? `Reminder: good skies ${when}` : `Good skies ${when}`)
  );
}

export function describeForecastAge(alerts: readonly SiteAlert[], reader: Reader): string | null {
  const fetchedAt = Math.min(...alerts.map(alert => toMs(alert.fetchedAt)));
  return reader.now - fetchedAt >= AGE_WORTH_NAMING_MS
    ? `From the forecast of ${reader.format.age(fetchedAt, reader.now)}.`
    : null;
}

/** The notification for some alerts, true at the moment when the reader is shown it. */
export function composeNotice(alerts: SiteAlert[], reader: Reader): AlertNotice {
  const said = worthSaying(alerts);
  const lines = [
    ...said.slice(0, MAX_LINES).map(alert => describeAlert(alert, reader)),
    said.length > MAX_LINES && `And ${said.length - MAX_LINES} more in Alerts.`,
    describeForecastAge(said, reader),
  ];
  return {
    title: describeHeadline(said, reader.now),
    body: lines.filter(Boolean).join('\n'),
    alerts,
  };
}
