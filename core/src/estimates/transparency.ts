import type { Caution, Hour, WeatherHour } from '../schemas';
import { FOG_VISIBILITY_M } from './condition';

export const POOR_EXTINCTION = 0.6;
const THICK_AIR: readonly Caution[] = ['fog', 'smoke', 'dust', 'visibility'];

export interface Transparency {
  rating: 'excellent' | 'good' | 'fair' | 'poor';
  /** Magnitudes per air mass; null when haze is not included in the rating. */
  extinction: number | null;
}

type TransparencyInputs = Pick<
  WeatherHour,
  'aerosolDepth' | 'humidity' | 'visibility' | 'cloudHigh'
> &
  Pick<Hour, 'observed'>;

export function extinctionOf(aerosolDepth: number | null, elevation: number | null): number | null {
  return aerosolDepth === null || elevation === null
    ? null
    : 0.1066 * Math.exp(-elevation / 7996) + 0.029 + 1.086 * aerosolDepth;
}

/** How little the air dims what is behind it. Null is unknown. */
export function transparencyOf(
  { aerosolDepth, humidity, visibility, cloudHigh, observed }: TransparencyInputs,
  elevation: number | null
): Transparency | null {
  const extinction = extinctionOf(aerosolDepth, elevation);
  const isReportedThick = observed?.cautions.some(caution => THICK_AIR.includes(caution));
  if (isReportedThick || (visibility ?? Infinity) < FOG_VISIBILITY_M) {
    return { rating: 'poor', extinction };
  }
  if (extinction === null && humidity === null && visibility === null && cloudHigh === null) {
    return null;
  }
  const isMurky =
    (humidity ?? 0) >= 90 || (visibility ?? Infinity) < 10_000 || (cloudHigh ?? 0) > 30;
  if (extinction === null) {
    return { rating: isMurky ? 'fair' : 'good', extinction };
  }
  if (extinction >= POOR_EXTINCTION) {
    return { rating: 'poor', extinction };
  }
  if (extinction >= 0.4 || isMurky) {
    return { rating: 'fair', extinction };
  }
  return { rating: extinction < 0.3 ? 'excellent' : 'good', extinction };
}
