import {
  WEATHER_MEASURES,
  type Coordinates,
  type ScoredHour,
  type WeatherHour,
  type WeatherMeasures,
} from '../schemas';
import { skyAt } from '../sky';
import { toMs } from '../time';
import { darknessOf } from './darkness';
import { scoreOf } from './score';

const MISSING_WEATHER: WeatherHour = {
  time: '',
  ...(Object.fromEntries(WEATHER_MEASURES.map(name => [name, null])) as WeatherMeasures),
  modelCloud: [],
};

const BLANK_HOUR: ScoredHour = {
  ...MISSING_WEATHER,
  sunAlt: 0,
  moonAlt: 0,
  moonIllum: 0,
  darkness: 'day',
  score: null,
};

export const missingWeather = (time: string): WeatherHour => ({ ...MISSING_WEATHER, time });

/** Has every field, to be filled in: adding fields to so wide an object is ten times slower. */
export const blankHour = (time: string): ScoredHour => ({ ...BLANK_HOUR, time });

export function scoreHour(weather: WeatherHour, place: Coordinates): ScoredHour {
  const { sunAlt, moonAlt, moonIllum } = skyAt(place, toMs(weather.time));
  const sky = { sunAlt, moonAlt, moonIllum, darkness: darknessOf(sunAlt) };
  const hour: ScoredHour = Object.assign(blankHour(weather.time), weather, sky);
  hour.score = scoreOf(hour);
  return hour;
}

export const scoreHours = (hours: readonly WeatherHour[], place: Coordinates): ScoredHour[] =>
  hours.map(hour => scoreHour(hour, place));
