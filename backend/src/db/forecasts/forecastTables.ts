import type { Generated } from 'kysely';

export interface ForecastTables {
  /** A row exists from the first attempt; `fetchedAt` and `hours` are null until one succeeds. */
  forecasts: {
    placeKey: number;
    fetchedAt: string | null;
    elevation: number | null;
    /** Every field of every scored hour, packed. */
    hours: string | null;
    /** When background work may fetch again: after the hour, a backoff or a pause. */
    dueAt: string;
    /** When a person who is waiting may try again after a failure. */
    retryAt: string;
    aerosolDueAt: string;
    leasedUntil: string | null;
    failures: Generated<number>;
  };
}
