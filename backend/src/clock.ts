/** The one source of the time, in milliseconds since the epoch, so that a test can move it. */
export interface Clock {
  now(): number;
}

export const systemClock: Clock = { now: () => Date.now() };

/** How far apart two backends' clocks may be. A stored time further ahead came from a wrong clock. */
export const CLOCK_SKEW_MS = 60_000;
