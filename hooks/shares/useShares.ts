import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { MediaWithOwner } from '@/domain/media/mediaViews';
import { useActionMutation } from '@/hooks/queries/useActionMutation';
import { PAGE_OPTIONS, usePagedQuery, type PagedQuery } from '@/hooks/queries/usePagedQuery';
import { useSession } from '@/hooks/session/useSession';
import type { ApiOutputs } from '@/services/api/createApiClient';
import { showToast } from '@/stores/toastStore';

export interface Repost {
  mediaId: string;
  source: MediaWithOwner | null;
}

export function useRecipientAccessQuery(
  mediaId: string,
  accountId: string,
): UseQueryResult<ApiOutputs['shares']['checkRecipient'], unknown> {
  return useQuery(
    useSession().trpc.shares.checkRecipient.queryOptions(
      { mediaId, accountId },
      { gcTime: 0, meta: { isPersisted: false } },
    ),
  );
}

export function useShareToCircleMutation(
  mediaId: string,
): UseMutationResult<void, Error, { id: string; name: string }> {
  const { api } = useSession();
  return useActionMutation({
    mutationFn: ({ id }) => api.shares.shareToCircle.mutate({ mediaId, circleId: id }),
    onSuccess: (_, { name }) => showToast({ message: `Shared with ${name}` }),
  });
}

export function useAddRepostMutation(
  mediaId: string,
): UseMutationResult<void, Error, { id: string; title: string }> {
  const { api, trpc, queryClient } = useSession();
  return useActionMutation({
    mutationFn: ({ id }) => api.shares.addRepost.mutate({ mediaId, albumId: id }),
    onSuccess: (_, { title }) => {
      showToast({ message: `Added to ${title}` });
      void queryClient.invalidateQueries(trpc.shares.listReposts.pathFilter());
    },
  });
}

export function useRemoveRepostMutation(albumId: string): UseMutationResult<void, Error, string> {
  const { api, trpc, queryClient } = useSession();
  return useActionMutation({
    mutationFn: (mediaId) => api.shares.removeRepost.mutate({ albumId, mediaId }),
    onSuccess: () => queryClient.invalidateQueries(trpc.shares.listReposts.pathFilter()),
  });
}

export function useRepostsQuery(albumId: string): PagedQuery<Repost> {
  return usePagedQuery(useSession().trpc.shares.listReposts.infiniteQueryOptions({ albumId }, PAGE_OPTIONS));
}
