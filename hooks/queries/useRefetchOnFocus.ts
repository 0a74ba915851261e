import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { shouldAutoRefetch } from '@/services/queries/createQueryClient';

const MIN_AGE_MS = 10_000;

/** A tab stays mounted, so its query is refetched when the user returns to it. `queryKey` is read once. */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  const [initialKey] = useState(queryKey);
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        {
          queryKey: initialKey,
          type: 'active',
          predicate: (query) => shouldAutoRefetch(query) && query.isStaleByTime(MIN_AGE_MS),
        },
        { cancelRefetch: false },
      );
    }, [queryClient, initialKey]),
  );
}
