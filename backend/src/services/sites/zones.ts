import { find, setCache } from 'geo-tz/all';
import { LRUCache } from 'lru-cache';
import moment from 'moment-timezone';
import type { Coordinates, UtcOffsets } from '@stargazing/core/schemas';
import { DAY_MS, toIso, type OffsetAt } from '@stargazing/core/time';
import { invalidInput } from '../../errors';

// geo-tz's own cache is unbounded, and grows to 400 MB.
setCache({ store: new LRUCache<string, object>({ max: 64 }) as unknown as Map<string, object> });

// Node's own zone rules are as old as its release, so these are moment-timezone's.
const ZONE_NAMES = new Map(moment.tz.names().map(name => [name.toLowerCase(), name]));

function rulesOf(zone: string) {
  const rules = moment.tz.zone(zone);
  if (!rules) {
    throw new Error(`No rules for the time zone ${zone}`);
  }
  return rules;
}

/** At sea, the nautical zone. */
export const zoneAt = ({ lat, lon }: Coordinates): string => find(lat, lon)[0] ?? 'UTC';

/** A person's zone in its usual spelling. */
export function knownZone(name: string): string {
  const zone = ZONE_NAMES.get(name.toLowerCase());
  if (!zone) {
    const message = 'Time zone must be a name such as Europe/Berlin';
    throw invalidInput([{ path: ['timezone'], message }]);
  }
  return zone;
}

export function offsetAtIn(zone: string): OffsetAt {
  const rules = rulesOf(zone);
  return time => 0 - rules.utcOffset(time);
}

/** A zone's offsets from 2 days before `now` until `daysAhead` after it. */
export function utcOffsetsIn(zone: string, now: number, daysAhead: number): UtcOffsets {
  const start = (Math.floor(now / DAY_MS) - 2) * DAY_MS;
  const end = now + daysAhead * DAY_MS;
  const offsetAt = offsetAtIn(zone);
  const changes = rulesOf(zone).untils.filter(time => time > start && time <= end);
  return [start, ...changes].map(time => ({ from: toIso(time), minutes: offsetAt(time) }));
}
