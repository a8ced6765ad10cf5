import {
  WEATHER_MEASURES,
  type Coordinates,
  type Hour,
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

export const HOUR_FIELDS = Object.keys(BLANK_HOUR) as (keyof ScoredHour)[];

/**
 * A reply compresses 1 KB smaller when the values that a cell repeats, and those that seldom
 * change, stand together.
 */
const FIRST_IN_REPLY: (keyof Hour)[][] = [
  ['time', 'score', 'moonIllum', 'weatherCode', 'cloudTotal', 'modelCloud'],
  ['darkness', 'precipitation', 'utcOffsetMinutes', 'cloudAbove', 'cloudBelow', 'cloudTop'],
  ['aerosolDepth', 'jetWind', 'temp', 'windSpeed', 'humidity', 'precipProb'],
];

/** With room for what is added when a forecast is read, so that every hour has one shape. */
const WIDEST_HOUR = {
  ...Object.fromEntries(FIRST_IN_REPLY.flat().map(field => [field, null])),
  ...BLANK_HOUR,
  utcOffsetMinutes: undefined,
  blend: undefined,
  observed: undefined,
};

export const missingWeather = (time: string): WeatherHour => ({ ...MISSING_WEATHER, time });

/** Has every field, to be filled in: adding fields to so wide an object is ten times slower. */
export const blankHour = (time: string): ScoredHour => ({ ...WIDEST_HOUR, time });

/** A changed copy. A spread would give each copy its own shape, which slows all that read hours. */
export const hourWith = <Kind extends ScoredHour>(
  hour: Kind,
  changes: Partial<NoInfer<Kind>>
): Kind => Object.assign(blankHour(hour.time), hour, changes);

export function scoreHour(weather: WeatherHour, place: Coordinates): ScoredHour {
  const { sunAlt, moonAlt, moonIllum } = skyAt(place, toMs(weather.time));
  const sky = { sunAlt, moonAlt, moonIllum, darkness: darknessOf(sunAlt) };
  const hour: ScoredHour = Object.assign(blankHour(weather.time), weather, sky);
  hour.score = scoreOf(hour);
  return hour;
}

export const scoreHours = (hours: readonly WeatherHour[], place: Coordinates): ScoredHour[] =>
  hours.map(hour => scoreHour(hour, place));
