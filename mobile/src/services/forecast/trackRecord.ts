import type { Location } from '@stargazing/core/schemas';
import { trackRecordSchema } from '@stargazing/core/trackRecord';
import { queryOptions } from '@tanstack/react-query';
import { api } from '../http';
import { forgetQueriesUnder } from '../queryClient';

const keyOfSite = (locationId: string) => ['track-record', locationId];

export const trackRecordQuery = ({ id, lat, lon }: Location) =>
  queryOptions({
    // The record is the place's, and the Current row moves.
    queryKey: [...keyOfSite(id), lat.toFixed(2), lon.toFixed(2)],
    queryFn: () => api.get(`/locations/${id}/track-record`, trackRecordSchema),
    // It also says whether the site has an alert, which may have been turned on a moment ago.
    staleTime: 0,
    meta: { savedAs: trackRecordSchema },
  });

/** The Current row has one for each place where it was opened, and their keys say where. */
export const forgetTrackRecords = (locationId: string): Promise<void> =>
  forgetQueriesUnder(keyOfSite(locationId));
