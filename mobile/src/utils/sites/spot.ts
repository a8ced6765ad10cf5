import type { Formatter } from '@stargazing/core/format';
import { bearing, distanceKm } from '@stargazing/core/geo';
import { nearestPlace, type Gazetteer, type Place } from '@stargazing/core/places';
import { siteDetailsSchema, type Coordinates } from '@stargazing/core/schemas';

/** A point that has been chosen, and the place it is if it was found by name. */
export interface Spot extends Coordinates {
  place?: Place;
}

const IN_TOWN_KM = 1.5;
const NEAR_TOWN_KM = 30;
const LONGEST_SITE_NAME = 40;

const ifValid = (name: string) => siteDetailsSchema.shape.name.safeParse(name).data ?? '';

export const siteNameOf = (place: Place): string =>
  [...place.name].slice(0, LONGEST_SITE_NAME).join('');

/** Where a spot is, in words, and a name to offer for a site there. */
export function describeSpot(spot: Spot, gazetteer: Gazetteer | null, format: Formatter) {
  const place = spot.place ?? (gazetteer && nearestPlace(gazetteer, spot));
  if (!place) {
    return { title: 'Dropped pin', name: '' };
  }
  const km = distanceKm(place, spot);
  if (km <= IN_TOWN_KM) {
    return { title: `${place.name}, ${place.area}`, name: siteNameOf(place) };
  }
  return {
    title: `${format.distance(km)} ${format.compass(bearing(place, spot))} of ${place.name}`,
    name: km <= NEAR_TOWN_KM ? ifValid(`Near ${place.name}`) : '',
  };
}
