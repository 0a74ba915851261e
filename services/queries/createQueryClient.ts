import { QueryCache, QueryClient } from '@tanstack/react-query';
import { getApiErrorCode, isConnectionError, isUnavailableError } from '@/services/api/apiErrors';

const CACHE_TIME_MS = 24 * 60 * 60 * 1000;
const MAX_RETRY_DELAY_MS = 10_000;
const MAX_AUTO_REFETCH_PAGES = 5;

function shouldRetryQuery(failureCount: number, error: unknown): boolean {
  if (isConnectionError(error)) return true;
  const code = getApiErrorCode(error);
  return (code === null || code === 'INTERNAL_SERVER_ERROR') && failureCount < 1;
}

/** A paged query refetches every loaded page in turn, which is too slow to start unasked for a long list. */
export function shouldAutoRefetch({ state }: { state: { data?: unknown } }): boolean {
  const pages = (state.data as { pages?: unknown[] } | null | undefined)?.pages ?? [];
  return pages.length <= MAX_AUTO_REFETCH_PAGES;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => {
        if (isUnavailableError(error)) query.setState({ data: undefined });
      },
    }),
    defaultOptions: {
      queries: {
        gcTime: CACHE_TIME_MS,
        retry: shouldRetryQuery,
        retryDelay: (attemptIndex) => Math.min(1000 * 2 ** attemptIndex, MAX_RETRY_DELAY_MS),
        refetchOnWindowFocus: shouldAutoRefetch,
        refetchOnReconnect: shouldAutoRefetch,
      },
      // Offline, a mutation fails at once and says so. Only the queues wait for a connection.
      mutations: { networkMode: 'always' },
    },
  });
}
