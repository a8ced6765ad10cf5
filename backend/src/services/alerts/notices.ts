import { sharesSky } from '@stargazing/core/alerts';
import type {
  AlertWindow,
  NoticeKind,
  QuietHours,
  Reader,
  SiteAlert,
} from '@stargazing/core/alerts';
import { createFormatter } from '@stargazing/core/format';
import type { Coordinates, Profile } from '@stargazing/core/schemas';
import { toIso, toMs } from '@stargazing/core/time';
import { listComingEvents, type ComingEvent } from '../../db/alerts/alertEvents';
import type { StoredEvent } from '../../db/alerts/alertTables';
import { listDeliveries, type Delivery } from '../../db/alerts/pushDeliveries';
import type { Db } from '../../db/database';
import { offsetAtIn, utcOffsetsIn } from '../sites/zones';

// A run that starts within 48 hours can last until the stored forecast ends.
const WINDOW_DAYS = 10;

export const offsetsAround = (timezone: string, windowStart: string) =>
  utcOffsetsIn(timezone, toMs(windowStart), WINDOW_DAYS);

export const isElsewhere = (event: Coordinates & { siteLat: number; siteLon: number }) =>
  !sharesSky(event, { lat: event.siteLat, lon: event.siteLon });

export const readerFor = (profile: Profile, now: number): Reader => ({
  format: createFormatter(profile),
  offsetAt: offsetAtIn(profile.timezone),
  now,
});

type EventAtSite = StoredEvent &
  QuietHours & { locationId: string; locationName: string; checkedForecastAt: string | null };

const windowFor = (kind: NoticeKind, event: StoredEvent): AlertWindow | null =>
  kind === 'called-off' ? event.spoiledWindow : event.latestWindow;

/** Null while the forecast does not bear the notice out. */
export function toSiteAlert(
  event: EventAtSite,
  kind: NoticeKind,
  timing: Pick<SiteAlert, 'heldUntil' | 'sentAt'>
): SiteAlert | null {
  const window = windowFor(kind, event);
  if (!window || !event.checkedForecastAt) {
    return null;
  }
  return {
    ...timing,
    id: event.id,
    kind,
    locationId: event.locationId,
    locationName: event.locationName,
    site: { lat: event.lat, lon: event.lon },
    utcOffsets: offsetsAround(event.timezone, window.start),
    window,
    fetchedAt: event.checkedForecastAt,
    quietStart: event.quietStart,
    quietEnd: event.quietEnd,
  };
}

/** A notice that is sent or planned, and what has become of it on the person's devices. */
export interface OpenNotice {
  alert: SiteAlert;
  deliveries: Delivery[];
  isSeen: boolean;
}

function noticesOf(event: ComingEvent, deliveries: Delivery[]): OpenNotice[] {
  const timings = [
    { kind: 'alert', sentAt: event.sentAt, heldUntil: event.heldUntil },
    { kind: 'reminder', sentAt: event.remindedAt, heldUntil: event.reminderDueAt },
    { kind: 'called-off', sentAt: event.calledOffAt, heldUntil: event.callOffDueAt },
  ] as const;
  return timings.flatMap(({ kind, ...timing }) => {
    const alert = (timing.sentAt ?? timing.heldUntil) && toSiteAlert(event, kind, timing);
    if (!alert || (kind === 'reminder' && !event.remind)) {
      return [];
    }
    const own = deliveries.filter(each => each.eventId === event.id && each.kind === kind);
    const isSeen = own.some(each => each.acknowledged) || (kind === 'alert' && !!event.seenAt);
    return [{ alert, deliveries: own, isSeen }];
  });
}

/** Every route words its notices from this, so that all of them follow the latest forecast. */
export async function readOpenNotices(db: Db, profileId: string, now: number) {
  const coming = await listComingEvents(db, profileId, toIso(now));
  const events = coming.filter(event => !isElsewhere(event));
  const eventIds = events.map(event => event.id);
  const deliveries = eventIds.length > 0 ? await listDeliveries(db, eventIds) : [];
  return { events, notices: events.flatMap(event => noticesOf(event, deliveries)) };
}

/** A device that signs in after a notice was sent gets it only if no other has had it. */
export function isWaitingFor(sessionId: string, { alert, deliveries, isSeen }: OpenNotice) {
  const own = deliveries.find(delivery => delivery.sessionId === sessionId);
  if (own) {
    return !own.acknowledged;
  }
  return alert.sentAt === null || !(isSeen || deliveries.some(delivery => delivery.announced));
}
