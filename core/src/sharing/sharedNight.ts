import type { Formatter } from '../format';
import type { Coordinates, Location, Night } from '../schemas';
import type { MoonLook } from '../sky';
import { toIso, toMs, toSpan, toWallClock } from '../time';
import type { OffsetAt, Span } from '../time';
import { describeCautions, describeReason, VERDICT_WORDS } from '../verdict';

export interface NightToShare {
  site: Pick<Location, 'id' | 'name' | 'lat' | 'lon'>;
  night: Night;
  moon: MoonLook;
  /** The names of what there is to see. */
  sights: string[];
  fetchedAt: string;
  /** Too far ahead for cloud to be forecast with any skill. */
  isOutlook: boolean;
  /** The person's choice. Without it, nothing that is shared says where the site is. */
  includesPosition: boolean;
}

export interface CalendarEvent extends Span {
  /** The same each time, so that a calendar updates the night instead of adding it again. */
  uid: string;
  title: string;
  description: string;
  place: string;
  position: Coordinates | null;
}

export interface SharedNight {
  text: string;
  /** Null for a night with no window. */
  event: CalendarEvent | null;
}

// About ten metres.
const rounded = (degrees: number) => Number(degrees.toFixed(4));

/** It is read elsewhere and later, so it gives dates and the zone, and never says "tonight". */
export function sharedNightOf(
  { site, night, moon, sights, fetchedAt, isOutlook, includesPosition }: NightToShare,
  format: Formatter,
  offsetAt: OffsetAt
): SharedNight {
  const window = night.window && toSpan(night.window);
  const position = includesPosition ? { lat: rounded(site.lat), lon: rounded(site.lon) } : null;
  const title = `Stargazing at ${site.name}`;
  const hours =
    window && `, ${format.timeRange(window, offsetAt)} (${format.zone(offsetAt(window.start))})`;
  const reason = describeReason(night, time => format.time(time, offsetAt));
  const fetchedOn = toIso(toWallClock(toMs(fetchedAt), offsetAt)).slice(0, 10);

  const description = [
    night.verdict ? `${VERDICT_WORDS[night.verdict]}${hours ?? ''}. ${reason}` : reason,
    describeCautions(night),
    window && format.clockChange(window, offsetAt),
    isOutlook && 'Only an outlook, this far ahead.',
    `${moon.name}, ${moon.illumination}% lit.`,
    window && sights.length > 0 && `To see: ${sights.join(', ')}.`,
    position && `Position: ${position.lat}, ${position.lon}`,
    `Forecast of ${format.date(fetchedOn)}, ${format.time(fetchedAt, offsetAt)}. Weather data by Open-Meteo.com`,
  ]
    .filter(Boolean)
    .join('\n');

  return {
    text: `${title}, night of ${format.date(night.date)}\n${description}`,
    event: window && {
      ...window,
      uid: `${night.date}.${site.id}@stargazing-forecast`,
      title,
      description,
      place: site.name,
      position,
    },
  };
}
