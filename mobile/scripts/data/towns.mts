import type { SourcePlace } from '@stargazing/core/places';
import { readGeoNames, type GeoName } from '../../../scripts/data/geonames.mts';
import { countryOf, regionOf, remembered } from './areas.mts';
import { ownScriptOf } from './ownScript.mts';

// Other names are most of the table's bulk, so only larger places keep their foreign ones.
const POPULATION_FOR = { latinNames: 20_000, everyScript: 250_000, codes: 1_000_000 };
const LATIN = /^[\p{Script=Latin}\P{L}]+$/u;
/** A city's districts must not crowd out the towns of the same size around it. */
const DISTRICT_SHARE = 1 / 20;

const scriptOf = remembered(ownScriptOf);

function isWorthKeeping(name: string, { population, country }: GeoName): boolean {
  if (!LATIN.test(name)) {
    return population >= POPULATION_FOR.everyScript || Boolean(scriptOf(country)?.test(name));
  }
  if (/^[A-Z]+$/.test(name)) {
    return population >= POPULATION_FOR.codes;
  }
  // Names in lower case are machine transliterations that nobody types.
  return population >= POPULATION_FOR.latinNames && /^\p{Lu}/u.test(name);
}

export const readTowns = (): SourcePlace[] =>
  readGeoNames().map(town => ({
    name: town.name,
    latinName: town.latinName,
    otherNames: [town.latinName, ...town.otherNames.filter(name => isWorthKeeping(name, town))],
    lat: town.lat,
    lon: town.lon,
    population: town.population * (town.isDistrict ? DISTRICT_SHARE : 1),
    region: regionOf(`${town.country}.${town.regionCode}`),
    country: countryOf(town.country),
  }));
