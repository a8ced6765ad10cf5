import { z } from 'zod';
import { instantSchema, measureSchema, spanSchema } from './primitives';

export const verdictSchema = z.enum(['go', 'maybe', 'no']);
/** In order of how surely each spoils a night. */
export const cautionSchema = z.enum([
  'thunder',
  'rain',
  'fog',
  'smoke',
  'dust',
  'visibility',
  'cloudier',
  'gusts',
  'haze',
  'models',
]);
const scoreFactorSchema = z.enum(['cloud', 'moon', 'wind', 'dew', 'twilight']);
export const cloudLevelSchema = z.enum(['low', 'mid', 'high']);

/** What a station cannot see of the site's sky. */
export const blindSpotSchema = z.enum(['high-cloud', 'mid-and-high-cloud', 'below-site']);

/** What a fresh report nearby warns of, for the current hour and the next. */
export const observationSchema = z.object({
  stationName: z.string(),
  cautions: z.array(cautionSchema),
  weather: z.array(z.string()).describe('The present-weather groups behind the cautions'),
  visibility: measureSchema.describe('Given when it is under 3 km'),
  endsAt: instantSchema.describe('When the report becomes too old to count'),
});

/** Kept apart from its sentence, which depends on the reader's units and clock. */
const reasonSchema = z.object({
  cause: z.enum([
    ...scoreFactorSchema.options,
    ...cautionSchema.options,
    'nothing',
    'moon-only',
    'not-fully-dark',
    'brief',
    'short-window',
    'short-night',
    'above-cloud',
    'daylight',
    'over',
    'no-data',
  ]),
  cloudLevel: cloudLevelSchema.optional(),
  timing: z.enum(['before', 'after']).optional().describe('When it strikes, next to the window'),
  at: instantSchema.optional().describe('When the Moon rises or sets, if that is the cause'),
  isPartial: z
    .boolean()
    .optional()
    .describe('The cloud covers less than three quarters of the sky'),
  also: scoreFactorSchema.optional().describe('A second cause, when it takes two'),
  reported: z
    .array(z.string())
    .optional()
    .describe("Present when the cause is a station's report: its weather groups"),
  blindSpot: blindSpotSchema
    .optional()
    .describe('Present when `bestScore` counts a station that the verdict does not'),
});

const dewOnsetSchema = z.object({ from: instantSchema, frost: z.boolean() });

/** What a night's remaining hours add up to. */
export const judgementSchema = z.object({
  verdict: verdictSchema.nullable(),
  bestScore: measureSchema,
  bestHour: instantSchema.nullable(),
  bestHourCatch: z
    .enum([...cautionSchema.options, 'wind'])
    .nullable()
    .default(null)
    .describe('The worst weather in the best hour, which its score does not show'),
  window: spanSchema
    .nullable()
    .describe('An end that the sun or the Moon decides is to the minute'),
  reason: reasonSchema,
  goodHours: measureSchema
    .default(null)
    .describe('How long it scores 70 or more with no caution, to a tenth of an hour'),
  darkHours: measureSchema
    .default(null)
    .describe('How much of `goodHours` is fully dark and moonless'),
  cautions: z.array(cautionSchema),
  hasGaps: z.boolean().describe('Some dark hours have no score'),
  coldest: z.object({ feelsLike: z.number(), at: instantSchema }).nullable(),
  windowDew: dewOnsetSchema.nullable(),
  nightDew: dewOnsetSchema.nullable(),
  clear: z
    .array(spanSchema)
    .nullable()
    .default(null)
    .describe('When it is dark and clear, with no weather in the way. The Moon may be up'),
  prime: z.array(spanSchema).describe('When it is clear, fully dark and moonless'),
});

/** Only what changes. A default here would wipe the value that stands. */
export const judgementChangesSchema = judgementSchema
  .extend({
    bestHourCatch: judgementSchema.shape.bestHourCatch.unwrap(),
    goodHours: judgementSchema.shape.goodHours.unwrap(),
    darkHours: judgementSchema.shape.darkHours.unwrap(),
    clear: judgementSchema.shape.clear.unwrap(),
  })
  .partial();

export type Verdict = z.infer<typeof verdictSchema>;
export type Caution = z.infer<typeof cautionSchema>;
export type ScoreFactor = z.infer<typeof scoreFactorSchema>;
export type CloudLevel = z.infer<typeof cloudLevelSchema>;
export type Reason = z.infer<typeof reasonSchema>;
export type DewOnset = z.infer<typeof dewOnsetSchema>;
export type Judgement = z.infer<typeof judgementSchema>;
export type BlindSpot = z.infer<typeof blindSpotSchema>;
export type Observation = z.infer<typeof observationSchema>;
