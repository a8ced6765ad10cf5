import type { WeatherHour } from '../schemas';

export interface Transparency {
  rating: 'excellent' | 'good' | 'fair' | 'poor';
  /** Magnitudes per air mass; null when haze is not included in the rating. */
  extinction: number | null;
}

type TransparencyInputs = Pick<
  WeatherHour,
  'aerosolDepth' | 'humidity' | 'visibility' | 'cloudHigh'
>;

export function extinctionOf(aerosolDepth: number | null, elevation: number | null): number | null {
  return aerosolDepth === null || elevation === null
    ? null
    : 0.1066 * Math.exp(-elevation / 7996) + 0.029 + 1.086 * aerosolDepth;
}

/** How little the air dims what is behind it. Null is unknown. */
export function transparencyOf(
  { aerosolDepth, humidity, visibility, cloudHigh }: TransparencyInputs,
  elevation: number | null
): Transparency | null {
  const extinction = extinctionOf(aerosolDepth, elevation);
  if (extinction === null && humidity === null && visibility === null && cloudHigh === null) {
    return null;
  }
  const isMurky =
    (humidity ?? 0) >= 90 || (visibility ?? Infinity) < 10_000 || (cloudHigh ?? 0) > 30;
  if (extinction === null) {
    return { rating: isMurky ? 'fair' : 'good', extinction };
  }
  if (extinction >= 0.6) {
    return { rating: 'poor', extinction };
  }
  if (extinction >= 0.4 || isMurky) {
    return { rating: 'fair', extinction };
  }
  return { rating: extinction < 0.3 ? 'excellent' : 'good', extinction };
}
