import type { WeatherHour } from '../schemas';

const saturationPressure = (celsius: number) =>
  6.112 * Math.exp((17.62 * celsius) / (243.12 + celsius));

export function relativeHumidity(temp: number | null, dewPoint: number | null): number | null {
  return temp === null || dewPoint === null
    ? null
    : Math.min(100, Math.round((100 * saturationPressure(dewPoint)) / saturationPressure(temp)));
}

/** Steadman's apparent temperature without sunshine, which suits a night outdoors. */
export function feelsLike({
  temp,
  humidity,
  windSpeed,
}: Pick<WeatherHour, 'temp' | 'humidity' | 'windSpeed'>): number | null {
  if (temp === null || humidity === null || windSpeed === null) {
    return null;
  }
  const vapourPressure = (humidity / 100) * saturationPressure(temp);
  return Math.round((temp + 0.33 * vapourPressure - 0.7 * windSpeed - 4) * 10) / 10 || 0;
}
