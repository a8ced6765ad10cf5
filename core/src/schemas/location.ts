import { z } from 'zod';
import { judgementSchema } from './judgement';
import {
  boundedInteger,
  boundedNumber,
  idSchema,
  instantSchema,
  nightDateSchema,
  utcOffsetsSchema,
} from './primitives';
import { typedName, typedText } from './typedText';

export const MAX_SAVED_SITES = 20;

export const coordinatesSchema = z.object({
  lat: boundedNumber('Latitude', -90, 90),
  lon: boundedNumber('Longitude', -180, 180),
});

export const siteDetailsSchema = z.object({
  name: typedName('Name', 1, 40),
  bortle: boundedInteger('Bortle class', 1, 9).nullish(),
  horizonNote: typedText('Horizon note', 0, 200).nullish(),
});

export const newLocationSchema = siteDetailsSchema.extend({
  ...coordinatesSchema.shape,
  clientId: typedText('clientId', 1, 100)
    .optional()
    .describe('A repeat with the same one returns the first site'),
});
export const locationChangesSchema = siteDetailsSchema.partial();

const nightGlanceSchema = judgementSchema
  .pick({ verdict: true, bestScore: true, goodHours: true, darkHours: true })
  .extend({ date: nightDateSchema });

const tonightSchema = judgementSchema
  .pick({
    verdict: true,
    bestScore: true,
    bestHour: true,
    bestHourCatch: true,
    window: true,
    reason: true,
    goodHours: true,
    darkHours: true,
  })
  .extend({
    date: nightDateSchema,
    fetchedAt: instantSchema,
    validUntil: instantSchema.describe('When this summary expires, even with no new weather'),
    nights: z.array(nightGlanceSchema).describe("Every night in the person's window"),
  });

export const locationSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  timezone: z.string(),
  utcOffsets: utcOffsetsSchema,
  bortle: z.int().nullable(),
  estimatedSqm: z
    .number()
    .nullable()
    .default(null)
    .describe(
      'The moonless sky overhead in mag/arcsec², from the position alone. Higher is darker'
    ),
  horizonNote: z.string().nullable(),
  isCurrent: z.boolean(),
  sortOrder: z.int(),
  createdAt: instantSchema,
  tonight: tonightSchema.nullable(),
  budgetProblem: z
    .enum(['server-budget', 'personal-share'])
    .optional()
    .describe('Present when `tonight` is null because the weather budget refused the fetch'),
});

export type Coordinates = z.infer<typeof coordinatesSchema>;
export type SiteDetails = z.infer<typeof siteDetailsSchema>;
export type NewLocation = z.infer<typeof newLocationSchema>;
export type LocationChanges = z.infer<typeof locationChangesSchema>;
export type Tonight = z.infer<typeof tonightSchema>;
export type Location = z.infer<typeof locationSchema>;
