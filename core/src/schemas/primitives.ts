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

export const countCodePoints = (text: string): number => Array.from(text).length;

// PostgreSQL cannot store a NUL or half of a surrogate pair.
const isStorable = (text: string) =>
  Array.from(text).every(char => char !== '\0' && !/^[\ud800-\udfff]$/.test(char));

/** Text as people type it: trimmed, composed, and measured in code points. */
export function typedText(label: string, min: number, max: number) {
  const lengthRule =
    min > 0
      ? `${label} must be ${min}–${max.toLocaleString('en')} characters`
      : `${label} must be at most ${max.toLocaleString('en')} characters`;
  return z
    .string(`${label} must be text`)
    .trim()
    .normalize('NFC')
    .refine(isStorable, `${label} has a character that cannot be stored`)
    .refine(text => countCodePoints(text) >= min && countCodePoints(text) <= max, lengthRule);
}

/** A one-line name: runs of white space become one space. */
export const typedName = (label: string, min: number, max: number) =>
  z
    .string(`${label} must be text`)
    .overwrite(text => text.replace(/\s+/g, ' '))
    .pipe(typedText(label, min, max));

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
