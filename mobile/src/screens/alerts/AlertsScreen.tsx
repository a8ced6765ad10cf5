import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useCallback } from 'react';
import { splitByTime, type AlertEvent } from '@stargazing/core/alerts';
import { AlertList } from '@components/alerts/AlertList';
import { AlertMailSwitch } from '@components/alerts/AlertMailSwitch';
import { BatterySaverNote } from '@components/alerts/BatterySaverNote';
import { ReachOffer } from '@components/alerts/ReachOffer';
import { RuleCard } from '@components/alerts/RuleCard';
import { Banner } from '@components/feedback/Banner';
import { IconButton } from '@components/controls/IconButton';
import { Card } from '@components/layout/Card';
import { Screen } from '@components/layout/Screen';
import { SectionHeading } from '@components/layout/SectionHeading';
import { Skeleton } from '@components/feedback/Skeleton';
import { EmptyState, ErrorState } from '@components/feedback/StateViews';
import { Text } from '@components/content/Text';
import { useAlertsScreen } from '@hooks/alerts/useAlertsScreen';
import { useNow } from '@hooks/common/useNow';
import type { ScreenProps } from '@navigation/routes';
import { useHeader } from '@navigation/useHeader';
import { readAlertsOf } from '@services/alerts/announcements';
import { describeError } from '@services/requestError';

export function AlertsScreen({ navigation }: ScreenProps<'Alerts'>) {
  const alerts = useAlertsScreen();
  const { rows, history, error, refresh, refreshing } = alerts;
  const { coming, past } = splitByTime(history ?? [], useNow());
  useHeader({
    headerRight: useCallback(
      () => (
        <IconButton icon={RefreshCw} label="Refresh alerts" busy={refreshing} onPress={refresh} />
      ),
      [refresh, refreshing]
    ),
  });

  function open({ locationId, night }: AlertEvent) {
    readAlertsOf(locationId);
    navigation.navigate('Forecast', { locationId, night });
  }

  if (!rows) {
    return (
      <Screen sky="trails">
        {error ? (
          <ErrorState error={error} onRetry={refresh} retrying={refreshing} />
        ) : (
          <Skeleton />
        )}
      </Screen>
    );
  }

  return (
    <Screen sky="trails" onRefresh={refresh} refreshing={refreshing}>
      {error && (
        <Banner
          kind="error"
          title={describeError(error)}
          message="Showing what was saved on this device."
          action={{ label: 'Retry', onPress: refresh, busy: refreshing }}
        />
      )}
      {rows.length === 0 ? (
        <EmptyState
          icon={Bell}
          title="Never miss a clear night"
          message="Add an observing site, and get an alert when its sky is worth going out for."
          action={{
            label: 'Add a site',
            icon: Plus,
            onPress: () =>
              navigation.navigate('LocationsTab', { screen: 'AddLocation', initial: false }),
          }}
        />
      ) : (
        <>
          {coming.length > 0 && <SectionHeading title="Coming up" small />}
          {coming.length > 0 && <AlertList events={coming} firstCount={3} onOpen={open} />}
          {alerts.hasRuleOn && <ReachOffer />}
          <SectionHeading title="Rules" small />
          {rows.map(({ site, rule }) => (
            <RuleCard
              key={site.id}
              site={site}
              rule={rule}
              onEdit={() => navigation.navigate('AlertRule', { locationId: site.id })}
            />
          ))}
          <AlertMailSwitch />
          {alerts.hasRuleOn && <BatterySaverNote />}
          {(history || !alerts.historyFailed) && <SectionHeading title="History" small />}
          {history && past.length === 0 && (
            <Card>
              <Text tone="soft">
                {coming.length > 0
                  ? 'No earlier alerts.'
                  : 'No alerts yet. Each one will be listed here.'}
              </Text>
            </Card>
          )}
          {past.length > 0 && <AlertList events={past} firstCount={10} onOpen={open} />}
          {!history && !alerts.historyFailed && <Skeleton cards={1} label="Loading history" />}
        </>
      )}
    </Screen>
  );
}
