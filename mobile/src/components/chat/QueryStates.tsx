import type { ReactNode } from 'react';
import { describeError } from '@services/requestError';
import { Banner } from '@components/feedback/Banner';
import { Skeleton } from '@components/feedback/Skeleton';
import { ErrorState } from '@components/feedback/StateViews';

interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => unknown;
}

export function SavedCopyBanner({ query }: { query: Loadable<unknown> }) {
  return query.error ? (
    <Banner
      kind="warning"
      title="Not up to date"
      message={describeError(query.error)}
      action={{ label: 'Retry', onPress: query.refetch, busy: query.isFetching }}
    />
  ) : null;
}

interface QueryStatesProps<Data> {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}

/** A skeleton, an error with Retry, or the data: under a banner if it could not be refreshed. */
export function QueryStates<Data>({ query, children }: QueryStatesProps<Data>) {
  if (query.data === undefined) {
    return query.error ? (
      <ErrorState error={query.error} onRetry={query.refetch} retrying={query.isFetching} />
    ) : (
      <Skeleton lines={2} />
    );
  }
  return (
    <>
      <SavedCopyBanner query={query} />
      {children(query.data)}
    </>
  );
}
