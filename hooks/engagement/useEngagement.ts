import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ProfileView } from '@/domain/accounts/accountViews';
import type { CommentView, Engagement } from '@/domain/engagement/engagement';
import type { TimelineItem } from '@/domain/media/mediaViews';
import { useActionMutation } from '@/hooks/queries/useActionMutation';
import { mapPageItems, PAGE_OPTIONS, usePagedQuery, type PagedQuery } from '@/hooks/queries/usePagedQuery';
import { useSession } from '@/hooks/session/useSession';
import type { AccountSession } from '@/stores/session/createAccountSession';

/** An item's engagement is cached in its own query and in its timeline card. */
function updateCachedEngagement(
  { trpc, queryClient }: AccountSession,
  mediaId: string,
  getNext: (engagement: Engagement) => Engagement,
): void {
  queryClient.setQueryData(
    trpc.engagement.getEngagement.queryKey({ mediaId }),
    (engagement) => engagement && getNext(engagement),
  );
  queryClient.setQueriesData(
    trpc.timeline.listPosts.pathFilter(),
    mapPageItems<TimelineItem>((posts) =>
      posts.map((post) =>
        post.owner && post.engagement.mediaId === mediaId
          ? { ...post, engagement: getNext(post.engagement) }
          : post,
      ),
    ),
  );
}

async function refreshComments(session: AccountSession, mediaId: string): Promise<void> {
  const { trpc, queryClient } = session;
  const [engagement] = await Promise.all([
    // The change itself succeeded. If this read fails, the count is corrected by the next refetch.
    queryClient
      .fetchQuery({ ...trpc.engagement.getEngagement.queryOptions({ mediaId }), retry: false })
      .catch(() => null),
    queryClient.invalidateQueries(trpc.engagement.listComments.infiniteQueryFilter({ mediaId })),
  ]);
  if (engagement) updateCachedEngagement(session, mediaId, () => engagement);
}

/** The data is null for an item that cannot be liked or commented on. */
export function useEngagementQuery(mediaId: string): UseQueryResult<Engagement | null, unknown> {
  return useQuery(useSession().trpc.engagement.getEngagement.queryOptions({ mediaId }));
}

interface LikeChange {
  mediaId: string;
  isLiked: boolean;
}

export function useLikeMutation(): UseMutationResult<void, Error, LikeChange> {
  const session = useSession();
  function setCachedLike({ mediaId, isLiked }: LikeChange): void {
    updateCachedEngagement(session, mediaId, (engagement) => ({
      ...engagement,
      isLiked,
      likeCount: engagement.likeCount + Number(isLiked) - Number(engagement.isLiked),
    }));
  }
  return useActionMutation({
    scope: { id: 'likes' },
    mutationFn: (change) => session.api.engagement.setLike.mutate(change),
    onMutate: (change) => {
      void impactAsync(ImpactFeedbackStyle.Light);
      setCachedLike(change);
    },
    onRollback: (change) => setCachedLike({ ...change, isLiked: !change.isLiked }),
  });
}

export function useLikersQuery(mediaId: string): PagedQuery<ProfileView> {
  return usePagedQuery(
    useSession().trpc.engagement.listLikers.infiniteQueryOptions({ mediaId }, PAGE_OPTIONS),
  );
}

export function useCommentsQuery(mediaId: string): PagedQuery<CommentView> {
  return usePagedQuery(
    useSession().trpc.engagement.listComments.infiniteQueryOptions({ mediaId }, PAGE_OPTIONS),
  );
}

export function useAddCommentMutation(
  mediaId: string,
): UseMutationResult<void, Error, { commentId: string; text: string }> {
  const session = useSession();
  return useMutation({
    mutationFn: (comment) => session.api.engagement.addComment.mutate({ mediaId, ...comment }),
    onSuccess: () => refreshComments(session, mediaId),
  });
}

export function useDeleteCommentMutation(mediaId: string): UseMutationResult<void, Error, string> {
  const session = useSession();
  return useActionMutation({
    mutationFn: (commentId) => session.api.engagement.deleteComment.mutate({ mediaId, commentId }),
    onSuccess: () => refreshComments(session, mediaId),
  });
}

export function useSetCommentsOffMutation(mediaId: string): UseMutationResult<void, Error, boolean> {
  const session = useSession();
  return useActionMutation({
    mutationFn: (areCommentsOff) => session.api.engagement.setCommentsOff.mutate({ mediaId, areCommentsOff }),
    onSuccess: () => refreshComments(session, mediaId),
  });
}
