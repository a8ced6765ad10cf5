import type { ColumnType, Generated } from 'kysely';
import type { Observation, ObservationBatch } from '../../providers/types';

type ObservationColumn =
  'stationId' | 'observedAt' | 'lat' | 'lon' | 'cloudCover' | 'temp' | 'humidity';

export type StationFeed = 'reports' | 'names';

export interface StationTables {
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
