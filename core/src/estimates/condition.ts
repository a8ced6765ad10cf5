import type { Hour, Observation, WeatherHour } from '../schemas';

export type Condition =
  | 'clear'
  | 'partly-cloudy'
  | 'overcast'
  | 'fog'
  | 'smoke'
  | 'dust'
  | 'drizzle'
  | 'rain'
  | 'freezing-rain'
  | 'snow'
  | 'thunder';

export const CONDITION_WORDS: Record<Condition, string> = {
  clear: 'Clear',
  'partly-cloudy': 'Partly cloudy',
  overcast: 'Overcast',
  fog: 'Fog',
  smoke: 'Smoke',
  dust: 'Dust',
  drizzle: 'Drizzle',
  rain: 'Rain',
  'freezing-rain': 'Freezing rain',
  snow: 'Snow',
  thunder: 'Thunderstorm',
};

const WMO_CODES: [Condition, number[]][] = [
  ['fog', [45, 48]],
  ['drizzle', [51, 53, 55]],
  ['freezing-rain', [56, 57, 66, 67]],
  ['rain', [61, 63, 65, 80, 81, 82]],
  ['snow', [71, 73, 75, 77, 85, 86]],
  ['thunder', [95, 96, 99]],
];

const CONDITION_BY_CODE = new Map(
  WMO_CODES.flatMap(([condition, codes]) => codes.map(code => [code, condition] as const))
);

export const CLEAR_MAX_CLOUD = 20;
export const FOG_VISIBILITY_M = 1000;
export const OVERCAST_FROM = 75;
const SNOW_AT_OR_BELOW = 0.5;

type Sky = Pick<WeatherHour, 'weatherCode' | 'cloudTotal'> &
  Partial<Pick<Hour, 'visibility' | 'observed'>>;

/** The fog or wet weather that a WMO code names. Null for a dry code. */
export const codedConditionOf = (weatherCode: number | null): Condition | null =>
  CONDITION_BY_CODE.get(weatherCode ?? 0) ?? null;

function observedCondition({ cautions, weather }: Observation): Condition | undefined {
  const worst = (['thunder', 'rain', 'fog', 'smoke', 'dust'] as const).find(kind =>
    cautions.includes(kind)
  );
  return worst === 'rain' && weather.some(group => /SN|SG/.test(group)) ? 'snow' : worst;
}

/** Dry weather goes by our own cloud figure, so that the icon never contradicts the score. */
export function conditionOf(sky: Sky): Condition | null {
  const { weatherCode, cloudTotal, visibility, observed } = sky;
  const named = (observed && observedCondition(observed)) ?? codedConditionOf(weatherCode);
  if (named) {
    return named;
  }
  if ((visibility ?? Infinity) < FOG_VISIBILITY_M) {
    return 'fog';
  }
  if (cloudTotal === null) {
    return null;
  }
  if (cloudTotal <= CLEAR_MAX_CLOUD) {
    return 'clear';
  }
  return cloudTotal < OVERCAST_FROM ? 'partly-cloudy' : 'overcast';
}

/** What would fall: by the weather code when it names something, else by the temperature. */
export function precipitationKindOf(weather: Sky & Pick<WeatherHour, 'temp'>): 'rain' | 'snow' {
  const condition = codedConditionOf(weather.weatherCode);
  if (condition === null || condition === 'fog') {
    return weather.temp !== null && weather.temp <= SNOW_AT_OR_BELOW ? 'snow' : 'rain';
  }
  return condition === 'snow' ? 'snow' : 'rain';
}
