import type { WeatherHour } from '../schemas';
import { highestOf } from '../scoring';

/** A site this far over the models' ground may stand above their cloud. */
export const SUMMIT_RISE_M = 500;

/** Cloud this close under the site may as well be on it. */
export const CLOUD_CLEARANCE_M = 150;

const DECK_COVER = 50;

/** Under this height, the models' mid-level cloud is taken to be over the site. */
const MID_CLOUD_BASE_M = 3000;

/** The cloud in percent at one height above sea level. */
export interface CloudLevel {
  height: number;
  cover: number;
}

export type SummitCloud = Pick<WeatherHour, 'cloudAbove' | 'cloudBelow' | 'cloudTop'>;

export const isSummit = (elevation: number | null, modelGround: number | null): boolean =>
  elevation !== null && modelGround !== null && elevation - modelGround >= SUMMIT_RISE_M;

/** Halfway from the deck's highest cloudy level to the clear one over it. */
function deckTopOf(levels: readonly CloudLevel[], lowestAbove: CloudLevel, elevation: number) {
  const [deck] = levels
    .filter(({ height, cover }) => height < lowestAbove.height && cover >= DECK_COVER)
    .slice(-1);
  const clear = deck && levels[levels.indexOf(deck) + 1];
  if (!deck || !clear || clear.cover >= DECK_COVER) {
    return null;
  }
  const top = Math.min((deck.height + clear.height) / 2, elevation - CLOUD_CLEARANCE_M);
  return Math.round(top / 100) * 100;
}

/** Splits an hour's cloud at the site's height. `levels` go upward, and are one model's. */
export function summitCloudOf(
  levels: readonly CloudLevel[],
  { cloudTotal, cloudMid, cloudHigh }: WeatherHour,
  elevation: number
): SummitCloud {
  const above = levels.filter(({ height }) => height >= elevation - CLOUD_CLEARANCE_M);
  const below = levels.filter(level => !above.includes(level));
  const [lowestAbove] = above;
  if (!lowestAbove || cloudTotal === null) {
    return { cloudAbove: null, cloudBelow: null, cloudTop: null };
  }
  // A thin layer can lie between two levels, so the models' own upper layers count as well.
  const upperLayers = elevation < MID_CLOUD_BASE_M ? [cloudMid, cloudHigh] : [cloudHigh];
  const withinTotal = (cover: number | null) =>
    cover === null ? null : Math.min(cover, cloudTotal);
  return {
    cloudAbove: withinTotal(highestOf([...above.map(({ cover }) => cover), ...upperLayers])),
    cloudBelow: withinTotal(highestOf(below.map(({ cover }) => cover))),
    cloudTop: deckTopOf(levels, lowestAbove, elevation),
  };
}
