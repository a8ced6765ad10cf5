import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { generatedJson } from '../../scripts/data/generatedFiles.mts';
import { GEONAMES_TABLE } from '../../scripts/data/geonames.mts';
import { lightsOf } from '../src/skyglow/lights';
import { buildLightsFile } from '../src/skyglow/lightsFile';

/** NASA's Earth at Night, 2012: equirectangular, from the north pole and 180° W. */
const NIGHT_PICTURE = join(
  dirname(createRequire(import.meta.url).resolve('@nasaworldwind/worldwind/package.json')),
  'build/dist/images/dnb_land_ocean_ice_2012.png'
);

const CODE = [
  './lightSources.mts',
  '../../scripts/data/geonames.mts',
  '../src/places/packedDigits.ts',
  '../src/skyglow/lights.ts',
  '../src/skyglow/lightsFile.ts',
].map(path => new URL(path, import.meta.url));

/** Builds the darkness estimate's file, which the server and the app both bundle. */
export default async function generateLights(): Promise<void> {
  const folder = new URL('../generated/', import.meta.url);
  const file = generatedJson(folder, 'lights', [GEONAMES_TABLE, NIGHT_PICTURE, ...CODE]);
  if (!file.isCurrent) {
    const { readLitPixels, readTowns } = await import('./lightSources.mts');
    const towns = readTowns();
    file.write(buildLightsFile(lightsOf(towns, await readLitPixels(NIGHT_PICTURE, towns))));
  }
}
