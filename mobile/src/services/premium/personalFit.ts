import { fitReplySchema, type Hour } from '@stargazing/core/schemas';
import { queryOptions } from '@tanstack/react-query';
import { api } from '../http';
import { queryClient } from '../queryClient';
import { usageQuery } from './usage';

export const PERSONAL_FITS_KEY = ['personalFit'];

/** Asking is what spends the allowance; the server charges once per site, hour and fetch. */
export const personalFitQuery = (locationId: string, hour: Hour, fetchedAt: string) =>
  queryOptions({
    queryKey: [...PERSONAL_FITS_KEY, locationId, hour.time, fetchedAt, hour.cloudTotal],
    async queryFn() {
      const body = { locationId, time: hour.time };
      const { fit, ...usage } = await api.post('/personal-fit', body, fitReplySchema);
      queryClient.setQueryData(usageQuery.queryKey, usage);
      return { fit, personalizedUsed: usage.personalizedUsed };
    },
    staleTime: query => (query.state.data?.fit ? Infinity : 0),
    meta: { savedAs: fitReplySchema.omit({ resetsAt: true }) },
  });
