import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { alertHistoryQuery } from '@services/alerts/alertHistory';
import { refreshAlertQueries, refreshStaleAlertQueries } from '@services/alerts/alertQueries';
import { useAlertRules } from './useAlertRules';
import { useLocations } from '@hooks/sites/useLocations';
import { useNotificationPermission } from './useNotificationPermission';

export function useAlertsScreen() {
  const sites = useLocations();
  const rules = useAlertRules();
  const history = useQuery(alertHistoryQuery);
  const notifications = useNotificationPermission();
  const refresh = useMutation({
    mutationFn: () => Promise.all([sites.refetch(), refreshAlertQueries()]),
  });

  // A tab stays mounted, so coming back to it would otherwise show what it showed before.
  useFocusEffect(useCallback(() => void refreshStaleAlertQueries(), []));

  const rows =
    rules.data &&
    sites.data?.map(site => ({ site, rule: rules.data.find(rule => rule.locationId === site.id) }));
  return {
    rows,
    history: history.data,
    historyFailed: history.isError,
    error: sites.error ?? rules.error ?? history.error,
    notificationsOff: notifications.areOff && !!rows?.some(({ rule }) => rule?.enabled),
    turnOnNotifications: notifications.turnOn,
    refresh: refresh.mutate,
    refreshing: refresh.isPending,
  };
}
