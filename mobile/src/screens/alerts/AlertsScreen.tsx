import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useCallback } from 'react';
import { Platform } from 'react-native';
import { AlertHistory } from '@components/alerts/AlertHistory';
import { RuleCard } from '@components/alerts/RuleCard';
import { Banner } from '@components/feedback/Banner';
import { IconButton } from '@components/controls/IconButton';
import { Screen } from '@components/layout/Screen';
import { SectionHeading } from '@components/layout/SectionHeading';
import { Skeleton } from '@components/feedback/Skeleton';
import { EmptyState, ErrorState } from '@components/feedback/StateViews';
import { Text } from '@components/content/Text';
import { useAlertsScreen } from '@hooks/alerts/useAlertsScreen';
import type { ScreenProps } from '@navigation/routes';
import { useHeader } from '@navigation/useHeader';
import { describeError } from '@services/requestError';

const DELIVERY_NOTE =
  Platform.OS === 'web'
    ? 'In a browser, alerts arrive while this page is open, or when you next open it.'
    : 'Alerts arrive at once while the app is open. When it is closed, your phone chooses when to check, so one can come late.';

export function AlertsScreen({ navigation }: ScreenProps<'Alerts'>) {
  const alerts = useAlertsScreen();
  const { rows, history, error, refresh, refreshing, turnOnNotifications } = alerts;
  useHeader({
    headerRight: useCallback(
      () => (
        <IconButton icon={RefreshCw} label="Refresh alerts" busy={refreshing} onPress={refresh} />
      ),
      [refresh, refreshing]
    ),
  });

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
      {alerts.notificationsOff && (
        <Banner
          kind="warning"
          icon={BellOff}
          message={
            turnOnNotifications
              ? 'Without notifications, alerts show only while the app is open.'
              : "Alerts show only on this page. Allow notifications in the browser's site settings."
          }
          action={
            turnOnNotifications ? { label: 'Allow', onPress: turnOnNotifications } : undefined
          }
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
          <SectionHeading title="Rules" small />
          {rows.map(({ site, rule }) => (
            <RuleCard
              key={site.id}
              site={site}
              rule={rule}
              notificationsOff={alerts.notificationsOff}
              onEdit={() => navigation.navigate('AlertRule', { locationId: site.id })}
            />
          ))}
          <Text variant="caption" tone="soft">
            {DELIVERY_NOTE}
          </Text>
          {(history || !alerts.historyFailed) && <SectionHeading title="History" small />}
          {history && (
            <AlertHistory
              events={history}
              onOpen={({ locationId, night }) =>
                navigation.navigate('Forecast', { locationId, night })
              }
            />
          )}
          {!history && !alerts.historyFailed && <Skeleton cards={1} label="Loading history" />}
        </>
      )}
    </Screen>
  );
}
