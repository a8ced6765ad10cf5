import { HOUR_MS } from '@stargazing/core/time';
import { z } from 'zod';
import { measured, PLAUSIBLE } from '../measures';
import { ProviderError } from '../providerError';
import type { Variable } from './variables';

const MAX_HOURS = 24 * 20;

// Checked by `measured` when read, so that one bad value costs an hour and not the reply.
const columnSchema = z.custom<unknown[]>(Array.isArray);

const replySchema = z.object({
  elevation: z.unknown().optional(),
  utc_offset_seconds: z.number().default(0),
  hourly_units: z.record(z.string(), z.string()),
  hourly: z.object({ time: columnSchema }).catchall(columnSchema),
});

/** A variable's value for the hour that starts at `time`, in our units. */
export type Column = (time: number) => number | null;

export interface HourlyTable {
  elevation: number | null;
  times: number[];
  has(variable: Variable, model?: string): boolean;
  column(variable: Variable, model?: string): Column;
}

const keyOf = ({ name }: Variable, model?: string) => (model ? `${name}_${model}` : name);

/** Reads one place's reply. Its rows must be consecutive whole hours. */
export function readHourlyTable(reply: unknown): HourlyTable {
  const parsed = replySchema.safeParse(reply);
  if (!parsed.success) {
    throw new ProviderError('malformed', 'The reply is not an hourly forecast');
  }
  const { elevation, hourly, hourly_units: units, utc_offset_seconds: offset } = parsed.data;
  const times = hourly.time.map(stamp =>
    typeof stamp === 'number' ? stamp * 1000 : Date.parse(`${stamp}Z`) - offset * 1000
  );
  const start = times[0] ?? NaN;
  const isHourly = times.every((time, row) => time === start + row * HOUR_MS);
  if (!isHourly || new Date(start).getTime() % HOUR_MS !== 0 || times.length > MAX_HOURS) {
    throw new ProviderError('malformed', 'The reply does not hold consecutive hours');
  }

  function column(variable: Variable, model?: string): Column {
    const key = keyOf(variable, model);
    const values = hourly[key];
    if (!values?.some(value => value !== null)) {
      return () => null;
    }
    const unit = units[key] ?? '';
    const convert = Object.hasOwn(variable.units, unit) && variable.units[unit];
    if (!convert || values.length !== times.length) {
      throw new ProviderError('malformed', `The reply's ${key} has the wrong unit or length`);
    }
    const rowsLater = variable.isStampedAtEnd ? 1 : 0;
    return time => {
      const value = values[(time - start) / HOUR_MS + rowsLater];
      return typeof value === 'number' ? measured(convert(value), variable.plausible) : null;
    };
  }

  return {
    elevation: measured(elevation, PLAUSIBLE.elevation),
    times,
    has: (variable, model) => keyOf(variable, model) in hourly,
    column,
  };
}
