import { bell, Canvas, clamp, gradient, HEIGHT, light, mix, smoothstep } from './canvas.mts';
import { paintRange, skyline } from './land.mts';
import { fractalNoise, seededRandom } from './random.mts';
import { scatterStars } from './stars.mts';

const CORE = { x: 470, y: 1360 };
const TILT = 0.36;

/** Position along and across the galactic plane, in thousands of pixels from its core. */
function galactic(x: number, y: number) {
  const [right, up] = [(x - CORE.x) / 1000, (CORE.y - y) / 1000];
  const along = right * Math.sin(TILT) + up * Math.cos(TILT);
  const across = right * Math.cos(TILT) - up * Math.sin(TILT) + 0.035 * along ** 2;
  return { along, across };
}

export function paintMilkyWay(): Canvas {
  const random = seededRandom(11);
  const canvas = new Canvas();
  const clouds = fractalNoise(random, 7, 0.66);
  const wisps = fractalNoise(random, 7, 0.66);
  const bend = fractalNoise(random, 5, 0.58);
  const sky = gradient('#0a1030', '#0c1438', '#101a44', '#172150', '#222c60', '#35477a');
  const [arm, core, halo, nebula] = [
    light('#8ea4ff'),
    light('#ffc9a0'),
    light('#6a54e8'),
    light('#ff62b0'),
  ];

  const starlight = (x: number, y: number) => {
    const { along, across } = galactic(x, y);
    const bulge = bell(along, 0.4);
    const disc =
      bell(across, 0.13 + 0.08 * bulge) * (0.3 + 0.75 * bulge) +
      0.5 * bell(along, 0.22) * bell(across - 0.03, 0.13);
    return disc * Math.exp(1.5 * clouds(along * 3.6, across * 4.6));
  };

  const dust = (x: number, y: number) => {
    const { along, across } = galactic(x, y);
    const u = along + 0.05 * bend(along * 5 + 40, across * 5);
    const v = across + 0.06 * bend(along * 4, across * 4);
    const rift =
      bell(v + 0.012 + 0.03 * Math.sin(u * 3.4), 0.046) * (0.75 + 0.3 * Math.sin(u * 7 + 1));
    const grain = wisps(u * 5.5, v * 9);
    const tendrils =
      bell(wisps((u + v * 0.7) * 3.4 + 20, v * 2.6), 0.11) *
      bell(v + 0.07, 0.17) *
      bell(u - 0.1, 0.8);
    const patches = smoothstep(0, 0.55, grain) * bell(v, 0.2);
    return (1.75 * rift + 0.65 * tendrils) * Math.exp(2.3 * grain) + 1.1 * patches;
  };

  const aboveHaze = (y: number) => smoothstep(HEIGHT * 0.93, HEIGHT * 0.6, y);

  canvas.eachPixel((x, y) => {
    const { along, across } = galactic(x, y);
    canvas.add(x, y, sky(y / (HEIGHT * 0.88)));
    const depth = dust(x, y);
    // Dust stops more blue than red, which browns the edges of each lane.
    const through = (colour: typeof arm) =>
      [
        colour[0] * Math.exp(-depth * 0.9),
        colour[1] * Math.exp(-depth * 1.08),
        colour[2] * Math.exp(-depth * 1.15),
      ] as const;
    const warmth = clamp(bell(along, 0.5) * bell(across, 0.17) * 1.1);
    canvas.add(x, y, through(mix(arm, core, warmth)), 0.72 * starlight(x, y) * aboveHaze(y));
    canvas.add(
      x,
      y,
      halo,
      0.17 * bell(across, 0.36) * (0.45 + 0.55 * bell(along, 0.8)) * Math.exp(-depth * 0.45)
    );
    const knots = smoothstep(0.3, 0.62, clouds(along * 7 + 60, across * 7));
    canvas.add(x, y, through(nebula), 0.22 * knots * bell(across, 0.11) * aboveHaze(y));
  });

  scatterStars(canvas, random, {
    count: 45000,
    faintest: 0.05,
    brightest: 0.7,
    density: (x, y) => (0.05 + starlight(x, y)) * Math.exp(-dust(x, y)) * aboveHaze(y),
  });
  scatterStars(canvas, random, {
    count: 1900,
    faintest: 0.1,
    brightest: 7,
    density: (_, y) => aboveHaze(y),
  });

  paintRange(
    canvas,
    skyline(random, [1990, 1960, 2000, 2025, 1995, 1940, 1975, 1950], 26),
    '#131a3e',
    '#1d2752'
  );
  paintRange(canvas, skyline(random, [2020, 2065, 2105, 2090, 2050], 22), '#060a1e', '#04081a');
  return canvas;
}
