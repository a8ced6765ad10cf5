import type { Coordinates, Judgement, Night } from '../schemas';
import { hourStretches } from '../sky';
import { withoutBlend, withoutOldObservation, type BlendedHour } from '../stations';
import { floorToHour, HOUR_MS, toIso, toMs } from '../time';
import { judgeNight, nightHoursOf, rateNight, type NightHours, type Rating } from '../verdict';

export type Revision = Night['revisions'][number];

/** One night's consecutive hours, with what is needed to judge them. */
export interface NightSource {
  site: Coordinates;
  elevation: number | null;
  hours: readonly BlendedHour[];
}

const judgedHoursOf = ({ site, elevation, hours }: NightSource) =>
  nightHoursOf(hours, hourStretches(site, hours), elevation);

export const judgementAt = (night: NightSource, now: number): Judgement =>
  judgeNight(judgedHoursOf(night), now);

export const ratingAt = (night: NightSource, now: number): Rating =>
  rateNight(judgedHoursOf(night), now);

/** Whether two JSON values are equal. */
function isSame(a: unknown, b: unknown): boolean {
  if (a === b || !a || !b || typeof a !== 'object' || typeof b !== 'object') {
    return a === b;
  }
  const keys = Object.keys(a) as (keyof object)[];
  return keys.length === Object.keys(b).length && keys.every(key => isSame(a[key], b[key]));
}

function changesBetween(before: Judgement, after: Judgement): Partial<Judgement> {
  const changes: Record<string, unknown> = {};
  for (const field of Object.keys(after) as (keyof Judgement)[]) {
    if (!isSame(before[field], after[field])) {
      changes[field] = after[field];
    }
  }
  return changes;
}

/** When the hour in progress ends, or before that a span that is on show. */
function nextLapse({ parts }: NightHours, standing: Judgement, now: number): number {
  const first = parts.find(part => part.start >= floorToHour(now))?.start ?? Infinity;
  const shown = [standing.window, standing.prime[0], standing.clear?.[0]];
  const ends = shown.map(span => (span ? toMs(span.end) : Infinity));
  return Math.min(floorToHour(first) + HOUR_MS, ...ends);
}

/** A night's judgement, and how it will change as hours pass and station reports grow old. */
export function judgementWithRevisions(
  { site, elevation, hours }: NightSource,
  now: number,
  blendEndsAt: number | null,
  isLastWanted?: (revision: Revision) => boolean
): Judgement & { revisions: Revision[] } {
  const stretches = hourStretches(site, hours);
  const observed = hours.find(hour => hour.observed)?.observed;
  const stationEnds = [
    blendEndsAt !== null && hours.some(hour => hour.blend) ? blendEndsAt : Infinity,
    observed ? toMs(observed.endsAt) : Infinity,
  ];
  const hoursAt = (time: number) =>
    hours.map(hour =>
      withoutOldObservation(time >= (blendEndsAt ?? Infinity) ? withoutBlend(hour) : hour, time)
    );

  let night = nightHoursOf(hours, stretches, elevation);
  const first = judgeNight(night, now);
  const revisions: Revision[] = [];
  let [standing, time] = [first, now];
  for (;;) {
    const since = time;
    time = Math.min(nextLapse(night, standing, since), ...stationEnds.filter(end => end > since));
    const latest = revisions.at(-1);
    if (time === Infinity || (latest && isLastWanted?.(latest))) {
      return { ...first, revisions };
    }
    if (stationEnds.includes(time)) {
      night = nightHoursOf(hoursAt(time), stretches, elevation);
    }
    const next = judgeNight(night, time);
    const changes = changesBetween(standing, next);
    if (Object.keys(changes).length > 0) {
      revisions.push({ from: toIso(time), ...changes });
    }
    standing = next;
  }
}

export function revisedNight(night: Night, now: number): Night {
  const due = night.revisions.filter(revision => toMs(revision.from) <= now);
  return due.reduce<Night>(
    (revised, { from, ...changes }) => ({
      ...revised,
      ...changes,
      revisions: revised.revisions.slice(1),
    }),
    night
  );
}
