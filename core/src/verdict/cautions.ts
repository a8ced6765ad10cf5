import {
  agreementOf,
  codedConditionOf,
  couldBeFog,
  extinctionOf,
  FOG_VISIBILITY_M,
  POOR_EXTINCTION,
} from '../estimates';
import { cautionSchema, type Caution } from '../schemas';
import { GALE_WIND } from '../scoring';
import type { BlendedHour } from '../stations';

export const RAIN_CAUTION_PERCENT = 30;
export const GUST_CAUTION = 12;
const RAIN_CAUTION_MM = 1;
const RAIN_LIKELY_PERCENT = 70;
const BLINDING_VISIBILITY_M = 300;

/** In order of how surely each spoils a night. */
export const CAUTIONS: readonly Caution[] = cautionSchema.options;

/** Each caution that any of the lists holds, once and in order. */
export function mergeCautions(lists: readonly (readonly Caution[] | undefined)[]): Caution[] {
  const raised = lists.filter(list => list?.length);
  return raised.length > 0
    ? CAUTIONS.filter(kind => raised.some(list => list?.includes(kind)))
    : [];
}

export function forecastCautionsOf(hour: BlendedHour, elevation: number | null): Caution[] {
  const coded = codedConditionOf(hour.weatherCode);
  const isFalling = coded !== null && coded !== 'fog';
  const isThick = (hour.visibility ?? Infinity) < FOG_VISIBILITY_M;
  const cautions: Caution[] = [];
  if (coded === 'thunder') {
    cautions.push('thunder');
  }
  if (
    isFalling ||
    (hour.precipProb ?? 0) >= RAIN_CAUTION_PERCENT ||
    (hour.precipitation ?? 0) >= RAIN_CAUTION_MM
  ) {
    cautions.push('rain');
  }
  if (isThick || coded === 'fog') {
    cautions.push(couldBeFog(hour) ? 'fog' : 'visibility');
  }
  if ((hour.windGust ?? 0) > GUST_CAUTION) {
    cautions.push('gusts');
  }
  if ((extinctionOf(hour.aerosolDepth, elevation) ?? 0) >= POOR_EXTINCTION) {
    cautions.push('haze');
  }
  if (agreementOf(hour)?.level === 'disagree') {
    cautions.push('models');
  }
  return cautions;
}

/** What the score cannot see, from the forecast and from a station nearby. */
export function cautionsOf(hour: BlendedHour, elevation: number | null): Caution[] {
  const forecast = forecastCautionsOf(hour, elevation);
  return hour.observed || hour.average
    ? mergeCautions([forecast, hour.observed?.cautions, hour.average?.cautions])
    : forecast;
}

export type RulingWeather = Caution | 'wind';

/** The forecast weather in which nobody should go out, whatever the score. */
export function forecastRulesOut(hour: BlendedHour): RulingWeather | null {
  if (codedConditionOf(hour.weatherCode) === 'thunder') {
    return 'thunder';
  }
  if ((hour.precipProb ?? 0) >= RAIN_LIKELY_PERCENT) {
    return 'rain';
  }
  if ((hour.visibility ?? Infinity) < BLINDING_VISIBILITY_M) {
    return couldBeFog(hour) ? 'fog' : 'visibility';
  }
  return (hour.windSpeed ?? 0) > GALE_WIND ? 'wind' : null;
}

/** The same, as a station nearby reports it. */
export function stationRulesOut({ observed }: BlendedHour): RulingWeather | null {
  if (!observed) {
    return null;
  }
  const isBlinding = (observed.visibility ?? Infinity) < BLINDING_VISIBILITY_M;
  const [worst = null] = mergeCautions([observed.cautions]);
  return isBlinding || worst === 'thunder' ? worst : null;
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
