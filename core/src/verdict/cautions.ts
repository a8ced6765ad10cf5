import { agreementOf, transparencyOf } from '../estimates';
import type { Caution } from '../schemas';
import type { BlendedHour } from '../stations';

export const RAIN_CAUTION_PERCENT = 30;
export const GUST_CAUTION = 12;
const FOG_VISIBILITY_M = 1000;

/** In order of how surely each spoils a night. */
export const CAUTIONS: readonly Caution[] = ['rain', 'fog', 'gusts', 'haze', 'models'];

/** What the score cannot see. */
export function cautionsOf(hour: BlendedHour, elevation: number | null): Caution[] {
  // Weather in a valley under the site says nothing about the site.
  const observed = hour.blend?.blindSpot === 'below-site' ? undefined : hour.blend;
  const applies: Record<Caution, boolean | undefined> = {
    rain: (hour.precipProb ?? 0) >= RAIN_CAUTION_PERCENT || observed?.precipitation,
    fog: (hour.visibility ?? Infinity) < FOG_VISIBILITY_M || observed?.fog,
    gusts: (hour.windGust ?? 0) > GUST_CAUTION,
    haze: transparencyOf(hour, elevation)?.rating === 'poor',
    models: agreementOf(hour)?.level === 'disagree',
  };
  return CAUTIONS.filter(caution => applies[caution]);
}

const NOTABLE_GUST = 8;
const NOTABLE_GUST_EXCESS = 4;

/** Gusts are worth showing when they earn a caution, or are brisk and well above the wind. */
export function gustsMatter({ windGust, windSpeed }: Pick<BlendedHour, 'windGust' | 'windSpeed'>) {
  const gust = windGust ?? 0;
  return (
    gust > GUST_CAUTION || (gust >= NOTABLE_GUST && gust - (windSpeed ?? 0) >= NOTABLE_GUST_EXCESS)
  );
}
