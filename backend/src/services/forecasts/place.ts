import type { Coordinates } from '@stargazing/core/schemas';

/** Where a forecast is wanted. */
export interface ForecastSite extends Coordinates {
  timezone: string;
}

/** A fetch for a site counts against its owner's share of the budget. */
export interface OwnedSite extends ForecastSite {
  profileId: string;
  isCurrent: boolean;
}

/** A 0.01° cell, whose sites share one forecast. `locations.place_key` holds the same number. */
export type PlaceKey = number;

const COLUMNS = 36_001;

// Math.round differs from SQL's rounding at halves; this form gives both the same result.
const hundredths = (degrees: number) => Math.floor(degrees * 100 + 0.5);

export const placeKeyOf = ({ lat, lon }: Coordinates): PlaceKey =>
  (hundredths(lat) + 9000) * COLUMNS + hundredths(lon) + 18_000;

export const centreOf = (key: PlaceKey): Coordinates => ({
  lat: (Math.floor(key / COLUMNS) - 9000) / 100,
  lon: ((key % COLUMNS) - 18_000) / 100,
});
