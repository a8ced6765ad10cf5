import { bell, Canvas, gradient, light, type Light, mix, smoothstep, WIDTH } from './canvas.mts';
import { paintRange, paintWood, skyline } from './land.mts';
import { seededRandom } from './random.mts';
import { paintStar, starColour } from './stars.mts';

const POLE = { x: 740, y: 900 };
const HORIZON = 2030;
const REACH = 1450;
/** The sky turns 15° an hour, so this is an exposure of about an hour and a half. */
const SWEEP = 0.4;
const STEP_PX = 0.7;

function paintTrail(canvas: Canvas, radius: number, start: number, flux: number, colour: Light) {
  const width = 1.1 + 0.8 * Math.sqrt(flux);
  const steps = Math.ceil((radius * SWEEP) / STEP_PX);
  for (let step = 0; step <= steps; step++) {
    const progress = step / steps;
    const x = POLE.x + radius * Math.cos(start - SWEEP * progress);
    const y = POLE.y + radius * Math.sin(start - SWEEP * progress);
    const fade = progress ** 1.4 * smoothstep(HORIZON + 60, HORIZON - 800, y);
    canvas.glow(x, y, width, colour, (flux * fade * STEP_PX) / (width * Math.sqrt(Math.PI)));
  }
}

export function paintTrails(): Canvas {
  const random = seededRandom(37);
  const canvas = new Canvas();
  const sky = gradient('#0d1240', '#141a54', '#151d56', '#152558', '#173766', '#1c5480', '#358c9c');
  const poleGlow = light('#4f46e5');
  // White turns grey under the scrim, so the trails lean to blue.
  const starlight = light('#6f9bff');

  canvas.eachPixel((x, y) => {
    canvas.add(x, y, sky(y / HORIZON));
    canvas.add(x, y, poleGlow, 0.07 * bell(Math.hypot(x - POLE.x, y - POLE.y), 520));
  });

  for (let star = 0; star < 1400; star++) {
    const radius = 22 + REACH * random() ** 0.72;
    const flux = Math.min(0.7, 0.034 / random());
    paintTrail(
      canvas,
      radius,
      random() * 2 * Math.PI,
      flux,
      mix(starColour(random), starlight, 0.4)
    );
  }
  paintStar(canvas, POLE.x + 4, POLE.y - 3, 9, [1, 0.95, 0.85]);

  paintRange(
    canvas,
    skyline(random, [2010, 1985, 2020, 1970, 2000, 2030], 20),
    '#14304f',
    '#1d4660'
  );
  const framing = (x: number) => 55 + 330 * bell(x - 30, 230) + 170 * bell(x - WIDTH, 190);
  paintWood(canvas, random, skyline(random, [2090, 2125, 2135, 2105], 12), framing, '#040919');
  return canvas;
}
