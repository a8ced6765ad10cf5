import type { SiteSummaries } from '@hooks/sites/useSiteSummaries';
import { describeError } from '@services/requestError';
import { Banner } from '@components/feedback/Banner';
import { Skeleton } from '@components/feedback/Skeleton';
import { ErrorState } from '@components/feedback/StateViews';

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
