import type { Generated } from 'kysely';

export interface ForecastTables {
  /** A row exists from the first attempt; `fetchedAt` and `hours` are null until one succeeds. */
  forecasts: {
    placeKey: number;
    fetchedAt: string | null;
    elevation: number | null;
    /** The height of the models' ground, asked for only where the place is high. */
    modelGround: number | null;
    /** Every field of every scored hour, packed. */
    hours: string | null;
    /** When background work may fetch again: after the hour, or a backoff. */
    dueAt: string;
    /** When a person who is waiting may try again after a failure. */
    retryAt: string;
    aerosolDueAt: string;
    leasedUntil: string | null;
    failures: Generated<number>;
  };
  providerCalls: { counter: string; periodStart: string; calls: number };
  personCalls: { profileId: string; periodStart: string; calls: number };
  /** Holds a row while the problem lasts. */
  providerProblems: { problem: 'key-refused' };
}
