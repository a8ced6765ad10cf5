import { alertEventSchema } from '@stargazing/core/alerts';
import { queryOptions } from '@tanstack/react-query';
import { api } from '../http';
import { queryClient } from '../queryClient';
import { ALERTS_KEY } from './alertQueries';

const historySchema = alertEventSchema.array();

export const alertHistoryQuery = queryOptions({
  queryKey: [...ALERTS_KEY, 'history'],
  queryFn: () => api.get('/alerts', historySchema),
  meta: { savedAs: historySchema },
});

export const refreshAlertHistory = (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: alertHistoryQuery.queryKey });
