import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ProfileView } from '@/domain/accounts/accountViews';
import { mapPageItems } from '@/hooks/queries/usePagedQuery';
import { useSession } from '@/hooks/session/useSession';
import type { AccountSession } from '@/stores/session/createAccountSession';
import { showErrorToast } from '@/stores/toastStore';

interface FollowChange {
  accountId: string;
  isFollowing: boolean;
}

function setCachedFollow(
  { trpc, queryClient }: AccountSession,
  { accountId, isFollowing }: FollowChange,
): void {
  function updateProfile<Profile extends ProfileView>(profile: Profile): Profile {
    if (profile.id !== accountId || profile.isFollowedByViewer === isFollowing) return profile;
    return {
      ...profile,
      isFollowedByViewer: isFollowing,
      followerCount: profile.followerCount + (isFollowing ? 1 : -1),
    };
  }
  queryClient.setQueriesData<ProfileView>(
    trpc.accounts.getProfile.pathFilter(),
    (profile) => profile && updateProfile(profile),
  );
  queryClient.setQueriesData(
    trpc.search.findAccounts.pathFilter(),
    mapPageItems<ProfileView>((profiles) => profiles.map(updateProfile)),
  );
}

export function useFollowMutation(): UseMutationResult<void, Error, FollowChange> {
  const session = useSession();
  const { api, trpc, queryClient } = session;
  const mutation: UseMutationResult<void, Error, FollowChange> = useMutation({
    // Quick taps reach the server in the order in which they were made.
    scope: { id: 'follows' },
    mutationFn: ({ accountId, isFollowing }) =>
      (isFollowing ? api.follows.followAccount : api.follows.unfollowAccount).mutate({ accountId }),
    onMutate: (change) => {
      void impactAsync(ImpactFeedbackStyle.Light);
      setCachedFollow(session, change);
    },
    onError: (error, change) => {
      setCachedFollow(session, { ...change, isFollowing: !change.isFollowing });
      showErrorToast(error, () => mutation.mutate(change));
    },
    onSuccess: (_, change) => {
      setCachedFollow(session, change);
      void queryClient.invalidateQueries(trpc.timeline.pathFilter());
      void queryClient.invalidateQueries(trpc.media.pathFilter());
    },
  });
  return mutation;
}
