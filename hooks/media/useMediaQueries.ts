import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { MediaView } from '@/domain/media/mediaViews';
import { PAGE_OPTIONS, usePagedQuery, type PagedQuery } from '@/hooks/queries/usePagedQuery';
import { useSession } from '@/hooks/session/useSession';
import type { ApiInputs, ApiOutputs } from '@/services/api/createApiClient';
import { shouldAutoRefetch } from '@/services/queries/createQueryClient';

/** Selects a journal, or a part of it. A list and the viewer that it opens share one cache entry. */
export type MediaFilter = Omit<ApiInputs['media']['listMedia'], 'cursor'>;

export function useMediaListQuery(filter: MediaFilter): PagedQuery<MediaView> {
  const { trpc } = useSession();
  return usePagedQuery(
    trpc.media.listMedia.infiniteQueryOptions(filter, { ...PAGE_OPTIONS, refetchOnMount: shouldAutoRefetch }),
  );
}

/** Has a cache entry of its own, since the album's list evicts pages from the shared one. */
export function useCoverChoicesQuery(filter: MediaFilter): PagedQuery<MediaView> {
  const { api, trpc } = useSession();
  return usePagedQuery({
    ...PAGE_OPTIONS,
    queryKey: [...trpc.media.listMedia.pathKey(), 'coverChoices', filter],
    queryFn: ({ pageParam }) => api.media.listMedia.query({ ...filter, cursor: pageParam }),
    initialPageParam: null as string | null,
  });
}

export function useMediaQuery(mediaId: string): UseQueryResult<ApiOutputs['media']['getMedia'], unknown> {
  return useQuery(useSession().trpc.media.getMedia.queryOptions({ mediaId }));
}
