import type { ReactElement } from 'react';
import { AlbumOrderList } from '@/components/albums/AlbumOrderList';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useAlbumListQuery } from '@/hooks/albums/useAlbumQueries';
import { useSession } from '@/hooks/session/useSession';

export function AlbumOrderScreen(): ReactElement {
  const { query, items, loadNextPage } = useAlbumListQuery(useSession().accountId);
  return (
    <Screen>
      <ScreenHeader title="Reorder albums" />
      <OfflineBanner detail="Reordering needs a connection" />
      <QueryBoundary query={query} loadingView={<ListSkeleton />}>
        {() => <AlbumOrderList albums={items} onEndReached={loadNextPage} />}
      </QueryBoundary>
    </Screen>
  );
}
