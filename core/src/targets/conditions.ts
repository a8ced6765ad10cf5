import { extinctionOf, skyGlowAt, type SkyGlow } from '../estimates';
import type { Coordinates } from '../schemas';
import { moonCourse, skyAt, zenithAt, type NightSky, type Vector } from '../sky';
import { HOUR_MS, overlapOf, type Span } from '../time';
import type { Cover, SkyWeather } from './cover';
import type { Purpose } from './target';

const SLOT_MS = HOUR_MS / 2;

// With no Bortle class and no estimate, a suburb's sky promises nothing that would disappoint.
const SUBURBAN_SKY = 19.5;

/** Half an hour at most, in which neither the weather nor the stage of darkness changes. */
export interface Slot extends Span {
  middle: number;
  cover: Cover;
  zenith: Vector;
  /** Null while it is down. */
  moon: Vector | null;
  glow: SkyGlow;
}

/** All that a night's targets share, worked out once. */
export interface Conditions {
  site: Coordinates;
  sky: NightSky;
  weather: SkyWeather;
  /** From sunset to sunrise at most. */
  slots: Slot[];
  /** The best that the weather offers in the dark. */
  bestCover: Cover;
  /** When that is first worth going out for. */
  outingStart: number;
}

/** A place to observe from. */
export interface ObservingSite {
  site: Coordinates;
  /** The moonless zenith in mag/arcsec², if it is known. */
  siteBrightness: number | null;
  elevation: number | null;
}

interface Circumstances extends ObservingSite {
  sky: NightSky;
  weather: SkyWeather;
  within: Span;
}

function slotEdges(planned: Span, { sky, weather }: Circumstances): number[] {
  const spans = [...Object.values(sky.stages), ...sky.moonUp].filter(span => span !== null);
  const edges = [...spans.flatMap(({ start, end }) => [start, end]), ...weather.changes];
  for (
    let time = Math.ceil(planned.start / SLOT_MS) * SLOT_MS;
    time < planned.end;
    time += SLOT_MS
  ) {
    edges.push(time);
  }
  const inside = edges.filter(time => time > planned.start && time < planned.end);
  return [...new Set([planned.start, ...inside, planned.end])].sort((a, b) => a - b);
}

function slotsOf(planned: Span, circumstances: Circumstances): Slot[] {
  const { site, siteBrightness, elevation, weather } = circumstances;
  const moon = moonCourse(site);
  const edges = slotEdges(planned, circumstances);
  return edges.slice(1).map((end, index) => {
    const start = edges[index] ?? end;
    const middle = (start + end) / 2;
    const sky = skyAt(site, middle);
    const extinction = extinctionOf(weather.hourAt(middle)?.aerosolDepth ?? null, elevation);
    // Twilight fades fast, so a slot is judged by its brighter end.
    const sunAlt = Math.max(skyAt(site, start).sunAlt, skyAt(site, end).sunAlt);
    return {
      start,
      end,
      middle,
      cover: weather.coverAt(middle),
      zenith: zenithAt(site, middle),
      moon: sky.moonAlt > 0 ? moon.directionAt(middle) : null,
      glow: skyGlowAt({ ...sky, sunAlt }, siteBrightness ?? SUBURBAN_SKY, extinction),
    };
  });
}

const BEST_FIRST: Cover[] = ['clear', 'broken', 'veiled', 'closed'];

function withSlots(night: Pick<Conditions, 'site' | 'sky' | 'weather'>, slots: Slot[]): Conditions {
  const { site, sky, weather } = night;
  const { nautical } = sky.stages;
  const dark = slots.filter(slot => nautical && overlapOf(slot, nautical));
  const counted = dark.length > 0 ? dark : slots;
  const bestCover =
    BEST_FIRST.find(cover => counted.some(slot => slot.cover === cover)) ?? 'unknown';
  const first = counted.find(slot => slot.cover === bestCover || slot.cover === 'broken');
  return { site, sky, weather, slots, bestCover, outingStart: first?.start ?? sky.span.start };
}

export function conditionsOf(circumstances: Circumstances): Conditions {
  const { sky, within } = circumstances;
  const planned = sky.stages.civil && overlapOf(sky.stages.civil, within);
  return withSlots(circumstances, planned ? slotsOf(planned, circumstances) : []);
}

/** The span must begin and end where the weather says that it changes. */
export const narrowedTo = (conditions: Conditions, span: Span): Conditions =>
  withSlots(
    conditions,
    conditions.slots.filter(slot => overlapOf(slot, span))
  );

/** A night with no opening is planned as if it cleared, and must be shown as such. */
export const isPlannedAsClear = ({ bestCover }: Conditions, purpose: Purpose): boolean =>
  purpose === 'camera' ? bestCover !== 'clear' : bestCover === 'closed' || bestCover === 'unknown';

/** Hours that people gladly stay out, and further hours that halve a sight's worth. */
const PATIENCE: Record<Purpose, { glad: number; halving: number }> = {
  eye: { glad: 2, halving: 2 },
  instrument: { glad: 4, halving: 8 },
  camera: { glad: Infinity, halving: 1 },
};

/** The share of a sight's worth that is left after waiting up for it. */
export function worthWaiting({ outingStart }: Conditions, time: number, purpose: Purpose): number {
  const { glad, halving } = PATIENCE[purpose];
  return 1 / (1 + Math.max(0, (time - outingStart) / HOUR_MS - glad) / halving);
}
