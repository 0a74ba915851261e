import { type UseMutationResult } from '@tanstack/react-query';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { FollowStatus, ProfileView } from '@/domain/accounts/accountViews';
import { useEnablePush } from '@/hooks/notifications/usePush';
import { useActionMutation } from '@/hooks/queries/useActionMutation';
import { mapPageItems } from '@/hooks/queries/usePagedQuery';
import { useSession } from '@/hooks/session/useSession';
import type { AccountSession } from '@/stores/session/createAccountSession';

interface FollowChange {
  profile: ProfileView;
  isFollowing: boolean;
}

export function getFollowStatus({ isFollowedByViewer, isFollowRequested }: ProfileView): FollowStatus {
  if (isFollowedByViewer) return 'following';
  return isFollowRequested ? 'requested' : 'none';
}

function getExpectedStatus({ profile, isFollowing }: FollowChange): FollowStatus {
  if (!isFollowing) return 'none';
  return profile.isFollowApprovalRequired ? 'requested' : 'following';
}

function setCachedFollow(
  { trpc, queryClient }: AccountSession,
  accountId: string,
  status: FollowStatus,
): void {
  function updateProfile<Profile extends ProfileView>(profile: Profile): Profile {
    if (profile.id !== accountId) return profile;
    const isFollowedByViewer = status === 'following';
    return {
      ...profile,
      isFollowedByViewer,
      isFollowRequested: status === 'requested',
      followerCount: profile.followerCount + Number(isFollowedByViewer) - Number(profile.isFollowedByViewer),
    };
  }
  queryClient.setQueriesData<ProfileView>(
    trpc.accounts.getProfile.pathFilter(),
    (profile) => profile && updateProfile(profile),
  );
  for (const filter of [trpc.search.findAccounts.pathFilter(), trpc.follows.pathFilter()]) {
    queryClient.setQueriesData(
      filter,
      mapPageItems<ProfileView>((profiles) => profiles.map(updateProfile)),
    );
  }
}

export function useFollowMutation(): UseMutationResult<FollowStatus, Error, FollowChange> {
  const session = useSession();
  const { api, trpc, queryClient } = session;
  const enablePush = useEnablePush();
  return useActionMutation({
    // Quick taps reach the server in the order in which they were made.
    scope: { id: 'follows' },
    mutationFn: ({ profile, isFollowing }) =>
      (isFollowing ? api.follows.followAccount : api.follows.unfollowAccount).mutate({
        accountId: profile.id,
      }),
    onMutate: (change) => {
      void impactAsync(ImpactFeedbackStyle.Light);
      setCachedFollow(session, change.profile.id, getExpectedStatus(change));
    },
    onRollback: ({ profile }) => setCachedFollow(session, profile.id, getFollowStatus(profile)),
    onSuccess: (status, { profile }) => {
      setCachedFollow(session, profile.id, status);
      if (status !== 'none') enablePush();
      void queryClient.invalidateQueries(trpc.timeline.pathFilter());
      void queryClient.invalidateQueries(trpc.media.pathFilter());
      void queryClient.invalidateQueries(trpc.albums.pathFilter());
    },
  });
}
