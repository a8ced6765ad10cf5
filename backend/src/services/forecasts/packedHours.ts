import type { ScoredHour } from '@stargazing/core/schemas';
import { blankHour } from '@stargazing/core/scoring';
import { HOUR_MS, toIso, toMs } from '@stargazing/core/time';

type Field = Exclude<keyof ScoredHour, 'time'>;

const FIELDS = Object.keys(blankHour('')).filter(field => field !== 'time') as Field[];

/**
 * Consecutive hours as one list per field, a quarter of the size of a list of hours. A row lacks
 * the fields that are missing in every hour, and those that were added after it was stored.
 */
type PackedHours = { start: string; darkness: unknown[] } & {
  [Name in Field]?: ScoredHour[Name][];
};

export function packHours(hours: readonly ScoredHour[]): string {
  const columns = FIELDS.filter(field => hours.some(hour => hour[field] !== null)).map(field => [
    field,
    hours.map(hour => hour[field]),
  ]);
  return JSON.stringify({ start: hours[0]?.time, ...Object.fromEntries(columns) });
}

function fillColumn<Name extends Field>(
  hours: ScoredHour[],
  field: Name,
  values: ScoredHour[Name][]
) {
  for (let row = 0; row < hours.length; row++) {
    hours[row]![field] = values[row]!;
  }
}

/** A field that the row lacks reads as missing. */
export function unpackHours(text: string): ScoredHour[] {
  const packed = JSON.parse(text) as PackedHours;
  const start = toMs(packed.start);
  const hours = packed.darkness.map((_, row) => blankHour(toIso(start + row * HOUR_MS)));
  for (const field of FIELDS) {
    const values = packed[field];
    if (values) {
      fillColumn(hours, field, values);
    }
  }
  return hours;
}
