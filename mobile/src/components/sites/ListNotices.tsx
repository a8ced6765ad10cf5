import type { SiteSummaries } from '@hooks/useSiteSummaries';
import { describeError } from '@services/requestError';
import { Banner } from '../Banner';
import { Skeleton } from '../Skeleton';
import { ErrorState } from '../StateViews';

/** What stands in for the list of sites, or above it, while it is loading or cannot be updated. */
export function ListNotices({ list }: { list: SiteSummaries }) {
  const { summaries, error, refresh, refreshing } = list;
  if (!summaries) {
    return error ? (
      <ErrorState error={error} onRetry={refresh} retrying={refreshing} />
    ) : (
      <Skeleton label="Loading your sites" />
    );
  }
  return error ? (
    <Banner
      kind="warning"
      title="Showing saved sites"
      message={describeError(error)}
      action={{ label: 'Retry', onPress: refresh, busy: refreshing }}
    />
  ) : null;
}
