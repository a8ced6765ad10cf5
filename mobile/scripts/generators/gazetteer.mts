// Builds the place search's file from GeoNames (CC BY 4.0) and our list of stargazing places.
import { buildGazetteerFile } from '@stargazing/core/places';
import { GEONAMES_TABLE } from '../../../scripts/data/geonames.mts';
import { REGIONS_TABLE } from '../data/areas.mts';
import { generateJson } from '../data/output.mts';
import { PLACE_LISTS, withStargazingPlaces } from '../data/stargazingPlaces.mts';
import { readTowns } from '../data/towns.mts';

const code = [
  ...['areas', 'ownScript', 'stargazingPlaces', 'towns'].map(name => `../data/${name}.mts`),
  ...['folding', 'gazetteerFile', 'packedDigits', 'placeKinds'].map(
    name => `../../../core/src/places/${name}.ts`
  ),
  '../../../scripts/data/geonames.mts',
].map(path => new URL(path, import.meta.url));

generateJson('gazetteer', [GEONAMES_TABLE, REGIONS_TABLE, ...PLACE_LISTS, ...code], () =>
  buildGazetteerFile(withStargazingPlaces(readTowns()))
);
