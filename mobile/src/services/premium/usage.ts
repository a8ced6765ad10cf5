import { usageSchema, type Usage } from '@stargazing/core/schemas';
import { queryOptions } from '@tanstack/react-query';
import { api } from '../http';
import { queryClient } from '../queryClient';

/** How much of this week's Personal fit allowance is used. */
export const usageQuery = queryOptions({
  queryKey: ['usage'],
  queryFn: () => api.get('/usage', usageSchema),
  meta: { savedAs: usageSchema },
});

export const refreshUsage = (): Promise<void> => queryClient.invalidateQueries(usageQuery);

/** Replies can overtake each other, but within a week the count only rises. */
export function keepUsage(usage: Usage): void {
  queryClient.setQueryData(usageQuery.queryKey, known =>
    known?.resetsAt === usage.resetsAt && known.personalizedUsed > usage.personalizedUsed
      ? known
      : usage
  );
}
