import { alertRuleSchema, rulePreviewSchema, type RuleSettings } from '@stargazing/core/alerts';
import { queryOptions } from '@tanstack/react-query';
import { api } from '../http';
import { queryClient } from '../queryClient';
import { ALERTS_KEY, refreshAlertQueries } from './alertQueries';

const rulesSchema = alertRuleSchema.array();

export const rulesQuery = queryOptions({
  queryKey: [...ALERTS_KEY, 'rules'],
  queryFn: () => api.get('/alert-rules', rulesSchema),
  meta: { savedAs: rulesSchema },
});

/** What a rule would do. It is a POST only to carry the settings: nothing is stored. */
export const previewQuery = (locationId: string, settings: RuleSettings) =>
  queryOptions({
    queryKey: [...ALERTS_KEY, 'preview', locationId, settings],
    async queryFn() {
      const path = `/locations/${locationId}/alert-rule/preview`;
      return { settings, ...(await api.post(path, settings, rulePreviewSchema)) };
    },
  });

export async function saveRule(locationId: string, settings: RuleSettings): Promise<void> {
  const saved = await api.put(`/locations/${locationId}/alert-rule`, settings, alertRuleSchema);
  queryClient.setQueryData(rulesQuery.queryKey, (rules = []) => [
    ...rules.filter(rule => rule.locationId !== locationId),
    saved,
  ]);
  void refreshAlertQueries();
}
