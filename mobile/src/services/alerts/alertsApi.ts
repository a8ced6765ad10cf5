import {
  alertEventSchema,
  alertInboxSchema,
  alertRuleSchema,
  rulePreviewSchema,
  type RuleSettings,
} from '@stargazing/core/alerts';
import { api } from '@services/http';
import { queryClient } from '@services/queryClient';

export const ALERTS_KEY = 'alerts';

export const rulesQuery = {
  queryKey: [ALERTS_KEY, 'rules'],
  queryFn: () => api.get('/alert-rules', alertRuleSchema.array()),
};

export const historyQuery = {
  queryKey: [ALERTS_KEY, 'history'],
  queryFn: () => api.get('/alerts', alertEventSchema.array()),
};

export const previewQuery = (locationId: string, settings: RuleSettings) => ({
  queryKey: [ALERTS_KEY, 'preview', locationId, settings],
  queryFn: async () => ({
    settings,
    ...(await api.post(`/locations/${locationId}/alert-rule/preview`, settings, rulePreviewSchema)),
  }),
  meta: { persist: false },
});

export const refreshAlertQueries = () => queryClient.invalidateQueries({ queryKey: [ALERTS_KEY] });

export const putRule = (locationId: string, settings: RuleSettings) =>
  api.put(`/locations/${locationId}/alert-rule`, settings, alertRuleSchema);

export const fetchInbox = () => api.get('/push/inbox', alertInboxSchema);
export const acknowledge = (ids: string[]) => api.post('/push/receipts', { ids });
export const registerDevice = (pushToken: string) => api.put('/push/device', { pushToken });
