import type { ReactElement } from 'react';
import { BlockedAccountRow } from '@/components/blocks/BlockedAccountRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useBlockedAccountsQuery } from '@/hooks/blocks/useBlocks';

export function BlockedAccountsScreen(): ReactElement {
  const blockedQuery = useBlockedAccountsQuery();
  return (
    <Screen>
      <ScreenHeader title="Blocked accounts" />
      <OfflineBanner />
      <PagedList
        pagedQuery={blockedQuery}
        rows={blockedQuery.items}
        keyExtractor={(account) => account.id}
        renderItem={({ item: account }) => <BlockedAccountRow key={account.id} account={account} />}
        loadingView={<ListSkeleton />}
        emptyView={
          <EmptyState
            icon="ban-outline"
            title="No one is blocked"
            message="To block an account, open its journal and tap the three dots."
          />
        }
      />
    </Screen>
  );
}
