import type { AlertRecord } from '@stargazing/core/alerts';
import { toIso, toMs } from '@stargazing/core/time';
import type { StoredEvent } from '../../db/alerts/alertEvents';

const msOrNull = (time: string | null) => (time === null ? null : toMs(time));
const isoOrNull = (time: number | null) => (time === null ? null : toIso(time));

export function toRecord(event: StoredEvent): AlertRecord {
  const { id, ruleId, timezone, windowStart, windowEnd, ...shared } = event;
  return {
    ...shared,
    start: toMs(windowStart),
    end: toMs(windowEnd),
    sentAt: msOrNull(event.sentAt),
    heldUntil: msOrNull(event.heldUntil),
    retryAt: msOrNull(event.retryAt),
  };
}

export const toStoredEvent = (
  { start, end, ...record }: AlertRecord,
  { id, ruleId, timezone }: Pick<StoredEvent, 'id' | 'ruleId' | 'timezone'>
): StoredEvent => ({
  ...record,
  id,
  ruleId,
  timezone,
  windowStart: toIso(start),
  windowEnd: toIso(end),
  sentAt: isoOrNull(record.sentAt),
  heldUntil: isoOrNull(record.heldUntil),
  retryAt: isoOrNull(record.retryAt),
});
