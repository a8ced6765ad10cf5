import { fitReplySchema, type Hour } from '@stargazing/core/schemas';
import { queryOptions } from '@tanstack/react-query';
import type { z } from 'zod';
import { api } from '../http';
import { queryClient } from '../queryClient';
import { keepUsage } from './usage';

/** What the server charges for, once. */
export interface FetchedHour {
  locationId: string;
  hour: Hour;
  fetchedAt: string;
}

/** Null until the hour has been asked for. Its `fit` is null if the allowance was used up. */
const receiptSchema = fitReplySchema.pick({ fit: true }).nullable();

/** The device's record that an hour is paid for. Reading it asks the server nothing. */
export const fitReceiptQuery = ({ locationId, hour, fetchedAt }: FetchedHour) =>
  queryOptions({
    // Saved keys end in the cloud cover. The models' own stays the same as a station blend ends.
    queryKey: [
      'personalFit',
      locationId,
      hour.time,
      fetchedAt,
      hour.blend?.modelCloud ?? hour.cloudTotal,
    ],
    queryFn: ({ queryKey }) =>
      queryClient.getQueryData<z.infer<typeof receiptSchema>>(queryKey) ?? null,
    staleTime: Infinity,
    meta: { savedAs: receiptSchema },
  });

/** Spends one of the week's allowance, unless the server has already charged for this hour. */
export async function payForFit(wanted: FetchedHour): Promise<void> {
  const body = { locationId: wanted.locationId, time: wanted.hour.time };
  const { fit, ...usage } = await api.post('/personal-fit', body, fitReplySchema);
  keepUsage(usage);
  queryClient.setQueryData(fitReceiptQuery(wanted).queryKey, { fit });
}
