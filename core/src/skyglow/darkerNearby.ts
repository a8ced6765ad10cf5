import { siteSkyBrightness, SKY_BANDS, skyBandOf, type SiteSky } from '../darkness';
import { bearing, distanceKm, RADIANS } from '../geo';
import { rowsWithin, type Gazetteer, type Place } from '../places';
import type { Coordinates } from '../schemas';
import type { Skyglow } from './skyglow';

export const DARKER_RADII_KM = [30, 60, 120] as const;

const MOST_LISTED = 5;
/** In mag/arcsec². The estimate's own ripple is up to 0.18. */
const CLEAR_GAIN = 0.5;
/** What a drive to the edge of the radius must gain, in mag/arcsec², over a place next door. */
const COST_OF_RADIUS = 0.3;
/** As shares of the radius: one village is tried in each square, and those listed lie apart. */
const SQUARE_SIDE = 1 / 10;
const LEAST_GAP = 1 / 5;

export interface DarkerPlace {
  place: Place;
  sqm: number;
  /** In a straight line. */
  distanceKm: number;
  bearing: number;
}

/** Named places, which lie on land and have a way in. A summit may be a day's climb. */
function candidateRows(gazetteer: Gazetteer, site: Coordinates, radiusKm: number): number[] {
  const listed: number[] = [];
  const smallestBySquare = new Map<string, number>();
  for (const { row, km } of rowsWithin(gazetteer, site, radiusKm)) {
    const kind = gazetteer.kind(row);
    if (!kind) {
      const angle = bearing(site, gazetteer.coordinates(row)) * RADIANS;
      const sides = km / (radiusKm * SQUARE_SIDE);
      const square = `${Math.round(sides * Math.sin(angle))},${Math.round(sides * Math.cos(angle))}`;
      const held = smallestBySquare.get(square) ?? row;
      smallestBySquare.set(square, gazetteer.size(row) < gazetteer.size(held) ? row : held);
    } else if (kind !== 'peak') {
      listed.push(row);
    }
  }
  return [...listed, ...smallestBySquare.values()];
}

/** Up to five places in a darker band than the site: dark-sky places, then the best for the drive. */
export function darkerNearby(
  gazetteer: Gazetteer,
  skyglow: Skyglow,
  site: Coordinates & SiteSky,
  radiusKm: number
): DarkerPlace[] {
  const here = siteSkyBrightness(site) ?? skyglow.sqmAt(site);
  const ranked = candidateRows(gazetteer, site, radiusKm)
    .map(row => {
      const position = gazetteer.coordinates(row);
      const [sqm, km] = [skyglow.sqmAt(position), distanceKm(site, position)];
      const isDarkSkyPlace = Number(gazetteer.kind(row) === 'dark-sky');
      return {
        row,
        position,
        sqm,
        km,
        isDarkSkyPlace,
        merit: sqm - (COST_OF_RADIUS * km) / radiusKm,
      };
    })
    .filter(({ sqm }) => sqm >= here + CLEAR_GAIN && skyBandOf(sqm) !== skyBandOf(here))
    .sort((a, b) => b.isDarkSkyPlace - a.isDarkSkyPlace || b.merit - a.merit);

  const chosen: DarkerPlace[] = [];
  for (const { row, position, sqm, km } of ranked) {
    const isApart = chosen.every(
      ({ place }) => distanceKm(place, position) >= radiusKm * LEAST_GAP
    );
    if (isApart && chosen.length < MOST_LISTED) {
      const place = gazetteer.place(row);
      chosen.push({ place, sqm, distanceKm: km, bearing: bearing(site, position) });
    }
  }
  // People see only the band, so within one the nearer place comes first.
  const bandRank = ({ sqm }: DarkerPlace) => SKY_BANDS.indexOf(skyBandOf(sqm));
  const darkSkyRank = ({ place }: DarkerPlace) => Number(place.kind === 'dark-sky');
  return chosen.sort(
    (a, b) =>
      darkSkyRank(b) - darkSkyRank(a) || bandRank(b) - bandRank(a) || a.distanceKm - b.distanceKm
  );
}
