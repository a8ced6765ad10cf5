import { z } from 'zod';

export const instantSchema = z.iso.datetime();
export const nightDateSchema = z.iso.date();
export const idSchema = z.uuid();
export const measureSchema = z.number().nullable();
export const spanSchema = z.object({ start: instantSchema, end: instantSchema });

/** Each offset holds from its `from` until the next one's. The first also covers earlier times. */
export const utcOffsetsSchema = z.array(z.object({ from: instantSchema, minutes: z.int() })).min(1);

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
  retryAfterSeconds: z.number().optional(),
  requestId: z.string().optional(),
});

export function boundedNumber(label: string, min: number, max: number) {
  const rule = `${label} must be a number from ${min} to ${max}`;
  return z.number(rule).min(min, rule).max(max, rule);
}

export function boundedInteger(label: string, min: number, max: number) {
  const rule = `${label} must be a whole number from ${min} to ${max}`;
  return z.int(rule).min(min, rule).max(max, rule);
}

export type IsoSpan = z.infer<typeof spanSchema>;
export type UtcOffsets = z.infer<typeof utcOffsetsSchema>;
export type ErrorBody = z.infer<typeof errorSchema>;
