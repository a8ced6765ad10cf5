// Builds the place search's file from GeoNames (CC BY 4.0).
import { buildGazetteerFile } from '@stargazing/core/places';
import { PLACES_TABLE, readPlaces, REGIONS_TABLE } from '../data/geonames.mts';
import { generateJson } from '../data/output.mts';

const code = [
  '../data/geonames.mts',
  '../../../core/src/places/folding.ts',
  '../../../core/src/places/gazetteerFile.ts',
  '../../../core/src/places/packedDigits.ts',
].map(path => new URL(path, import.meta.url));

generateJson('gazetteer', [PLACES_TABLE, REGIONS_TABLE, ...code], () =>
  buildGazetteerFile(readPlaces())
);
