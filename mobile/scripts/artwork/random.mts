import { createNoise2D } from 'simplex-noise';

export type Random = () => number;
export type Field = (x: number, y: number) => number;

const MODULUS = 2 ** 31 - 1;

/** A Lehmer generator, so that the same seed always paints the same picture. */
export function seededRandom(seed: number): Random {
  let state = (seed * 2654435761) % MODULUS;
  return () => {
    state = (state * 48271) % MODULUS;
    return state / MODULUS;
  };
}

/** Layered simplex noise in about -1 to 1. A higher roughness keeps more of the fine layers. */
export function fractalNoise(random: Random, octaves: number, roughness = 0.5): Field {
  const noise = createNoise2D(random);
  return (x, y) => {
    let sum = 0;
    let total = 0;
    for (let octave = 0, weight = 1, scale = 1; octave < octaves; octave++) {
      sum += weight * noise(x * scale + octave * 17.3, y * scale - octave * 9.1);
      total += weight;
      weight *= roughness;
      scale *= 2.03;
    }
    return sum / total;
  };
}
