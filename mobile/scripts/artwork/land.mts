import { type Canvas, clamp, HEIGHT, light, mix, smoothstep, WIDTH } from './canvas.mts';
import { fractalNoise, type Random } from './random.mts';

/** The row at which the land begins in a column. */
export type Skyline = (x: number) => number;

/** Straight slopes between `rows`, spread evenly across the picture, then weathered by noise. */
export function skyline(random: Random, rows: number[], ruggedness: number): Skyline {
  const rock = fractalNoise(random, 6, 0.5);
  return x => {
    const position = clamp(x / WIDTH) * (rows.length - 1);
    const index = Math.min(rows.length - 2, Math.floor(position));
    const slope = rows[index]! + (rows[index + 1]! - rows[index]!) * (position - index);
    return slope + ruggedness * rock(x / 190, 0.5);
  };
}

/** Haze gathers in the valley, so a range pales from its crest to its foot. */
export function paintRange(canvas: Canvas, top: Skyline, crest: string, foot: string): void {
  const [crestLight, footLight] = [light(crest), light(foot)];
  const tops = Array.from({ length: WIDTH }, (_, x) => top(x));
  const [highest, lowest] = [Math.min(...tops), Math.max(...tops)];
  tops.forEach((row, x) => {
    for (let y = Math.floor(row) - 1; y < HEIGHT; y++) {
      const haze = smoothstep(highest, lowest + 130, y);
      canvas.cover(x, y, mix(crestLight, footLight, haze), clamp((y - row) / 1.4 + 0.5));
    }
  });
}

function paintFir(
  canvas: Canvas,
  random: Random,
  trunkX: number,
  ground: number,
  height: number,
  hex: string
): void {
  const colour = light(hex);
  const needles = fractalNoise(random, 3, 0.8);
  const tiers = 7 + height / 22;
  for (let y = Math.floor(ground - height); y < ground + 12; y++) {
    const down = Math.max(0, (y - ground + height) / height);
    const reach = height * 0.24 * down ** 0.92;
    for (let x = Math.floor(trunkX - reach * 1.4 - 2); x <= trunkX + reach * 1.4 + 2; x++) {
      const out = Math.abs(x - trunkX);
      const tier =
        (down - (out / height) * 0.45) * tiers +
        (x < trunkX ? 3.4 : 3) +
        0.35 * needles(x / 9, y / 16);
      const bough =
        (0.5 + 0.5 * (tier % 1)) * (1 + 0.4 * needles(Math.sign(x - trunkX) * 5, Math.floor(tier)));
      canvas.cover(x, y, colour, clamp(reach * bough + 0.9 - out));
    }
  }
}

/** `heightAt` gives the tallest tree in a column, so that the wood can open around a clearing. */
export function paintWood(
  canvas: Canvas,
  random: Random,
  ground: Skyline,
  heightAt: (x: number) => number,
  hex: string
): void {
  for (let x = -10; x < WIDTH + 20;) {
    const height = heightAt(x) * (0.45 + 0.55 * random());
    if (height > 10) {
      paintFir(canvas, random, x, ground(x) + 4, height, hex);
    }
    x += 4 + height * (0.08 + 0.22 * random());
  }
  paintRange(canvas, ground, hex, hex);
}
