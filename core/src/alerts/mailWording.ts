import { judgeNightOf, type ForecastSource } from '../forecast';
import {
  DAY_MS,
  durationOf,
  hoursOfSpan,
  offsetLookup,
  shiftDate,
  toMs,
  toWallClock,
} from '../time';
import { describeReason, VERDICT_WORDS } from '../verdict';
import { describeHours } from './ruleWording';
import type { SiteAlert } from './schemas';
import { shownSpanOf } from './timing';
import { describeForecastAge, describeHeadline, describeNight, describePeak } from './wording';
import { describeWatchOuts, worthSaying, type Reader } from './wording';

/** One site and night in a mail. */
export interface MailSection {
  alert: SiteAlert;
  /** "Night of Wed 11 Nov". A date, since a mail may be read days later. */
  night: string;
  window: string;
  /** The Forecast screen's verdict and sentence for the night. */
  reason: string | null;
  watchOuts: string | null;
}

export interface MailWords {
  subject: string;
  headline: string;
  sections: MailSection[];
  forecastAge: string | null;
}

function sectionOf(
  alert: SiteAlert,
  source: ForecastSource | undefined,
  { format, now }: Reader
): MailSection {
  const { window } = alert;
  const siteOffsetAt = offsetLookup(alert.utcOffsets);
  const span = shownSpanOf(window);
  const hours = Math.floor(hoursOfSpan(span));
  const times =
    durationOf(span) >= DAY_MS
      ? `${describeHours(hours)} from ${format.time(span.start, siteOffsetAt)}`
      : format.timeRange(span, siteOffsetAt);
  const when = `${times} site time (${format.zone(siteOffsetAt(span.start))})`;
  const judgement = source && judgeNightOf(source, window.night, now);
  const sentence = judgement && describeReason(judgement, time => format.time(time, siteOffsetAt));
  const nextDate = shiftDate(window.night, 1);
  const startsNextDay = toWallClock(span.start, siteOffsetAt) >= toMs(nextDate);
  const isOff = alert.kind === 'called-off';
  return {
    alert,
    night: `Night of ${format.date(window.night)}${startsNextDay ? `, early on ${format.weekdayInFull(nextDate)}` : ''}`,
    window: isOff
      ? `Called off: good skies are no longer expected for ${when}.`
      : `${when}, ${describePeak(window)}.`,
    reason: judgement?.verdict
      ? `Forecast: ${VERDICT_WORDS[judgement.verdict]}. ${sentence}`
      : null,
    watchOuts: isOff ? null : describeWatchOuts(window, siteOffsetAt, format) || null,
  };
}

/** "Ridge tonight", "Ridge on 2 nights", "Ridge and Lake", "Ridge and 3 more sites". */
export function describePlaces(
  [first, ...rest]: [SiteAlert, ...SiteAlert[]],
  reader: Reader
): string {
  const others = new Map(rest.map(alert => [alert.locationId, alert.locationName]));
  others.delete(first.locationId);
  if (others.size > 0) {
    const [second] = others.values();
    return `${first.locationName} and ${others.size === 1 ? second : `${others.size} more sites`}`;
  }
  const nights = rest.length === 0 ? describeNight(first, reader) : `on ${rest.length + 1} nights`;
  return `${first.locationName} ${nights}`;
}

/** `forecasts` is by site id. */
export function composeMail(
  alerts: [SiteAlert, ...SiteAlert[]],
  forecasts: ReadonlyMap<string, ForecastSource>,
  reader: Reader
): MailWords {
  const said = worthSaying(alerts);
  const [first = alerts[0], ...rest] = said;
  const headline = describeHeadline(said, reader.now);
  const places = describePlaces([first, ...rest], reader);
  return {
    subject: `${headline}${headline.includes(':') ? ' at' : ':'} ${places}`,
    headline,
    sections: said.map(alert => sectionOf(alert, forecasts.get(alert.locationId), reader)),
    forecastAge: describeForecastAge(said, reader),
  };
}
