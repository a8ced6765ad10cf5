import { bell, Canvas, gradient, light, smoothstep } from './canvas.mts';
import { paintRange, paintWood, skyline } from './land.mts';
import { fractalNoise, seededRandom } from './random.mts';
import { paintStar, scatterStars } from './stars.mts';

const HORIZON = 1900;

/** Orion's chief stars: right ascension in hours, declination, magnitude and colour. */
const ORION = [
  [5.919, 7.41, 0.5, '#ffb878'],
  [5.242, -8.2, 0.1, '#b8d0ff'],
  [5.419, 6.35, 1.6, '#b8d0ff'],
  [5.796, -9.67, 2.1, '#b8d0ff'],
  [5.679, -1.94, 1.8, '#b8d0ff'],
  [5.604, -1.2, 1.7, '#b8d0ff'],
  [5.533, -0.3, 2.2, '#b8d0ff'],
  [5.586, 9.93, 3.4, '#c8daff'],
  [5.591, -5.91, 2.8, '#c8daff'],
  [5.588, -5.39, 3.4, '#ffb0d8'],
  [5.59, -4.84, 4.2, '#c8daff'],
] as const;

function paintOrion(canvas: Canvas): void {
  const [pixelsPerDegree, lean] = [27, -0.3];
  for (const [hours, declination, magnitude, hex] of ORION) {
    const [right, down] = [(5.6 - hours) * 15 * pixelsPerDegree, -declination * pixelsPerDegree];
    const x = 720 + right * Math.cos(lean) - down * Math.sin(lean);
    const y = 960 + right * Math.sin(lean) + down * Math.cos(lean);
    paintStar(canvas, x, y, 36 * 10 ** (-0.25 * magnitude), light(hex));
  }
}

export function paintRidge(): Canvas {
  const random = seededRandom(23);
  const canvas = new Canvas();
  const sky = gradient('#0a1032', '#0d1740', '#122054', '#1a2e6e', '#274490', '#3a5cb4', '#6679cc');
  const afterglow = light('#ff9a78');
  const patches = fractalNoise(random, 4, 0.55);

  canvas.eachPixel((x, y) => {
    canvas.add(x, y, sky(y / HORIZON));
    canvas.add(
      x,
      y,
      afterglow,
      1.05 * Math.exp(Math.min(0, y - HORIZON) / 120) * bell(x - 260, 620)
    );
  });

  const density = (x: number, y: number) =>
    smoothstep(HORIZON - 60, 900, y) * (0.7 + 0.6 * patches(x / 420, y / 420));
  scatterStars(canvas, random, { count: 6500, faintest: 0.06, brightest: 2.2, density });
  paintOrion(canvas);

  paintRange(
    canvas,
    skyline(
      random,
      [1850, 1815, 1865, 1880, 1820, 1775, 1800, 1690, 1625, 1720, 1700, 1780, 1755],
      30
    ),
    '#2b3a7c',
    '#5563a8'
  );
  paintRange(
    canvas,
    skyline(random, [1830, 1880, 1935, 1905, 1960, 1930, 1880, 1915, 1860], 34),
    '#1c2860',
    '#35448a'
  );
  paintRange(
    canvas,
    skyline(random, [2050, 2010, 2045, 2070, 2020, 1960], 28),
    '#111a46',
    '#202c68'
  );
  paintWood(
    canvas,
    random,
    skyline(random, [2100, 2160, 2215, 2200, 2170], 16),
    x => 30 + 60 * bell(x, 380),
    '#060b22'
  );
  return canvas;
}
