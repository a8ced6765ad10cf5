import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY_MS, MINUTE_MS } from '@stargazing/core/time';
import { QueryClient, type Query } from '@tanstack/react-query';
import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';
import { useSession } from '@store/session';
import { QUERY_KEY_PREFIX, savedQueryKeys } from './deviceStorage';

/** Raise this only when saved replies can no longer be read: it drops them all. */
const CACHE_FORMAT = '1';
const KEEP_SAVED_MS = 14 * DAY_MS;

const isSaved = (query: Pick<Query, 'meta'>) => query.meta?.persist !== false;
const ignoreFailure = () => {};

/** False for a query that was removed while its write was waiting. */
const isInMemory = (key: string): boolean =>
  queryClient.getQueryCache().get(key.slice(QUERY_KEY_PREFIX.length + 1)) !== undefined;

// One entry per query, read only when a screen first asks for it. The cache is a convenience, so
// an entry that cannot be read or written is done without.
const persister = experimental_createQueryPersister({
  prefix: QUERY_KEY_PREFIX,
  buster: CACHE_FORMAT,
  maxAge: KEEP_SAVED_MS,
  // An entry that was not in memory has missed every invalidation.
  refetchOnRestore: 'always',
  filters: { predicate: isSaved },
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
  if (!isSaved(event.query)) {
    return;
  }
  if (event.type === 'updated' && event.action.type === 'success' && event.action.manual) {
    void persister.persistQuery(event.query);
  } else if (event.type === 'removed') {
    AsyncStorage.removeItem(`${QUERY_KEY_PREFIX}-${event.query.queryHash}`).catch(ignoreFailure);
  }
});

export const pruneSavedQueries = (): Promise<void> => persister.persisterGc().catch(ignoreFailure);

/** Forgets every reply, but keeps in memory those that are the same for everyone. */
export async function forgetQueries(): Promise<void> {
  queryClient.removeQueries({ predicate: query => query.meta?.public !== true });
  await savedQueryKeys()
    .then(keys => AsyncStorage.multiRemove(keys))
    .catch(ignoreFailure);
}
