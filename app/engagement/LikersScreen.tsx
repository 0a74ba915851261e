import type { ReactElement } from 'react';
import type { MemberScreenProps } from '@/app/navigation/routes';
import { AccountList } from '@/components/accounts/AccountList';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useLikersQuery } from '@/hooks/engagement/useEngagement';

export function LikersScreen({ route }: MemberScreenProps<'Likers'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Likes" />
      <OfflineBanner />
      <AccountList
        pagedQuery={useLikersQuery(route.params.mediaId)}
        renderActions={() => null}
        emptyView={
          <EmptyState
            icon="heart-outline"
            title="No likes yet"
            message="Only you can see who liked your posts."
          />
        }
      />
    </Screen>
  );
}
