import type { ScoredHour } from '@stargazing/core/schemas';
import { blankHour, HOUR_FIELDS } from '@stargazing/core/scoring';
import { HOUR_MS, remembered, toIso, toMs } from '@stargazing/core/time';

type Field = Exclude<keyof ScoredHour, 'time'>;

const FIELDS = HOUR_FIELDS.filter(field => field !== 'time');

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

// Every place that was fetched on one day has the same hours.
const hourTimesFrom = remembered((_start: string): string[] => []);

/** A field that the row lacks reads as missing. */
export function unpackHours(text: string): ScoredHour[] {
  const packed = JSON.parse(text) as PackedHours;
  const times = hourTimesFrom(packed.start);
  const hours = packed.darkness.map((_, row) =>
    blankHour((times[row] ??= toIso(toMs(packed.start) + row * HOUR_MS)))
  );
  for (const field of FIELDS) {
    const values = packed[field];
    if (values) {
      fillColumn(hours, field, values);
    }
  }
  return hours;
}
