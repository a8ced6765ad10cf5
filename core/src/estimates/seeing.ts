import type { WeatherHour } from '../schemas';
import { CALM_WIND } from '../scoring';

const SEEING_CLASSES = ['very good', 'good', 'fair', 'poor'] as const;
const JET_WIND_PER_CLASS = 10;

export type Seeing = (typeof SEEING_CLASSES)[number];

/** How steady stars look, from the jet stream and the wind at the ground. Null is unknown. */
export function seeingOf(hour: Pick<WeatherHour, 'jetWind' | 'windSpeed'>): Seeing | null {
  if (hour.jetWind === null) {
    return null;
  }
  const groundPenalty = (hour.windSpeed ?? 0) > CALM_WIND ? 1 : 0;
  return SEEING_CLASSES[Math.floor(hour.jetWind / JET_WIND_PER_CLASS) + groundPenalty] ?? 'poor';
}
