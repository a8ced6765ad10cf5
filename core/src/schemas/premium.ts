import { z } from 'zod';
import {
  boundedInteger,
  boundedNumber,
  idSchema,
  instantSchema,
  measureSchema,
} from './primitives';

export const LOCAL_TEST_RECEIPT = 'local-test-purchase';
export const WEEKLY_FIT_ALLOWANCE = 168;

export const tierSchema = z.enum(['free', 'premium']);

export const entitlementSchema = z.object({
  tier: tierSchema,
  expiresAt: instantSchema.nullable(),
  source: z.string(),
  verifiedAt: instantSchema,
  paused: z
    .literal(true)
    .optional()
    .describe('Free only because the store has not answered for 72 hours'),
});

export const receiptSchema = z.object({
  receipt: z.string('A receipt is required').trim().min(1, 'A receipt is required').max(8000),
});

export const thresholdsSchema = z.object({
  maxCloud: boundedInteger('Maximum cloud', 0, 100),
  maxMoonIllum: boundedInteger('Maximum moon illumination', 0, 100),
  maxWind: boundedNumber('Maximum wind', 0, 30),
  minDarkness: z.enum(['astro', 'nautical'], 'Minimum darkness must be astro or nautical'),
});

export const usageSchema = z.object({ personalizedUsed: z.int(), resetsAt: instantSchema });

export const fitRequestSchema = z.object({
  locationId: idSchema,
  time: z.iso.datetime({ offset: true, error: 'Time must be in ISO 8601' }),
});

/** `passes` is null where the hour lacks the value. Darkness is measured as the sun's altitude. */
export const fitSchema = z.object({
  fits: z.boolean().nullable(),
  checks: z.array(
    z.object({
      subject: z.enum(['cloud', 'moon', 'wind', 'darkness']),
      passes: z.boolean().nullable(),
      value: measureSchema,
      limit: z.number(),
    })
  ),
});

export const fitReplySchema = usageSchema.extend({ fit: fitSchema.nullable() });

export type Tier = z.infer<typeof tierSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
export type Thresholds = z.infer<typeof thresholdsSchema>;
export type Usage = z.infer<typeof usageSchema>;
export type Fit = z.infer<typeof fitSchema>;
export type FitReply = z.infer<typeof fitReplySchema>;
