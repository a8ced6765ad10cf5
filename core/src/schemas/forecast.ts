import { z } from 'zod';
import { hourSchema } from './hour';
import {
  cautionSchema,
  judgementChangesSchema,
  judgementSchema,
  observationSchema,
} from './judgement';
import { tierSchema } from './premium';
import {
  idSchema,
  instantSchema,
  measureSchema,
  nightDateSchema,
  utcOffsetsSchema,
} from './primitives';
import { stationSchema } from './station';

export const forecastQuerySchema = z.object({
  locationId: idSchema,
  refresh: z.stringbool().default(false),
});

const cellWeatherSchema = z.object({
  temp: measureSchema,
  windSpeed: measureSchema,
  humidity: measureSchema,
  precipProb: measureSchema,
});

const blockWeatherSchema = hourSchema
  .pick({
    darkness: true,
    dewPoint: true,
    windGust: true,
    windDirection: true,
    weatherCode: true,
    cloudTotal: true,
    cloudLow: true,
    cloudMid: true,
    cloudHigh: true,
    cloudAbove: true,
    cloudBelow: true,
    visibility: true,
  })
  .extend({
    cautions: z.array(cautionSchema).optional().describe("The forecast's, in any of its hours"),
    hasGaps: z.boolean().optional().describe('Some of its hours have no cloud figure'),
  });

const cellSchema = z.object({
  start: instantSchema,
  score: measureSchema,
  hour: hourSchema,
  weather: cellWeatherSchema,
  block: blockWeatherSchema.optional().describe("A free cell's other values, over its 3 hours"),
  observed: observationSchema.optional().describe("A station's warning for any of a block's hours"),
  withoutStation: z
    .object({ score: measureSchema, hour: hourSchema, block: blockWeatherSchema.optional() })
    .optional()
    .describe('Present on the blended cell: what it becomes when the blend ends'),
});

const dayWeatherSchema = z.object({
  high: measureSchema,
  low: measureSchema,
  precipProb: measureSchema,
  weatherCode: measureSchema,
  cloudTotal: measureSchema,
});

const nightSchema = judgementSchema.extend({
  date: nightDateSchema,
  weather: dayWeatherSchema,
  revisions: z
    .array(judgementChangesSchema.extend({ from: instantSchema }))
    .describe(
      'What changes in the judgement as hours pass, so that a saved copy stays right. With Premium, for tonight only: later nights can be judged from their cells'
    ),
  cells: z.array(cellSchema),
});

const refreshProblemSchema = z.enum(['provider-failing', 'server-budget', 'personal-share']);

/** Why the places that have an alert rule cannot all be kept fresh. */
export const watchProblemSchema = z.enum(['over-budget', 'key-refused']);

export const forecastSchema = z.object({
  fetchedAt: instantSchema,
  tier: tierSchema,
  elevation: measureSchema,
  modelGround: z.number().optional().describe("On a summit: the height of the models' ground"),
  refreshProblem: refreshProblemSchema.optional().describe('Why these hours are not newer'),
  utcOffsets: utcOffsetsSchema,
  now: hourSchema,
  station: stationSchema.nullable(),
  morningCells: z
    .array(cellSchema)
    .default([])
    .describe('From the next hour to the noon at which `nights` begin, for a copy read offline'),
  nights: z.array(nightSchema),
});

export type CellWeather = z.infer<typeof cellWeatherSchema>;
export type BlockWeather = z.infer<typeof blockWeatherSchema>;
export type Cell = z.infer<typeof cellSchema>;
export type DayWeather = z.infer<typeof dayWeatherSchema>;
export type Night = z.infer<typeof nightSchema>;
export type RefreshProblem = z.infer<typeof refreshProblemSchema>;
export type WatchProblem = z.infer<typeof watchProblemSchema>;
export type Forecast = z.infer<typeof forecastSchema>;
