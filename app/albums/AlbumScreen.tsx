import type { ReactElement } from 'react';
import type { MemberScreenProps } from '@/app/navigation/routes';
import { AlbumEmptyState } from '@/components/albums/AlbumEmptyState';
import { AlbumHeader } from '@/components/albums/AlbumHeader';
import { AlbumMenu } from '@/components/albums/AlbumMenu';
import { DownloadAlbumButton } from '@/components/downloads/DownloadAlbumButton';
import { JournalList } from '@/components/journal/JournalList';
import { JournalSkeleton } from '@/components/journal/JournalSkeleton';
import { RepostStrip } from '@/components/shares/RepostStrip';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { UploadBanner } from '@/components/uploads/UploadBanner';
import { useAlbumQuery } from '@/hooks/albums/useAlbumQueries';

export function AlbumScreen({ route }: MemberScreenProps<'Album'>): ReactElement {
  const { albumId, viewAs } = route.params;
  const albumQuery = useAlbumQuery(albumId, viewAs);
  const { data } = albumQuery;
  return (
    <Screen>
      <ScreenHeader
        title={viewAs ? 'Preview' : data ? `@${data.owner.handle}` : 'Album'}
        actions={
          data?.album.audience ? (
            <AlbumMenu album={data.album} />
          ) : (
            data?.album.isDownloadEnabled && <DownloadAlbumButton album={data.album} viewAs={viewAs} />
          )
        }
      />
      {data?.album.audience ? <UploadBanner /> : <OfflineBanner />}
      <QueryBoundary query={albumQuery} loadingView={<JournalSkeleton />}>
        {({ album, owner }) => (
          <JournalList
            owner={owner}
            albumId={albumId}
            isDownloadEnabled={album.isDownloadEnabled}
            viewAs={viewAs}
            header={
              <>
                <AlbumHeader album={album} />
                <RepostStrip albumId={albumId} viewAs={viewAs} isOwner={Boolean(album.audience)} />
              </>
            }
            emptyView={<AlbumEmptyState album={album} />}
            onRefresh={albumQuery.refetch}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
