import { useMutation, useQuery } from '@tanstack/react-query';
import { DEFAULT_RULE, type AlertRule, type RuleSettings } from '@stargazing/core/alerts';
import { rulesQuery, saveRule } from '@services/alerts/alertRules';
import { askForNotifications } from '@services/alerts/notificationPermission';

export const useAlertRules = () => useQuery(rulesQuery);

/** A site with no rule has the usual one, turned off. */
export function settingsOf(rule: AlertRule | undefined): RuleSettings {
  if (!rule) {
    return { ...DEFAULT_RULE, enabled: false };
  }
  const { minScore, minRunHours, ignoreMoon, quietStart, quietEnd, remind, enabled } = rule;
  return { minScore, minRunHours, ignoreMoon, quietStart, quietEnd, remind, enabled };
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
