import { thresholdsSchema, type Thresholds } from '@stargazing/core/schemas';
import { queryOptions } from '@tanstack/react-query';
import { api } from '../http';
import { queryClient } from '../queryClient';

export const thresholdsQuery = queryOptions({
  queryKey: ['thresholds'],
  queryFn: () => api.get('/thresholds', thresholdsSchema),
  meta: { savedAs: thresholdsSchema },
});

export async function saveThresholds(thresholds: Thresholds): Promise<void> {
  const accepted = await api.put('/thresholds', thresholds, thresholdsSchema);
  await queryClient.cancelQueries(thresholdsQuery);
  queryClient.setQueryData(thresholdsQuery.queryKey, accepted);
}
