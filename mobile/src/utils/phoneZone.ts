import { MINUTE_MS, type OffsetAt } from '@stargazing/core/time';

// Clocks change on a quarter of an hour, so one look-up serves a whole one.
const STEP_MS = 15 * MINUTE_MS;
const REREAD_ZONE_MS = 10_000;

/** From Intl, because Hermes keeps `Date`'s zone from launch, through any flight. */
const readZone = () => ({
  readAt: Date.now(),
  offsets: new Map<number, number>(),
  wallClock: new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hour12: false,
  }),
});

let zone: ReturnType<typeof readZone> | undefined;

function lookUp(wallClock: Intl.DateTimeFormat, time: number): number {
  const figures = wallClock.format(time).match(/\d+/g)?.map(Number) ?? [];
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = figures;
  // Some engines write midnight as 24:00.
  return (Date.UTC(year, month - 1, day, hour % 24, minute) - time) / MINUTE_MS;
}

export const phoneOffsetAt: OffsetAt = time => {
  if (!zone || Math.abs(Date.now() - zone.readAt) > REREAD_ZONE_MS) {
    zone = readZone();
  }
  const step = Math.floor(time / STEP_MS) * STEP_MS;
  const offset = zone.offsets.get(step) ?? lookUp(zone.wallClock, step);
  zone.offsets.set(step, offset);
  return offset;
};
