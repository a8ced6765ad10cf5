import { SearchLunarEclipse } from 'astronomy-engine';
import { HOUR_MS, MINUTE_MS, overlapOf, type Span } from '../time';
import { longestOf } from './altitudeTrack';
import type { NightSky } from './nightSky';
import { moonLitFraction } from './positions';

// Only a Moon this full is near enough to the Earth's shadow to be worth the slow search.
const LIT_NEAR_THE_SHADOW = 0.9998;
// A shorter passage through the penumbra is too shallow to notice.
const NOTICEABLE_PENUMBRA_MINUTES = 100;
// And even a deep one shows only around its middle.
const PENUMBRA_SHOWS_MINUTES = 40;

/** As it is seen from one site: an eclipse that is total only after moonset is partial there. */
export interface LunarEclipse {
  kind: 'total' | 'partial' | 'penumbral';
  /** The part of it with the Moon up. */
  seen: Span;
  totality: Span | null;
  /** The deepest moment with the Moon up. */
  deepest: number;
}

function passesNearTheShadow({ start, end }: Span): boolean {
  for (let time = start; time <= end; time += HOUR_MS) {
    if (moonLitFraction(time) > LIT_NEAR_THE_SHADOW) {
      return true;
    }
  }
  return false;
}

export function lunarEclipseOf({ span, moonUp }: NightSky): LunarEclipse | null {
  if (!passesNearTheShadow(span)) {
    return null;
  }
  const eclipse = SearchLunarEclipse(new Date(span.start - 6 * HOUR_MS));
  const middle = eclipse.peak.date.getTime();
  function seenWithin(minutes: number) {
    const phase = { start: middle - minutes * MINUTE_MS, end: middle + minutes * MINUTE_MS };
    return longestOf(moonUp.flatMap(up => overlapOf(up, phase) ?? []));
  }

  const totality = seenWithin(eclipse.sd_total);
  const partial = seenWithin(eclipse.sd_partial);
  const isNoticeable = eclipse.sd_penum >= NOTICEABLE_PENUMBRA_MINUTES;
  const seen = partial ?? (isNoticeable ? seenWithin(PENUMBRA_SHOWS_MINUTES) : null);
  return (
    seen && {
      kind: totality ? 'total' : partial ? 'partial' : 'penumbral',
      seen,
      totality,
      deepest: Math.max(seen.start, Math.min(seen.end, middle)),
    }
  );
}
