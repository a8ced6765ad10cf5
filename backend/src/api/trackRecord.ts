import { z } from 'zod';
import { idSchema } from '@stargazing/core/schemas';
import { overallTrackRecordSchema, trackRecordSchema } from '@stargazing/core/trackRecord';
import { siteOf } from '../services/accounts/people';
import type { TrackRecords } from '../services/trackRecord/trackRecords';
import type { Api } from './access';

export function siteTrackRecordRoutes(api: Api, trackRecords: TrackRecords): void {
  api.get(
    '/locations/:id/track-record',
    {
      schema: {
        summary: "How a site's cloud forecasts of the last 60 days compare with its station",
        params: z.object({ id: idSchema }),
        response: { 200: trackRecordSchema },
      },
    },
    ({ person, params }) => trackRecords.ofSite(siteOf(person, params.id))
  );
}

export function overallTrackRecordRoutes(api: Api, trackRecords: TrackRecords): void {
  api.get(
    '/health/track-record',
    {
      schema: {
        summary: 'The track record of all watched places together',
        description: 'Worked out at most once an hour.',
        response: { 200: overallTrackRecordSchema },
      },
    },
    trackRecords.overall
  );
}
