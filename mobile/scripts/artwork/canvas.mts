import sharp from 'sharp';

/** Linear light, so that glows add up as they do on a camera's sensor. */
export type Light = readonly [red: number, green: number, blue: number];

export const WIDTH = 1080;
export const HEIGHT = 2340;

const GAMMA = 2.2;
/** The pictures are only ever seen through a 70% scrim, so they are exposed for that. */
const EXPOSURE = 1.7;

export function light(hex: string): Light {
  const channel = (at: number) => (parseInt(hex.slice(at, at + 2), 16) / 255) ** GAMMA;
  return [channel(1), channel(3), channel(5)];
}

export function mix(from: Light, to: Light, amount: number): Light {
  const channel = (at: 0 | 1 | 2) => from[at] + (to[at] - from[at]) * amount;
  return [channel(0), channel(1), channel(2)];
}

export const clamp = (value: number) => Math.min(1, Math.max(0, value));

export const bell = (offset: number, width: number) => Math.exp(-((offset / width) ** 2));

export function smoothstep(from: number, to: number, value: number): number {
  const t = clamp((value - from) / (to - from));
  return t * t * (3 - 2 * t);
}

/** Evenly spaced colours joined by a B-spline, which leaves no visible band at a stop. */
export function gradient(...hexes: string[]): (position: number) => Light {
  const stops = hexes.map(light);
  const stop = (index: number) => stops[Math.min(stops.length - 1, Math.max(0, index))]!;
  return position => {
    const scaled = clamp(position) * (stops.length - 1);
    const index = Math.round(scaled);
    const t = scaled - index + 0.5;
    const before = mix(stop(index - 1), stop(index), (1 + t) / 2);
    return mix(before, mix(stop(index), stop(index + 1), t / 2), t);
  };
}

export class Canvas {
  private readonly pixels = new Float32Array(WIDTH * HEIGHT * 3);

  /** Keeps `kept` of the light already at a pixel and adds `amount` of a colour. */
  private blend(x: number, y: number, colour: Light, amount: number, kept: number): void {
    if (x < 0 || y < 0 || x >= WIDTH || y >= HEIGHT) {
      return;
    }
    const start = (y * WIDTH + x) * 3;
    for (let channel = 0; channel < 3; channel++) {
      this.pixels[start + channel] =
        this.pixels[start + channel]! * kept + colour[channel]! * amount;
    }
  }

  add(x: number, y: number, colour: Light, amount = 1): void {
    this.blend(x, y, colour, amount, 1);
  }

  cover(x: number, y: number, colour: Light, opacity: number): void {
    this.blend(x, y, colour, opacity, 1 - opacity);
  }

  eachPixel(visit: (x: number, y: number) => void): void {
    for (let y = 0; y < HEIGHT; y++) {
      for (let x = 0; x < WIDTH; x++) {
        visit(x, y);
      }
    }
  }

  glow(centreX: number, centreY: number, radius: number, colour: Light, amount: number): void {
    const reach = radius * 3;
    for (let y = Math.floor(centreY - reach); y <= centreY + reach; y++) {
      for (let x = Math.floor(centreX - reach); x <= centreX + reach; x++) {
        this.add(x, y, colour, amount * bell(Math.hypot(x - centreX, y - centreY), radius));
      }
    }
  }

  toJpeg(quality: number): Promise<Buffer> {
    const bytes = new Uint8Array(this.pixels.length);
    this.pixels.forEach((value, index) => {
      bytes[index] = Math.round(255 * (1 - Math.exp(-value * EXPOSURE)) ** (1 / GAMMA));
    });
    return sharp(bytes, { raw: { width: WIDTH, height: HEIGHT, channels: 3 } })
      .jpeg({ quality, mozjpeg: true, quantisationTable: 1 })
      .toBuffer();
  }
}
