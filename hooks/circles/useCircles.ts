import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { ProfileView } from '@/domain/accounts/accountViews';
import type { CircleView } from '@/domain/circles/circleSchemas';
import { useActionMutation } from '@/hooks/queries/useActionMutation';
import { PAGE_OPTIONS, usePagedQuery, type PagedQuery } from '@/hooks/queries/usePagedQuery';
import { useSession } from '@/hooks/session/useSession';
import { showToast } from '@/stores/toastStore';

export function useCirclesQuery(isEnabled = true): UseQueryResult<CircleView[], unknown> {
  return useQuery(useSession().trpc.circles.listCircles.queryOptions(undefined, { enabled: isEnabled }));
}

export function useCircleMembersQuery(circleId: string): PagedQuery<ProfileView> {
  return usePagedQuery(
    useSession().trpc.circles.listMembers.infiniteQueryOptions({ circleId }, PAGE_OPTIONS),
  );
}

export function useCircleMemberIdsQuery(circleId: string): UseQueryResult<string[], unknown> {
  const { trpc } = useSession();
  return useQuery(trpc.circles.listMemberIds.queryOptions({ circleId }, { meta: { isPersisted: false } }));
}

/** Renames the circle or, without `circleId`, creates one. The data is the circle's id. */
export function useSaveCircleMutation(circleId?: string): UseMutationResult<string, Error, string> {
  const { api, trpc, queryClient } = useSession();
  return useMutation({
    mutationFn: async (name) => {
      if (!circleId) return (await api.circles.createCircle.mutate({ name })).id;
      await api.circles.renameCircle.mutate({ circleId, name });
      return circleId;
    },
    onSuccess: () => queryClient.invalidateQueries(trpc.circles.listCircles.pathFilter()),
  });
}

export function useDeleteCircleMutation(): UseMutationResult<void, Error, string> {
  const { api, trpc, queryClient } = useSession();
  return useActionMutation({
    mutationFn: (circleId) => api.circles.deleteCircle.mutate({ circleId }),
    onSuccess: () => {
      showToast({ message: 'Circle deleted' });
      void queryClient.invalidateQueries(trpc.circles.listCircles.pathFilter());
    },
  });
}

interface MembershipChange {
  memberId: string;
  isMember: boolean;
}

export function useCircleMembershipMutation(
  circleId: string,
): UseMutationResult<void, Error, MembershipChange> {
  const { api, trpc, queryClient } = useSession();
  const mutationKey = ['circleMembership', circleId];
  function setCachedMembership({ memberId, isMember }: MembershipChange): void {
    queryClient.setQueryData(
      trpc.circles.listMemberIds.queryKey({ circleId }),
      (memberIds) =>
        memberIds && [...memberIds.filter((id) => id !== memberId), ...(isMember ? [memberId] : [])],
    );
  }
  return useActionMutation({
    mutationKey,
    scope: { id: 'circleMembership' },
    mutationFn: ({ memberId, isMember }) =>
      (isMember ? api.circles.addMember : api.circles.removeMember).mutate({ circleId, memberId }),
    onMutate: setCachedMembership,
    onRollback: (change) => setCachedMembership({ ...change, isMember: !change.isMember }),
    onSettled: () => {
      if (queryClient.isMutating({ mutationKey }) === 1)
        void queryClient.invalidateQueries(trpc.circles.pathFilter());
    },
  });
}
