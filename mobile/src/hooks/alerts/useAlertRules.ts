import { useMutation, useQuery } from '@tanstack/react-query';
import { DEFAULT_RULE, type AlertRule, type RuleSettings } from '@stargazing/core/alerts';
import { putRule, refreshAlertQueries, rulesQuery } from '@services/alerts/alertsApi';
import { queryClient } from '@services/queryClient';
import { askForNotifications } from './useNotificationPermission';

export const useAlertRules = () => useQuery(rulesQuery);

export function settingsOf(rule: AlertRule | undefined): RuleSettings {
  const { minScore, minRunHours, quietStart, quietEnd, enabled } = rule ?? DEFAULT_RULE;
  return { minScore, minRunHours, quietStart, quietEnd, enabled };
}

/** Saves a site's rule. Turning it on also asks for notifications; it is saved whatever the answer. */
export const useSaveRule = (locationId: string, stored: AlertRule | undefined) =>
  useMutation({
    scope: { id: `alert-rule ${locationId}` },
    mutationFn: (settings: RuleSettings) => putRule(locationId, settings),
    onMutate({ enabled }) {
      if (enabled && !stored?.enabled) {
        void askForNotifications();
      }
    },
    onSuccess(saved) {
      queryClient.setQueryData<AlertRule[]>(rulesQuery.queryKey, (rules = []) => [
        ...rules.filter(rule => rule.locationId !== locationId),
        saved,
      ]);
      void refreshAlertQueries();
    },
  });
