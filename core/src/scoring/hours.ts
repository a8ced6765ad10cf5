import type { Coordinates, ScoredHour, WeatherHour } from '../schemas';
import { skyAt } from '../sky';
import { toMs } from '../time';
import { darknessOf } from './darkness';
import { scoreOf } from './score';

export function scoreHour(weather: WeatherHour, place: Coordinates): ScoredHour {
  const { sunAlt, moonAlt, moonIllum } = skyAt(place, toMs(weather.time));
  // Spelled out because spreading an object this wide is several times slower.
  const hour: ScoredHour = {
    time: weather.time,
    cloudTotal: weather.cloudTotal,
    cloudLow: weather.cloudLow,
    cloudMid: weather.cloudMid,
    cloudHigh: weather.cloudHigh,
    modelCloud: weather.modelCloud,
    temp: weather.temp,
    dewPoint: weather.dewPoint,
    humidity: weather.humidity,
    windSpeed: weather.windSpeed,
    windGust: weather.windGust,
    windDirection: weather.windDirection,
    jetWind: weather.jetWind,
    precipProb: weather.precipProb,
    precipitation: weather.precipitation,
    weatherCode: weather.weatherCode,
    visibility: weather.visibility,
    aerosolDepth: weather.aerosolDepth,
    sunAlt,
    moonAlt,
    moonIllum,
    darkness: darknessOf(sunAlt),
    score: null,
  };
  hour.score = scoreOf(hour);
  return hour;
}

export const scoreHours = (hours: readonly WeatherHour[], place: Coordinates): ScoredHour[] =>
  hours.map(hour => scoreHour(hour, place));

export const missingWeather = (time: string): WeatherHour => ({
  time,
  cloudTotal: null,
  cloudLow: null,
  cloudMid: null,
  cloudHigh: null,
  modelCloud: [],
  temp: null,
  dewPoint: null,
  humidity: null,
  windSpeed: null,
  windGust: null,
  windDirection: null,
  jetWind: null,
  precipProb: null,
  precipitation: null,
  weatherCode: null,
  visibility: null,
  aerosolDepth: null,
});
