import type { UseMutationResult } from '@tanstack/react-query';
import type { ProfileView } from '@/domain/accounts/accountViews';
import { useActionMutation } from '@/hooks/queries/useActionMutation';
import { mapPageItems, PAGE_OPTIONS, usePagedQuery, type PagedQuery } from '@/hooks/queries/usePagedQuery';
import { useSession } from '@/hooks/session/useSession';

export type FollowListName = 'listFollowers' | 'listFollowees' | 'listRequests';

export function useFollowListQuery(listName: FollowListName): PagedQuery<ProfileView> {
  return usePagedQuery(useSession().trpc.follows[listName].infiniteQueryOptions({}, PAGE_OPTIONS));
}

interface FollowerDecision {
  accountId: string;
  /** `removeFollower` also declines a request. */
  action: 'approveRequest' | 'removeFollower';
}

export function useFollowerDecisionMutation(): UseMutationResult<unknown, Error, FollowerDecision> {
  const { api, trpc, queryClient } = useSession();
  return useActionMutation({
    mutationFn: ({ accountId, action }) => api.follows[action].mutate({ accountId }),
    onSuccess: (_, { accountId, action }) => {
      const listName = action === 'approveRequest' ? 'listRequests' : 'listFollowers';
      queryClient.setQueriesData(
        trpc.follows[listName].pathFilter(),
        mapPageItems<ProfileView>((profiles) => profiles.filter(({ id }) => id !== accountId)),
      );
      void queryClient.invalidateQueries(trpc.follows.pathFilter());
      void queryClient.invalidateQueries(trpc.accounts.pathFilter());
    },
  });
}

export function useFollowApprovalMutation(): UseMutationResult<void, Error, boolean> {
  const { api, trpc, queryClient } = useSession();
  function setCachedApproval(isFollowApprovalRequired: boolean): void {
    queryClient.setQueryData(
      trpc.accounts.getOwnAccount.queryKey(),
      (account) => account && { ...account, profile: { ...account.profile, isFollowApprovalRequired } },
    );
  }
  return useActionMutation({
    scope: { id: 'followApproval' },
    mutationFn: (isRequired) => api.follows.setApprovalRequired.mutate({ isRequired }),
    onMutate: setCachedApproval,
    onRollback: (isRequired) => setCachedApproval(!isRequired),
  });
}
