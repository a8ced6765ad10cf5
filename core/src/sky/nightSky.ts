import type { Coordinates } from '../schemas';
import { middleOf, type Span } from '../time';
import { longestOf, trackAltitude } from './altitudeTrack';
import { vectorOf } from './ephemeris';
import { trackUpperEdge } from './horizon';
import { moonLookAt, type MoonLook } from './moonPhase';
import { viewFrom } from './positions';

/** The sun's geometric altitude at which each stage of darkness begins. */
export const SUN_ALTITUDES = { civil: -0.833, nautical: -6, astro: -12, night: -18 } as const;

/** Times are in milliseconds, and null where the event does not happen within the night. */
export interface NightSky {
  span: Span;
  sunset: number | null;
  sunrise: number | null;
  dusk: number | null;
  dawn: number | null;
  /** When it is at least as dark as each stage. */
  stages: Record<keyof typeof SUN_ALTITUDES, Span | null>;
  moonrise: number | null;
  moonset: number | null;
  moonUp: Span[];
  moon: MoonLook;
}

export function nightSky(site: Coordinates, span: Span): NightSky {
  const view = viewFrom(site);
  const sun = trackAltitude(time => view(vectorOf('sun', time), time).altitude, span);
  const stages = {
    civil: longestOf(trackUpperEdge('sun', site, span).spansBelow(0)),
    nautical: longestOf(sun.spansBelow(SUN_ALTITUDES.nautical)),
    astro: longestOf(sun.spansBelow(SUN_ALTITUDES.astro)),
    night: longestOf(sun.spansBelow(SUN_ALTITUDES.night)),
  };
  const moonUp = trackUpperEdge('moon', site, span).spansAbove(0);
  const middle = middleOf(span);

  // Far north the Moon can rise twice between two noons; the one nearer midnight matters.
  const eventOf = (...times: (number | undefined)[]) =>
    times
      .filter((time): time is number => time !== undefined && time > span.start && time < span.end)
      .sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle))[0] ?? null;

  return {
    span,
    sunset: eventOf(stages.civil?.start),
    sunrise: eventOf(stages.civil?.end),
    dusk: eventOf(stages.night?.start),
    dawn: eventOf(stages.night?.end),
    stages,
    moonrise: eventOf(...moonUp.map(up => up.start)),
    moonset: eventOf(...moonUp.map(up => up.end)),
    moonUp,
    moon: moonLookAt(site, middle),
  };
}
