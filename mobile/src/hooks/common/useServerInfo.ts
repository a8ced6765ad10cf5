import { serverInfoSchema, type ServerInfo } from '@stargazing/core/schemas';
import { useQuery } from '@tanstack/react-query';
import { api } from '@services/http';

/** Which stand-ins the server runs with, once that is known. */
export function useServerInfo(): ServerInfo | undefined {
  return useQuery({
    queryKey: ['about'],
    queryFn: () => api.get('/about', serverInfoSchema),
    meta: { public: true },
  }).data;
}
