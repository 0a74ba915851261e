import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Query, QuerySnapshot } from 'firebase/firestore';
import { useEffect, useState } from 'react';
import { useIsOffline } from '@/hooks/ui/useIsOffline';
import { subscribeWithBackoff } from '@/services/firestore/subscribeWithBackoff';

export interface ListenerQuery<Data> {
  /** The listener's data, or until then the copy on the device. */
  data: Data | undefined;
  /** Set if the rules refused the listener. */
  error: unknown;
  /** The data may be out of date. */
  isPaused: boolean;
}

/**
 * Follows a Firestore query, and keeps its last result in the persisted cache under `cacheKey`.
 * `query` and `parseSnapshot` must keep their identity between renders.
 */
export function useListenerQuery<Data>(
  cacheKey: string,
  query: Query,
  parseSnapshot: (snapshot: QuerySnapshot) => Data,
): ListenerQuery<Data> {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const cachedData = useQuery<Data>({ queryKey: ['listener', cacheKey], queryFn: skipToken }).data;
  const [state, setState] = useState<ListenerQuery<Data>>({ data: undefined, error: null, isPaused: false });

  useEffect(() => {
    const queryKey = ['listener', cacheKey];
    return subscribeWithBackoff(query, {
      onSnapshot: (snapshot) => {
        const data = queryClient.setQueryData<Data>(queryKey, parseSnapshot(snapshot));
        setState({ data, error: null, isPaused: false });
      },
      onStale: () => setState((previous) => ({ ...previous, isPaused: true })),
      onRefused: (error) => {
        queryClient.removeQueries({ queryKey });
        setState({ data: undefined, error, isPaused: false });
      },
    });
  }, [cacheKey, query, parseSnapshot, queryClient]);

  return {
    data: state.error ? undefined : (state.data ?? cachedData),
    error: state.error,
    isPaused: state.isPaused || isOffline,
  };
}
