import { z } from 'zod';
import { instantSchema, measureSchema } from './primitives';

const cloudLayerSchema = z.object({
  cover: z.enum(['FEW', 'SCT', 'BKN', 'OVC', 'VV']),
  base: measureSchema.describe('Metres above the station'),
});

/** One observation, in %, °C, m/s, m and degrees. Null is not reported. */
const stationReportSchema = z.object({
  stationId: z.string(),
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  elevation: measureSchema,
  observedAt: instantSchema,
  cloudCover: measureSchema,
  clearCode: z.enum(['SKC', 'CLR', 'NCD', 'NSC', 'CAVOK']).nullable(),
  layers: z.array(cloudLayerSchema),
  temp: measureSchema,
  dewPoint: measureSchema,
  humidity: measureSchema,
  windSpeed: measureSchema,
  windGust: measureSchema,
  windDirection: measureSchema,
  visibility: measureSchema,
  visibilityIsMinimum: z.boolean().describe('The report says "this far or more"'),
  weather: z.array(z.string()).describe('Present-weather groups, such as -SHRA or FZFG'),
  raw: z.string(),
});

const blendStatusSchema = z.enum([
  'blended',
  'too-far',
  'too-old',
  'no-cloud',
  'no-forecast',
  'hour-passed',
]);

const cloudCheckSchema = z.object({
  time: instantSchema,
  observed: z.number(),
  forecast: z.number(),
  comparable: z.boolean().describe("False when the station could not see the site's sky"),
});

export const stationSchema = stationReportSchema.extend({
  distanceKm: z.number(),
  bearing: z.number().describe('Degrees from north, seen from the site'),
  blended: z.boolean(),
  blendStatus: blendStatusSchema,
  blendEndsAt: instantSchema.nullable(),
  history: z.array(cloudCheckSchema).describe('Up to 6 hours, oldest first'),
});

export type CloudLayer = z.infer<typeof cloudLayerSchema>;
export type StationReport = z.infer<typeof stationReportSchema>;
export type BlendStatus = z.infer<typeof blendStatusSchema>;
export type CloudCheck = z.infer<typeof cloudCheckSchema>;
export type Station = z.infer<typeof stationSchema>;
