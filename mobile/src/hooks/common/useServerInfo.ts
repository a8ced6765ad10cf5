import type { ServerInfo } from '@stargazing/core/schemas';
import { useQuery } from '@tanstack/react-query';
import { serverInfoQuery } from '@services/serverInfo';

/** Which stand-ins the server runs with, once that is known. */
export const useServerInfo = (): ServerInfo | undefined => useQuery(serverInfoQuery).data;
