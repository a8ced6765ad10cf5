import type { Clock } from '../../src/clock';

export interface TestClock extends Clock {
  set(time: number | string): void;
  advance(ms: number): void;
}

/** A Wednesday afternoon in Europe, before a long night with a new moon. */
export const TEST_START = '2026-11-11T14:00:00.000Z';

/** Stands still unless it is moved, or made `ticking`. */
export function createTestClock(start: number | string = TEST_START, { ticking = false } = {}) {
  const elapsed = () => (ticking ? Math.round(performance.now()) : 0);
  let base = 0;
  const clock: TestClock = {
    now: () => base + elapsed(),
    set: time => void (base = new Date(time).getTime() - elapsed()),
    advance: ms => void (base += ms),
  };
  clock.set(start);
  return clock;
}
