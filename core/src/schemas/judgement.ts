import { z } from 'zod';
import { instantSchema, measureSchema, spanSchema } from './primitives';

export const verdictSchema = z.enum(['go', 'maybe', 'no']);
const cautionSchema = z.enum(['rain', 'fog', 'gusts', 'haze', 'models']);
const scoreFactorSchema = z.enum(['cloud', 'moon', 'wind', 'dew', 'twilight']);
const cloudLevelSchema = z.enum(['low', 'mid', 'high']);

/** Kept apart from its sentence, which depends on the reader's units and clock. */
const reasonSchema = z.object({
  cause: z.enum([
    ...scoreFactorSchema.options,
    ...cautionSchema.options,
    'nothing',
    'moon-only',
    'brief',
    'daylight',
    'over',
    'no-data',
  ]),
  cloudLevel: cloudLevelSchema.optional(),
  timing: z.enum(['before', 'after']).optional().describe('When it strikes, next to the window'),
});

const dewOnsetSchema = z.object({ from: instantSchema, frost: z.boolean() });

/** What a night's remaining hours add up to. */
export const judgementSchema = z.object({
  verdict: verdictSchema.nullable(),
  bestScore: measureSchema,
  bestHour: instantSchema.nullable(),
  window: spanSchema.nullable(),
  reason: reasonSchema,
  cautions: z.array(cautionSchema),
  hasGaps: z.boolean().describe('Some dark hours have no score'),
  coldest: z.object({ feelsLike: z.number(), at: instantSchema }).nullable(),
  windowDew: dewOnsetSchema.nullable(),
  nightDew: dewOnsetSchema.nullable(),
  prime: z.array(spanSchema).describe('Hours that are clear, fully dark and moonless'),
});

export type Verdict = z.infer<typeof verdictSchema>;
export type Caution = z.infer<typeof cautionSchema>;
export type ScoreFactor = z.infer<typeof scoreFactorSchema>;
export type CloudLevel = z.infer<typeof cloudLevelSchema>;
export type Reason = z.infer<typeof reasonSchema>;
export type DewOnset = z.infer<typeof dewOnsetSchema>;
export type Judgement = z.infer<typeof judgementSchema>;
