import { useMutation, useQuery } from '@tanstack/react-query';
import { DEFAULT_RULE, type AlertRule, type RuleSettings } from '@stargazing/core/alerts';
import { rulesQuery, saveRule } from '@services/alerts/alertRules';
import { askForNotifications } from '@services/alerts/notificationPermission';

export const useAlertRules = () => useQuery(rulesQuery);

export function settingsOf(rule: AlertRule | undefined): RuleSettings {
  const { minScore, minRunHours, quietStart, quietEnd, enabled } = rule ?? DEFAULT_RULE;
  return { minScore, minRunHours, quietStart, quietEnd, enabled };
}

/** Saves a site's rule. Turning it on also asks for notifications; it is saved whatever the answer. */
export const useSaveRule = (locationId: string, stored: AlertRule | undefined) =>
  useMutation({
    scope: { id: `alert-rule ${locationId}` },
    mutationFn: (settings: RuleSettings) => saveRule(locationId, settings),
    onMutate({ enabled }) {
      if (enabled && !stored?.enabled) {
        void askForNotifications();
      }
    },
  });
