import { trackRecordSchema } from '@stargazing/core/trackRecord';
import { queryOptions } from '@tanstack/react-query';
import { api } from '../http';

export const trackRecordQuery = (locationId: string) =>
  queryOptions({
    queryKey: ['track-record', locationId],
    queryFn: () => api.get(`/locations/${locationId}/track-record`, trackRecordSchema),
    // It also says whether the site has an alert, which may have been turned on a moment ago.
    staleTime: 0,
    meta: { savedAs: trackRecordSchema },
  });
