import type { AlertRecord, KnownNight } from '@stargazing/core/alerts';
import { toIso, toMs } from '@stargazing/core/time';
import type { OpenEvent } from '../../db/alerts/alertEvents';
import type { StoredEvent } from '../../db/alerts/alertTables';

export type EventIdentity = Pick<StoredEvent, 'id' | 'ruleId' | 'timezone' | 'lat' | 'lon'>;

const msOrNull = (time: string | null) => (time === null ? null : toMs(time));
const isoOrNull = (time: number | null) => (time === null ? null : toIso(time));

export function toKnownNight(event: OpenEvent): KnownNight & { identity: EventIdentity } {
  const { id, ruleId, timezone, lat, lon, windowStart, windowEnd, ...rest } = event;
  const { wasTold, seenAt, remindedAt, calledOffAt, ...shared } = rest;
  return {
    identity: { id, ruleId, timezone, lat, lon },
    deliveries: { wasTold, wasReminded: remindedAt !== null, wasCalledOff: calledOffAt !== null },
    record: {
      ...shared,
      start: toMs(windowStart),
      end: toMs(windowEnd),
      sentAt: msOrNull(event.sentAt),
      heldUntil: msOrNull(event.heldUntil),
      retryAt: msOrNull(event.retryAt),
      reminderDueAt: msOrNull(event.reminderDueAt),
      callOffDueAt: msOrNull(event.callOffDueAt),
    },
  };
}

export const toStoredEvent = (
  { start, end, ...record }: AlertRecord,
  identity: EventIdentity
): StoredEvent => ({
  ...record,
  ...identity,
  windowStart: toIso(start),
  windowEnd: toIso(end),
  sentAt: isoOrNull(record.sentAt),
  heldUntil: isoOrNull(record.heldUntil),
  retryAt: isoOrNull(record.retryAt),
  reminderDueAt: isoOrNull(record.reminderDueAt),
  callOffDueAt: isoOrNull(record.callOffDueAt),
});
