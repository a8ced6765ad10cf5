import { pack, unpack } from '../places/packedDigits';
import type { Light } from './lights';

/**
 * The lights in each whole degree of latitude and longitude, by `squareKey`, as a tree of ever
 * smaller squares. A site then needs to read only the lights that are close to it.
 */
export type LightsFile = Record<string, string | undefined>;

/** A light, or a square's lights taken as one. Its position counts from its degree's corner. */
export interface Cluster extends Light {
  /** The square's side in degrees, or 0 for a single light. */
  side: number;
  /** Its quarters, or its few lights, still packed. */
  packedParts: string;
  /** The same, once a site has lain close enough to need them. */
  parts: Cluster[] | null;
}

/** About 130 m. A position within its degree takes three characters. */
const STEPS_PER_DEGREE = 860;
/** Strength and spread are kept as logarithms, in steps of a third of a percent. */
const STEPS_PER_E = 300;
const WEAKEST = 0.01;
const LIGHT_WIDTH = 7;
/** After a cluster's own light, this mark and a length come before its parts. It is no digit. */
const PARTS_MARK = '!';
const LENGTH_WIDTH = 3;
const FEW_LIGHTS = 8;
const SMALLEST_SIDE = 1 / 128;

/** For the square with this south-west corner. `west` may run past ±180. */
export const squareKey = (south: number, west: number): number =>
  (south + 90) * 360 + ((west + 720) % 360);

const stepOf = (degrees: number) => Math.floor(degrees * STEPS_PER_DEGREE);
const packSize = (size: number) => pack(Math.log(size / WEAKEST) * STEPS_PER_E, 2);

const packLight = ({ lat, lon, strength, spreadKm2 }: Light) =>
  pack(stepOf(lat) * STEPS_PER_DEGREE + stepOf(lon), 3) + packSize(strength) + packSize(spreadKm2);

/** At their centre of strength. */
function asOneLight(lights: Light[]): Light {
  const strength = lights.reduce((sum, light) => sum + light.strength, 0);
  const mean = (field: keyof Light) =>
    lights.reduce((sum, light) => sum + light.strength * light[field], 0) / strength;
  return { lat: mean('lat'), lon: mean('lon'), strength, spreadKm2: mean('spreadKm2') };
}

function quartersOf(lights: Light[], side: number): Light[][] {
  const quarterOf = ({ lat, lon }: Light) =>
    (lat % side < side / 2 ? 0 : 2) + (lon % side < side / 2 ? 0 : 1);
  return [0, 1, 2, 3]
    .map(quarter => lights.filter(light => quarterOf(light) === quarter))
    .filter(inside => inside.length > 0);
}

function packCluster(lights: Light[], side: number): string {
  const whole = packLight(asOneLight(lights));
  if (lights.length === 1) {
    return whole;
  }
  const parts =
    lights.length <= FEW_LIGHTS || side <= SMALLEST_SIDE
      ? lights.map(packLight)
      : quartersOf(lights, side).map(quarter => packCluster(quarter, side / 2));
  const packed = parts.join('');
  return whole + PARTS_MARK + pack(packed.length, LENGTH_WIDTH) + packed;
}

export function buildLightsFile(lights: Light[]): LightsFile {
  const squares = new Map<number, Light[]>();
  for (const light of lights.filter(({ strength }) => strength >= WEAKEST)) {
    const [south, west] = [Math.floor(light.lat), Math.floor(light.lon)];
    const inside = squares.get(squareKey(south, west)) ?? [];
    inside.push({ ...light, lat: light.lat - south, lon: light.lon - west });
    squares.set(squareKey(south, west), inside);
  }
  return Object.fromEntries([...squares].map(([key, inside]) => [key, packCluster(inside, 1)]));
}

/** The outermost clusters in `text`, whose squares have this side. */
export function readClusters(text: string, side: number): Cluster[] {
  const clusters: Cluster[] = [];
  for (let at = 0; at < text.length;) {
    const position = unpack(text, at, 3);
    const hasParts = text[at + LIGHT_WIDTH] === PARTS_MARK;
    const start = at + LIGHT_WIDTH + (hasParts ? 1 + LENGTH_WIDTH : 0);
    const end = start + (hasParts ? unpack(text, start - LENGTH_WIDTH, LENGTH_WIDTH) : 0);
    clusters.push({
      lat: (Math.floor(position / STEPS_PER_DEGREE) + 0.5) / STEPS_PER_DEGREE,
      lon: ((position % STEPS_PER_DEGREE) + 0.5) / STEPS_PER_DEGREE,
      strength: WEAKEST * Math.exp(unpack(text, at + 3, 2) / STEPS_PER_E),
      spreadKm2: WEAKEST * Math.exp(unpack(text, at + 5, 2) / STEPS_PER_E),
      side: hasParts ? side : 0,
      packedParts: text.slice(start, end),
      parts: null,
    });
    at = end;
  }
  return clusters;
}
