import type { ColumnType, Generated } from 'kysely';
import type { Observation, ObservationBatch } from '../providers/types';

type ObservationColumn =
  'stationId' | 'observedAt' | 'lat' | 'lon' | 'cloudCover' | 'temp' | 'humidity';

export type StationFeed = 'reports' | 'names';

export interface WeatherTables {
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
  stations: { stationId: string; name: string | null };
  stationObs: Pick<Observation, ObservationColumn> & {
    details: Omit<Observation, ObservationColumn>;
  };
  stationFeeds: {
    feed: StationFeed;
    dueAt: string;
    importedAt: string | null;
    rejected: ColumnType<ObservationBatch['rejected'] | null, undefined, string>;
    /** Rises with each import that stored something. */
    version: Generated<number>;
  };
}
