import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { alertHistoryQuery } from '@services/alerts/alertHistory';
import { refreshAlertQueries, refreshStaleAlertQueries } from '@services/alerts/alertQueries';
import { markAlertsRead } from '@services/alerts/announcements';
import { useUnreadAlertCount } from './useUnopenedAlerts';
import { useAlertRules } from './useAlertRules';
import { useLocations } from '@hooks/sites/useLocations';

export function useAlertsScreen() {
  const sites = useLocations();
  const rules = useAlertRules();
  const history = useQuery(alertHistoryQuery);
  const refresh = useMutation({
    mutationFn: () => Promise.all([sites.refetch(), refreshAlertQueries()]),
  });

  // A tab stays mounted, so coming back to it would otherwise show what it showed before.
  useFocusEffect(useCallback(() => void refreshStaleAlertQueries(), []));

  const isReading = useIsFocused() && history.data !== undefined;
  const unreadCount = useUnreadAlertCount();
  useEffect(() => {
    if (isReading && unreadCount > 0) {
      void markAlertsRead();
    }
  }, [isReading, unreadCount]);

  const rows =
    rules.data &&
    sites.data?.map(site => ({ site, rule: rules.data.find(rule => rule.locationId === site.id) }));
  const hasRuleOn = !!rows?.some(({ rule }) => rule?.enabled);
  return {
    rows,
    hasRuleOn,
    history: history.data?.filter(event => sites.data?.some(({ id }) => id === event.locationId)),
    historyFailed: history.isError,
    error: sites.error ?? rules.error ?? history.error,
    refresh: refresh.mutate,
    refreshing: refresh.isPending,
  };
}
