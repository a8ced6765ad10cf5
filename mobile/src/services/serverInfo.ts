import { serverInfoSchema } from '@stargazing/core/schemas';
import { queryOptions } from '@tanstack/react-query';
import { api } from './http';

export const serverInfoQuery = queryOptions({
  queryKey: ['about'],
  queryFn: () => api.get('/about', serverInfoSchema),
  meta: { savedAs: serverInfoSchema, isPublic: true },
});
