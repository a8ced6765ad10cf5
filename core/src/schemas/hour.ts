import { z } from 'zod';
import { blindSpotSchema, cloudLevelSchema, observationSchema } from './judgement';
import { instantSchema, measureSchema } from './primitives';

export const CLOUD_MODELS = ['ECMWF', 'GFS', 'ICON'] as const;

/** One model's cloud in percent: total, low, mid, high. Positional, as it repeats 504 times. */
const modelCloudSchema = z.tuple([measureSchema, measureSchema, measureSchema, measureSchema]);

/** Null is missing. The default lets a reply that was saved before a measure existed still open. */
const measure = measureSchema.default(null);

/** The one list of weather measures, in %, °C, m/s, m, mm and degrees. */
const weatherMeasuresSchema = z.object({
  cloudTotal: measure,
  cloudLow: measure,
  cloudMid: measure,
  cloudHigh: measure,
  temp: measure,
  dewPoint: measure,
  humidity: measure,
  windSpeed: measure,
  windGust: measure,
  windDirection: measure,
  jetWind: measure.describe('The strongest wind at 300, 250 and 200 hPa'),
  precipProb: measure,
  precipitation: measure,
  weatherCode: measure.describe('WMO weather code'),
  visibility: measure,
  aerosolDepth: measure,
  cloudAbove: measure.describe('On a summit: the cloud over the site'),
  cloudBelow: measure.describe("On a summit: the cloud between the models' ground and the site"),
  cloudTop: measure.describe('On a summit: the height of the top of a cloud deck under the site'),
});

export const WEATHER_MEASURES = weatherMeasuresSchema.keyof().options;

/** The hour that starts at `time`. */
const weatherHourSchema = z.object({
  time: instantSchema,
  ...weatherMeasuresSchema.shape,
  modelCloud: z.array(modelCloudSchema).describe(`In the order ${CLOUD_MODELS.join(', ')}`),
});

const darknessSchema = z.enum(['day', 'civil', 'nautical', 'astro', 'night']);

const scoredHourSchema = weatherHourSchema.extend({
  sunAlt: z.number(),
  moonAlt: z.number(),
  moonIllum: z.number(),
  darkness: darknessSchema,
  score: measureSchema,
});

const blendSchema = z.object({
  modelCloud: z.number(),
  modelScore: measureSchema,
  stationCloud: z.number(),
  stationLevel: cloudLevelSchema.nullable().default(null),
  blindSpot: blindSpotSchema.nullable(),
  fog: z.boolean(),
  precipitation: z.boolean(),
});

export const hourSchema = scoredHourSchema.extend({
  utcOffsetMinutes: z.int(),
  blend: blendSchema.optional().describe('Present when `cloudTotal` and `score` include a station'),
  observed: observationSchema.optional(),
});

export type ModelCloud = z.infer<typeof modelCloudSchema>;
export type WeatherMeasures = z.infer<typeof weatherMeasuresSchema>;
export type WeatherMeasure = keyof WeatherMeasures;
export type WeatherHour = z.infer<typeof weatherHourSchema>;
export type Darkness = z.infer<typeof darknessSchema>;
export type ScoredHour = z.infer<typeof scoredHourSchema>;
export type Blend = z.infer<typeof blendSchema>;
export type Hour = z.infer<typeof hourSchema>;
