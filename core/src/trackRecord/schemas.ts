import { z } from 'zod';
import { CLOUD_MODELS } from '../schemas';

export const LEAD_HOURS = [6, 24, 48] as const;
export const TRACK_RECORD_DAYS = 60;

/** Two eighths of the sky: a station's "few clouds" is clear, and its "scattered" is not. */
export const CLEAR_UP_TO_PERCENT = 25;

const tallySchema = z.object({
  hours: z.int().describe('Hours with both a forecast and a report from a station that could see'),
  forecastClear: z.int().describe(`Of those, forecast at ${CLEAR_UP_TO_PERCENT}% cloud or less`),
  rightlyClear: z.int().describe('Forecast clear, and reported clear'),
  rightlyCloudy: z.int().describe('Forecast cloudy, and reported cloudy'),
  totalError: z
    .number()
    .describe('Points of cloud between forecast and report, summed over the hours'),
});

const leadRecordSchema = z.object({
  leadHours: z.literal(LEAD_HOURS),
  forecast: tallySchema,
  models: z.array(tallySchema).describe(`In the order ${CLOUD_MODELS.join(', ')}`),
  baseline: z
    .object({ forecast: tallySchema, likeToday: tallySchema })
    .describe('Our forecast and "tomorrow is like today", on the hours that both cover'),
});

export const trackRecordSchema = z.object({
  isWatched: z
    .boolean()
    .describe('The site has an enabled alert rule, so its record is being kept'),
  leads: z.array(leadRecordSchema),
});

export const overallTrackRecordSchema = z.object({
  places: z.int(),
  leads: z.array(leadRecordSchema),
});

export type LeadHours = (typeof LEAD_HOURS)[number];
export type Tally = z.infer<typeof tallySchema>;
export type LeadRecord = z.infer<typeof leadRecordSchema>;
export type TrackRecord = z.infer<typeof trackRecordSchema>;
export type OverallTrackRecord = z.infer<typeof overallTrackRecordSchema>;
