import { useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useActionMutation } from '@/hooks/queries/useActionMutation';
import { useSession } from '@/hooks/session/useSession';
import type { ApiClient } from '@/services/api/createApiClient';
import { showToast } from '@/stores/toastStore';

const POLL_INTERVAL_MS = 2000;

interface RenditionChange {
  sendRequest: (api: ApiClient['renditions']) => Promise<void>;
  successMessage: string;
}

/** Changes how one of the member's posted items is shown, then refetches whatever shows it. */
export function useRenditionMutation(): UseMutationResult<void, Error, RenditionChange> {
  const { api, trpc, queryClient } = useSession();
  return useActionMutation({
    mutationFn: ({ sendRequest }) => sendRequest(api.renditions),
    onSuccess: (_, { successMessage }) => {
      showToast({ message: successMessage });
      return queryClient.invalidateQueries(trpc.media.pathFilter());
    },
  });
}

/** Polls an item whose renditions are being replaced, and refetches the lists once they are. */
export function useRenderCompletion(mediaId: string): void {
  const { trpc, queryClient } = useSession();
  const { data, isFetchedAfterMount } = useQuery(
    trpc.media.getMedia.queryOptions({ mediaId }, { refetchInterval: POLL_INTERVAL_MS }),
  );
  const isFinished = isFetchedAfterMount && data?.media.ownerDetails?.renderState !== 'updating';
  useEffect(() => {
    if (isFinished) void queryClient.invalidateQueries(trpc.media.pathFilter());
  }, [isFinished, queryClient, trpc]);
}
