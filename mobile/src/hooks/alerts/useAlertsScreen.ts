import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { ALERTS_KEY, historyQuery, refreshAlertQueries } from '@services/alerts/alertsApi';
import { queryClient } from '@services/queryClient';
import { useAlertRules } from './useAlertRules';
import { useLocations } from '@hooks/sites/useLocations';
import { useNotificationPermission } from './useNotificationPermission';

export function useAlertsScreen() {
  const sites = useLocations();
  const rules = useAlertRules();
  const history = useQuery(historyQuery);
  const notifications = useNotificationPermission();
  const refresh = useMutation({
    mutationFn: () => Promise.all([sites.refetch(), refreshAlertQueries()]),
  });

  // A tab stays mounted, so coming back to it would otherwise show what it showed before.
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey: [ALERTS_KEY], stale: true, type: 'active' },
        { cancelRefetch: false }
      );
    }, [])
  );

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
