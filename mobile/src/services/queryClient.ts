import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY_MS, MINUTE_MS } from '@stargazing/core/time';
import { hashKey, QueryClient, type Query, type QueryKey } from '@tanstack/react-query';
import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/react-query-persist-client';
import type { z } from 'zod';
import { useSession } from '@store/session';
import { QUERY_KEY_PREFIX, savedQueryKeys } from './device/deviceStorage';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Saves the data on the device. A saved copy is read back through this schema. */
      savedAs?: z.ZodType;
      /** The same for everyone, so it stays in memory after a sign-out. */
      isPublic?: boolean;
    };
  }
}

/** Raise this only when saved replies can no longer be read: it drops them all. */
const CACHE_FORMAT = '1';
const KEEP_SAVED_MS = 14 * DAY_MS;

const isSaved = (query: Pick<Query, 'meta'>) => query.meta?.savedAs !== undefined;
const ignoreFailure = () => {};

/** False for a query that was removed while its write was waiting. */
const isInMemory = (key: string): boolean =>
  queryClient.getQueryCache().get(key.slice(QUERY_KEY_PREFIX.length + 1)) !== undefined;

/** Gives the fields that an older release did not save their defaults, or throws. */
function readSavedQuery(text: string): PersistedQuery {
  const saved: PersistedQuery = JSON.parse(text);
  const schema = queryClient.getQueryCache().get(saved.queryHash)?.meta?.savedAs;
  return { ...saved, state: { ...saved.state, data: schema?.parse(saved.state.data) } };
}

// One entry per query, read only when a screen first asks for it. The cache is a convenience, so
// an entry that cannot be read or written is done without.
const savedQueries: Parameters<typeof experimental_createQueryPersister<string>>[0] = {
  prefix: QUERY_KEY_PREFIX,
  buster: CACHE_FORMAT,
  maxAge: KEEP_SAVED_MS,
  storage: {
    getItem: key => AsyncStorage.getItem(key),
    removeItem: key => AsyncStorage.removeItem(key),
    setItem: async (key, value) => {
      if (useSession.getState().token && isInMemory(key)) {
        await AsyncStorage.setItem(key, value).catch(ignoreFailure);
      }
    },
    entries: async () =>
      (await AsyncStorage.multiGet(await savedQueryKeys())).map(([key, value]) => [
        key,
        value ?? '',
      ]),
  },
};

const persister = experimental_createQueryPersister({
  ...savedQueries,
  deserialize: readSavedQuery,
  // An entry that was not in memory has missed every invalidation.
  refetchOnRestore: 'always',
  filters: { predicate: isSaved },
});

// Requests are always tried, so a lost connection shows as an error at once, never as a long wait.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      persister: persister.persisterFn,
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      staleTime: MINUTE_MS,
      gcTime: Infinity,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

queryClient.getQueryCache().subscribe(event => {
  const isSetByHand =
    event.type === 'updated' && event.action.type === 'success' && event.action.manual;
  if (isSetByHand && isSaved(event.query)) {
    void persister.persistQuery(event.query);
  }
});

/** Forgets one reply, even if it is saved on the device but has not been read yet. */
export function forgetQuery(queryKey: QueryKey): void {
  queryClient.removeQueries({ queryKey, exact: true });
  AsyncStorage.removeItem(`${QUERY_KEY_PREFIX}-${hashKey(queryKey)}`).catch(ignoreFailure);
}

/** Forgets every reply whose key begins with these parts, in memory and on the device. */
export async function forgetQueriesUnder(queryKey: QueryKey): Promise<void> {
  queryClient.removeQueries({ queryKey });
  // A saved key ends in the query's key as a JSON list, which here is left open.
  const start = `${QUERY_KEY_PREFIX}-${hashKey(queryKey).slice(0, -1)},`;
  await savedQueryKeys()
    .then(keys => AsyncStorage.multiRemove(keys.filter(key => key.startsWith(start))))
    .catch(ignoreFailure);
}

/** Goes by age alone: checking every entry against its schema would hold up the screen. */
export const pruneSavedQueries = (): Promise<void> =>
  experimental_createQueryPersister(savedQueries).persisterGc().catch(ignoreFailure);

/** Forgets every reply, but keeps in memory those that are the same for everyone. */
export async function forgetQueries(): Promise<void> {
  queryClient.removeQueries({ predicate: query => !query.meta?.isPublic });
  await savedQueryKeys()
    .then(keys => AsyncStorage.multiRemove(keys))
    .catch(ignoreFailure);
}
