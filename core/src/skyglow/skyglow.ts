import { KM_PER_DEGREE, RADIANS } from '../geo';
import type { Coordinates } from '../schemas';
import { readClusters, squareKey, type Cluster, type LightsFile } from './lightsFile';

/** In mag/arcsec². No estimate is darker. */
export const NATURAL_SKY = 21.7;
const REACH_KM = 200;
/** A square of lights counts as one light from this many times its side away. */
const FAR_IN_SIDES = 2.5;

/** In natural skies, at a site whose position is counted from the same corner as the cluster's. */
function glowFrom(cluster: Cluster, lat: number, lon: number, kmPerLon: number): number {
  const north = (cluster.lat - lat) * KM_PER_DEGREE;
  const east = (cluster.lon - lon) * kmPerLon;
  const km2 = north * north + east * east;
  const farKm = cluster.side * KM_PER_DEGREE * FAR_IN_SIDES;
  if (km2 >= farKm * farKm) {
    const spread = km2 + cluster.spreadKm2;
    return km2 > REACH_KM * REACH_KM ? 0 : cluster.strength / (spread * Math.sqrt(spread));
  }
  const parts = (cluster.parts ??= readClusters(cluster.packedParts, cluster.side / 2));
  let glow = 0;
  for (let at = 0; at < parts.length; at++) {
    glow += glowFrom(parts[at] as Cluster, lat, lon, kmPerLon);
  }
  return glow;
}

/** Estimates how dark the sky is anywhere, unpacking lights only when they are first wanted. */
export class Skyglow {
  private readonly file: LightsFile;
  private readonly squares = new Map<number, Cluster | undefined>();

  constructor(file: LightsFile) {
    this.file = file;
  }

  /** The clear, moonless sky overhead in mag/arcsec², to a hundredth. Higher is darker. */
  sqmAt({ lat, lon }: Coordinates): number {
    const kmPerLon = KM_PER_DEGREE * Math.cos(lat * RADIANS);
    const latReach = REACH_KM / KM_PER_DEGREE;
    const lonReach = Math.min(179, REACH_KM / kmPerLon);
    let glow = 0;
    for (let south = Math.floor(lat - latReach); south < lat + latReach; south++) {
      for (let west = Math.floor(lon - lonReach); west < lon + lonReach; west++) {
        const square = this.square(squareKey(south, west));
        glow += square ? glowFrom(square, lat - south, lon - west, kmPerLon) : 0;
      }
    }
    return Math.round(100 * (NATURAL_SKY - 2.5 * Math.log10(1 + glow))) / 100;
  }

  private square(key: number): Cluster | undefined {
    const text = this.file[key];
    if (text && !this.squares.has(key)) {
      this.squares.set(key, readClusters(text, 1)[0]);
    }
    return this.squares.get(key);
  }
}
