import type { DataTag, QueryKey } from '@tanstack/react-query';
import { queryClient } from '../queryClient';

/** The start of every chat query's key. */
export const CHAT_KEY = ['chat'];

/** Starts afresh, since a fetch that is already under way may have been answered too early. */
export async function fetchAgain(queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/**
 * Applies news from the socket to a query. A fetch under way would overwrite the edit, so it is
 * made again afterwards, and must therefore be safe to repeat.
 */
export function editQuery<Data>(
  queryKey: DataTag<QueryKey, Data, Error>,
  edit: (data: Data) => Data
): void {
  const query = queryClient.getQueryCache().find({ queryKey });
  const apply = () =>
    queryClient.setQueryData<Data>(queryKey as QueryKey, data => data && edit(data));
  const refetch = () => queryClient.invalidateQueries({ queryKey });
  // Data that is missing, or that failed to load, lacks more than this one edit.
  const isCurrent = query?.state.status === 'success';
  if (query?.state.fetchStatus === 'fetching') {
    query.promise?.then<unknown, void>(isCurrent ? apply : refetch, () => {});
  } else if (!isCurrent) {
    void refetch();
  }
  apply();
}
