// The lists in places/ are model-compiled. `checkedAgainst` names a public source that agrees with
// the position, and is empty where none was found: see docs/darkness.md.
import { readdirSync, readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { z } from 'zod';
import { distanceKm } from '@stargazing/core/geo';
import {
  foldName,
  STARGAZING_KINDS,
  type Area,
  type SourcePlace,
  type StargazingKind,
} from '@stargazing/core/places';
import { countryOf, regionOf } from './areas.mts';

const FOLDER = new URL('places/', import.meta.url);
export const PLACE_LISTS = readdirSync(FOLDER)
  .sort()
  .map(name => new URL(name, FOLDER));

/** Search and the map's labels rank a stargazing place like a town of this size. */
const RANKS_AS_POPULATION = 20_000;
const TOWNS_TO_LOOK_AT = 12;
const SAME_TOWN_KM = 10;
const NEIGHBOURS = { count: 3, withinKm: 150 };

const rowSchema = z.object({
  name: z.string().min(1),
  kind: z.enum(Object.keys(STARGAZING_KINDS) as StargazingKind[]),
  /** A country's code, and then its region's code in GeoNames if that is stated. */
  area: z.string().regex(/^[A-Z]{2}(\.\w+)?$/),
  lat: z.coerce.number().min(-90).max(90),
  lon: z.coerce.number().min(-180).max(180),
  otherNames: z.string().transform(names => names.split('|').filter(Boolean)),
});

export const readStargazingPlaces = () =>
  PLACE_LISTS.flatMap(list => parse(readFileSync(list), { columns: true })).map(row => {
    const place = rowSchema.parse(row);
    return { ...place, countryCode: place.area.slice(0, 2) };
  });

/** Near a border the region is in doubt, so none is shown and search accepts each. */
function regionAmong(neighbours: SourcePlace[]): Area {
  const [region, ...others] = new Set(neighbours.map(town => town.region));
  if (region && others.length === 0 && neighbours.length === NEIGHBOURS.count) {
    return region;
  }
  return {
    name: '',
    otherNames: neighbours.flatMap(town => [town.region.name, ...town.region.otherNames]),
  };
}

/** A listed place that is one of the towns takes that town's entry, and keeps its position. */
export function withStargazingPlaces(towns: SourcePlace[]): SourcePlace[] {
  const index = new KDBush(towns.length);
  towns.forEach(({ lon, lat }) => index.add(lon, lat));
  index.finish();

  const places = [...towns];
  for (const { name, kind, area, countryCode, lat, lon, otherNames } of readStargazingPlaces()) {
    const country = countryOf(countryCode);
    const closestFirst = around(index, lon, lat, TOWNS_TO_LOOK_AT, NEIGHBOURS.withinKm)
      .map(at => towns[at] as SourcePlace)
      .filter(other => other.country === country);
    const town = closestFirst.find(
      other =>
        foldName(other.name) === foldName(name) && distanceKm(other, { lat, lon }) <= SAME_TOWN_KM
    );
    const neighbours = closestFirst.slice(0, NEIGHBOURS.count);
    const region = area === countryCode ? regionAmong(neighbours) : regionOf(area);

    places[town ? towns.indexOf(town) : places.length] = {
      ...(town ?? { name, latinName: name, lat, lon, region, country }),
      kind,
      otherNames: [...(town?.otherNames ?? []), ...otherNames],
      population: Math.max(town?.population ?? 0, RANKS_AS_POPULATION),
    };
  }
  return places;
}
