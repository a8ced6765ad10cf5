import type { WeatherHour } from '../schemas';

export type Condition =
  | 'clear'
  | 'partly-cloudy'
  | 'overcast'
  | 'fog'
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

const SNOW_AT_OR_BELOW = 0.5;

type Sky = Pick<WeatherHour, 'weatherCode' | 'cloudTotal'>;

/** Dry weather goes by our own cloud figure, so that the icon never contradicts the score. */
export function conditionOf({ weatherCode, cloudTotal }: Sky): Condition | null {
  const wet = WMO_CODES.find(([, codes]) => weatherCode !== null && codes.includes(weatherCode));
  if (wet) {
    return wet[0];
  }
  if (cloudTotal === null) {
    return null;
  }
  return cloudTotal <= 20 ? 'clear' : cloudTotal < 75 ? 'partly-cloudy' : 'overcast';
}

/** What would fall: by the weather code when it names something, else by the temperature. */
export function precipitationKindOf(weather: Sky & Pick<WeatherHour, 'temp'>): 'rain' | 'snow' {
  const condition = conditionOf({ weatherCode: weather.weatherCode, cloudTotal: null });
  if (condition === null || condition === 'fog') {
    return weather.temp !== null && weather.temp <= SNOW_AT_OR_BELOW ? 'snow' : 'rain';
  }
  return condition === 'snow' ? 'snow' : 'rain';
}
