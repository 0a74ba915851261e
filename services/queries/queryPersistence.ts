import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { getStorageKey } from '@/services/storage/RecordStorage';

/** Android gives AsyncStorage 6 MB in all and 2 MB a value, and the upload queue must always fit. */
export const MAX_CACHE_LENGTH = 900_000;
const MAX_PERSISTED_PAGES = 3;
const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60 * 1000;

/** The procedures that the app needs to open offline. They are kept before any other. */
const PRIORITY_PROCEDURES = ['accounts.getOwnAccount', 'timeline.listPosts'];

type DehydratedQuery = DehydratedState['queries'][number];

function getPriority({ queryKey }: DehydratedQuery): number {
  const [path] = queryKey;
  const index = PRIORITY_PROCEDURES.indexOf(Array.isArray(path) ? path.join('.') : '');
  return index === -1 ? PRIORITY_PROCEDURES.length : index;
}

function trimPages(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return data;
  return { pages: pages.slice(0, MAX_PERSISTED_PAGES), pageParams: pageParams.slice(0, MAX_PERSISTED_PAGES) };
}

/** Keeps the priority queries, then the most recent ones, up to MAX_CACHE_LENGTH characters. */
export function serializeCache(client: PersistedClient): string {
  const candidates = [...client.clientState.queries].sort(
    (first, second) =>
      getPriority(first) - getPriority(second) || second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries: DehydratedQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const { state, ...candidate } of candidates) {
    const query: DehydratedQuery = {
      ...candidate,
      state: {
        ...state,
        data: trimPages(state.data),
        status: 'success',
        error: null,
        fetchFailureReason: null,
      },
    };
    remainingLength -= JSON.stringify(query).length;
    if (remainingLength < 0) break;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export interface QueryPersistence {
  options: Omit<PersistQueryClientOptions, 'queryClient'>;
  /** Deletes the stored cache and drops any write that is still throttled. */
  clearCache: () => Promise<void>;
}

export function createQueryPersistence(accountId: string): QueryPersistence {
  const key = getStorageKey(accountId, 'queryCache');
  let isCleared = false;
  const persister = createAsyncStoragePersister({
    key,
    serialize: serializeCache,
    storage: {
      getItem: (itemKey) => AsyncStorage.getItem(itemKey),
      removeItem: (itemKey) => AsyncStorage.removeItem(itemKey),
      setItem: async (itemKey, value) => (isCleared ? undefined : AsyncStorage.setItem(itemKey, value)),
    },
  });
  return {
    options: {
      persister,
      maxAge: MAX_CACHE_AGE_MS,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.isPersisted !== false,
        shouldDehydrateMutation: () => false,
      },
    },
    clearCache: () => {
      isCleared = true;
      return AsyncStorage.removeItem(key);
    },
  };
}
