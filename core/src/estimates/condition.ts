import type { Hour, Observation, WeatherHour } from '../schemas';

export type Condition =
  | 'clear'
  | 'partly-cloudy'
  | 'overcast'
  | 'cloud-below'
  | 'poor-visibility'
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
  'cloud-below': 'Cloud below',
  'poor-visibility': 'Poor visibility',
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
// About 75% humidity. Fog needs nearly 100%, so this leaves room for the forecast's error.
const TOO_DRY_FOR_FOG = 4;
// With this much cloud under a summit, the models' fog is that cloud and not the site's air.
const DECK_COVER = 50;

type Sky = Pick<WeatherHour, 'weatherCode' | 'cloudTotal'> &
  Partial<
    Pick<
      Hour,
      'visibility' | 'temp' | 'dewPoint' | 'cloudAbove' | 'cloudBelow' | 'blend' | 'observed'
    >
  >;

/** The fog or wet weather that a WMO code names. Null for a dry code. */
export const codedConditionOf = (weatherCode: number | null): Condition | null =>
  CONDITION_BY_CODE.get(weatherCode ?? 0) ?? null;

/** Whether thick air would be fog, and not rain, snow, or the dust and smoke of dry air. */
export function couldBeFog({ weatherCode, temp = null, dewPoint = null }: Sky): boolean {
  const coded = codedConditionOf(weatherCode);
  const isDry = temp !== null && dewPoint !== null && temp - dewPoint > TOO_DRY_FOR_FOG;
  return coded ? coded === 'fog' : !isDry;
}

/** The values that differ over a summit. Null where the height leaves no cloud behind. */
export function skyAboveSummit(sky: Sky) {
  const { cloudAbove = null, cloudBelow, cloudTotal, blend, weatherCode } = sky;
  if (cloudAbove === null || cloudTotal === null) {
    return null;
  }
  // A station that sees the site's sky keeps its half of the blend.
  const above =
    blend && !blend.blindSpot ? Math.round((cloudAbove + blend.stationCloud) / 2) : cloudAbove;
  const isFogCode = codedConditionOf(weatherCode) === 'fog';
  const overDeck = (cloudBelow ?? 0) >= DECK_COVER && {
    visibility: null,
    weatherCode: isFogCode ? null : weatherCode,
  };
  return above < cloudTotal ? { ...overDeck, cloudTotal: above } : null;
}

function observedCondition({ cautions, weather }: Observation): Condition | undefined {
  const worst = (['thunder', 'rain', 'fog', 'smoke', 'dust', 'visibility'] as const).find(kind =>
    cautions.includes(kind)
  );
  if (worst === 'visibility') {
    return 'poor-visibility';
  }
  return worst === 'rain' && weather.some(group => /SN|SG/.test(group)) ? 'snow' : worst;
}

/** Dry weather goes by our own cloud figure, so that the icon never contradicts the score. */
function plainConditionOf(sky: Sky): Condition | null {
  const { weatherCode, cloudTotal, visibility, observed } = sky;
  const named = (observed && observedCondition(observed)) ?? codedConditionOf(weatherCode);
  if (named) {
    return named;
  }
  if ((visibility ?? Infinity) < FOG_VISIBILITY_M) {
    return couldBeFog(sky) ? 'fog' : 'poor-visibility';
  }
  if (cloudTotal === null) {
    return null;
  }
  if (cloudTotal <= CLEAR_MAX_CLOUD) {
    return 'clear';
  }
  return cloudTotal < OVERCAST_FROM ? 'partly-cloudy' : 'overcast';
}

/** The weather in a word or two. A summit under a clear sky is not overcast. */
export function conditionOf(sky: Sky): Condition | null {
  const condition = plainConditionOf(sky);
  const above = condition !== 'clear' && skyAboveSummit(sky);
  return above && plainConditionOf({ ...sky, ...above }) === 'clear' ? 'cloud-below' : condition;
}

/** Whether a station nearby reports rain or snow, whatever the forecast chance of it. */
export const isReportedFalling = ({ observed }: Pick<Sky, 'observed'>): boolean =>
  !!observed?.cautions.includes('rain');

/** What would fall: by the station or the weather code when they name it, else by the temperature. */
export function precipitationKindOf(weather: Sky & Pick<WeatherHour, 'temp'>): 'rain' | 'snow' {
  const condition = isReportedFalling(weather)
    ? conditionOf(weather)
    : codedConditionOf(weather.weatherCode);
  if (condition === null || condition === 'fog') {
    return weather.temp !== null && weather.temp <= SNOW_AT_OR_BELOW ? 'snow' : 'rain';
  }
  return condition === 'snow' ? 'snow' : 'rain';
}
