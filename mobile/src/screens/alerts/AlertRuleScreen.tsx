import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { RuleEditor } from '@components/alerts/RuleEditor';
import { Screen } from '@components/layout/Screen';
import { Skeleton } from '@components/feedback/Skeleton';
import { EmptyState, ErrorState } from '@components/feedback/StateViews';
import { useAlertRuleScreen } from '@hooks/alerts/useAlertRuleScreen';
import type { ScreenProps } from '@navigation/routes';

export function AlertRuleScreen({ navigation, route }: ScreenProps<'AlertRule'>) {
  const { site, rule, isLoaded, error, retry, retrying } = useAlertRuleScreen(
    route.params.locationId
  );
  if (site && isLoaded) {
    return <RuleEditor key={site.id} site={site} stored={rule} />;
  }
  return (
    <Screen sky="trails">
      {site === null ? (
        <EmptyState
          icon={MapPinOff}
          status="neutral"
          title="This site is gone"
          message="It was deleted, and its alert rule with it."
          action={{ label: 'Go back', onPress: navigation.popToTop }}
        />
      ) : error ? (
        <ErrorState error={error} onRetry={retry} retrying={retrying} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
