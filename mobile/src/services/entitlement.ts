import { entitlementSchema } from '@stargazing/core/schemas';
import { queryOptions } from '@tanstack/react-query';
import { api } from './http';

export const entitlementQuery = queryOptions({
  queryKey: ['entitlement'],
  queryFn: () => api.get('/entitlement', entitlementSchema),
});
