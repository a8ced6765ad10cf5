import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { SiteViewState } from '@hooks/forecast/useSiteView';
import { useAppNavigation } from '@navigation/routes';
import { isUnreachable } from '@services/requestError';
import { Screen } from '@components/layout/Screen';
import { Skeleton } from '@components/feedback/Skeleton';
import { EmptyState, ErrorState, OfflineState } from '@components/feedback/StateViews';

/** What Forecast and Hour Detail show while they have no forecast. */
export function ForecastUnavailable({ isGone, error, refresh, refreshing }: SiteViewState) {
  const navigation = useAppNavigation();
  const retry = { onRetry: refresh, retrying: refreshing };
  return (
    <Screen>
      {isGone ? (
        <EmptyState
          icon={MapPinOff}
          title="This site is not in your list"
          message="It may have been deleted."
          action={{ label: 'Go back', onPress: () => navigation.popToTop() }}
        />
      ) : isUnreachable(error) ? (
        <OfflineState title="No forecast yet — connect to load." {...retry} />
      ) : error ? (
        <ErrorState error={error} title="No forecast yet" {...retry} />
      ) : (
        <Skeleton label="Loading the forecast" lines={4} />
      )}
    </Screen>
  );
}
