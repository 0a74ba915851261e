import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { AccountRow } from './AccountRow';
import { PagedList } from '@/components/ui/PagedList';
import { ListSkeleton } from '@/components/ui/Skeleton';
import type { ProfileView } from '@/domain/accounts/accountViews';
import type { PagedQuery } from '@/hooks/queries/usePagedQuery';
import { joinDetails } from '@/lib/formatting/numbers';

interface AccountListProps {
  pagedQuery: PagedQuery<ProfileView>;
  header?: ReactElement;
  emptyView: ReactElement;
  renderActions: (profile: ProfileView) => ReactNode;
}

/** Rows that open a profile, each with controls at its end. */
export function AccountList({ pagedQuery, renderActions, ...listProps }: AccountListProps): ReactElement {
  const navigation = useNavigation();
  return (
    <PagedList
      {...listProps}
      pagedQuery={pagedQuery}
      rows={pagedQuery.items}
      keyExtractor={(profile) => profile.id}
      renderItem={({ item: profile }) => (
        <AccountRow
          key={profile.id}
          account={profile}
          detail={joinDetails(
            `@${profile.handle}`,
            profile.isFollowedByViewer && profile.isFollowingViewer && 'Friend',
          )}
          onPress={() => navigation.navigate('Profile', { handle: profile.handle })}
        >
          {renderActions(profile)}
        </AccountRow>
      )}
      loadingView={<ListSkeleton />}
    />
  );
}
