import type { IsoSpan } from '../schemas';
import { remembered } from './remembered';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** From `start` up to, but not including, `end`, in milliseconds since the epoch. */
export interface Span {
  start: number;
  end: number;
}

// Every forecast names the same few hundred hours, and reading and writing them is slow.
export const toIso = remembered((time: number) => new Date(time).toISOString());
export const toMs = remembered((iso: string) => Date.parse(iso));

export const toSpan = (span: IsoSpan): Span => ({ start: toMs(span.start), end: toMs(span.end) });
export const toIsoSpan = (span: Span): IsoSpan => ({
  start: toIso(span.start),
  end: toIso(span.end),
});

export const floorToHour = (time: number): number => Math.floor(time / HOUR_MS) * HOUR_MS;
export const ceilToHour = (time: number): number => Math.ceil(time / HOUR_MS) * HOUR_MS;
export const roundToMinute = (time: number): number => Math.round(time / MINUTE_MS) * MINUTE_MS;

export const durationOf = ({ start, end }: Span): number => end - start;
export const totalDurationOf = (spans: readonly Span[]): number =>
  spans.reduce((sum, span) => sum + durationOf(span), 0);
export const middleOf = ({ start, end }: Span): number => (start + end) / 2;

/** A span that is missing lasts no time. */
export const hoursOfSpan = (span: Span | null): number => (span ? durationOf(span) / HOUR_MS : 0);

export const spanHolds = (span: Span, time: number): boolean =>
  time >= span.start && time < span.end;

export function overlapOf(a: Span, b: Span): Span | null {
  const [start, end] = [Math.max(a.start, b.start), Math.min(a.end, b.end)];
  return start < end ? { start, end } : null;
}

/** Splits consecutive hours into the unbroken runs that pass a test. */
export function runsOf<T>(hours: readonly T[], passes: (hour: T) => boolean): [T, ...T[]][] {
  const runs: [T, ...T[]][] = [];
  let run: [T, ...T[]] | null = null;
  for (const hour of hours) {
    if (!passes(hour)) {
      run = null;
    } else if (run) {
      run.push(hour);
    } else {
      run = [hour];
      runs.push(run);
    }
  }
  return runs;
}

export function spanOfRun(run: readonly [{ time: string }, ...{ time: string }[]]): IsoSpan {
  return { start: run[0].time, end: toIso(toMs(run[0].time) + run.length * HOUR_MS) };
}
