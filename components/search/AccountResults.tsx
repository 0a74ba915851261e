import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AccountRow } from '@/components/accounts/AccountRow';
import { FollowButton } from '@/components/follows/FollowButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useAccountSearchQuery } from '@/hooks/search/useAccountSearchQuery';
import { formatCount, joinDetails } from '@/lib/formatting/numbers';

export function AccountResults({ text, onClear }: { text: string; onClear: () => void }): ReactElement {
  const navigation = useNavigation();
  const searchQuery = useAccountSearchQuery(text);
  return (
    <PagedList
      pagedQuery={searchQuery}
      rows={searchQuery.items}
      keyExtractor={(profile) => profile.id}
      renderItem={({ item: profile }) => (
        <AccountRow
          account={profile}
          detail={joinDetails(`@${profile.handle}`, formatCount(profile.followerCount, 'fan'))}
          onPress={() => navigation.navigate('Profile', { handle: profile.handle })}
        >
          <FollowButton profile={profile} />
        </AccountRow>
      )}
      loadingView={<ListSkeleton />}
      emptyView={
        <EmptyState
          icon="search-outline"
          title="No accounts match"
          message="Check the spelling, or try fewer words."
          action={{ label: 'Clear filters', variant: 'secondary', onPress: onClear }}
        />
      }
    />
  );
}
