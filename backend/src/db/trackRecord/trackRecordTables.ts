import type { RecordedHour } from '@stargazing/core/trackRecord';

export interface TrackRecordTables {
  /** A row for each hour would take three times the space. */
  trackDays: {
    placeKey: number;
    /** In UTC. */
    day: string;
    /** By the hour of that day, from 0 to 23. */
    hours: Record<string, RecordedHour>;
  };
}
