import { type Canvas, gradient, HEIGHT, type Light, WIDTH } from './canvas.mts';
import type { Field, Random } from './random.mts';

const byTemperature = gradient('#8fb2ff', '#b5ccff', '#dfe8ff', '#ffffff', '#ffe6c4', '#ffc48f');

export const starColour = (random: Random): Light => byTemperature(random() ** 1.25);

export function paintStar(canvas: Canvas, x: number, y: number, flux: number, colour: Light): void {
  const radius = 0.8 + 0.42 * flux ** 0.45;
  canvas.glow(x, y, radius, colour, flux);
  if (flux > 1.5) {
    canvas.glow(x, y, radius * 2.6, colour, flux * 0.016);
    canvas.glow(x, y, radius * 7, colour, flux * 0.0022);
  }
}

interface StarField {
  count: number;
  faintest: number;
  brightest: number;
  /** The chance, from 0 to 1, that a star falling on a pixel is kept. */
  density: Field;
}

/** Fluxes follow a power law, as in the real sky: many faint stars for each bright one. */
export function scatterStars(canvas: Canvas, random: Random, field: StarField): void {
  for (let star = 0; star < field.count; star++) {
    const x = random() * WIDTH;
    const y = random() * HEIGHT;
    const flux = Math.min(field.brightest, field.faintest / random() ** 0.85);
    const colour = starColour(random);
    if (random() < field.density(x, y)) {
      paintStar(canvas, x, y, flux, colour);
    }
  }
}
