import { blockedPersonSchema } from '@stargazing/core/chat';
import { queryOptions } from '@tanstack/react-query';
import { api } from '../http';
import { CHAT_KEY } from './liveQueries';

const blockedPeopleSchema = blockedPersonSchema.array();

export const blockedPeopleQuery = queryOptions({
  queryKey: [...CHAT_KEY, 'blocked'],
  queryFn: () => api.get('/blocks', blockedPeopleSchema),
  staleTime: 0,
  meta: { savedAs: blockedPeopleSchema },
});

export const block = (profileId: string) => api.put(`/blocks/${profileId}`);
export const unblock = (profileId: string) => api.delete(`/blocks/${profileId}`);
