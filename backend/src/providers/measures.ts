export const KNOT_MS = 1852 / 3600;
export const MILE_M = 1609.344;
export const FOOT_M = 0.3048;

export interface Plausible {
  min: number;
  max: number;
  decimals: number;
}

/** What can occur on Earth, and the precision worth keeping. */
export const PLAUSIBLE = {
  percent: { min: 0, max: 100, decimals: 0 },
  temperature: { min: -100, max: 65, decimals: 1 },
  wind: { min: 0, max: 120, decimals: 1 },
  jetWind: { min: 0, max: 200, decimals: 0 },
  direction: { min: 0, max: 360, decimals: 0 },
  precipitation: { min: 0, max: 500, decimals: 1 },
  weatherCode: { min: 0, max: 99, decimals: 0 },
  visibility: { min: 0, max: 500_000, decimals: 0 },
  aerosolDepth: { min: 0, max: 20, decimals: 2 },
  elevation: { min: -500, max: 8900, decimals: 0 },
} satisfies Record<string, Plausible>;

/** The value rounded, or null when it is absent or impossible. */
export function measured(value: unknown, { min, max, decimals }: Plausible): number | null {
  if (typeof value !== 'number' || !(value >= min && value <= max)) {
    return null;
  }
  const scale = 10 ** decimals;
  return Math.round(value * scale) / scale || 0;
}
