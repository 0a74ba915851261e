import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlbumCard, PortfolioCard } from './AlbumCard';
import type { ProfileTabProps } from '@/components/profile/ProfileTabProps';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import type { AlbumView } from '@/domain/albums/albumViews';
import { useAlbumListQuery } from '@/hooks/albums/useAlbumQueries';
import { useSession } from '@/hooks/session/useSession';
import { createAlbumRows } from '@/lib/albums/albumRows';
import { RADII, SPACING } from '@/lib/theme/metrics';

function AlbumListSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View style={styles.skeleton}>
        <SkeletonBlock height={190} radius={RADII.card} />
        <SkeletonBlock width="48%" height={120} radius={RADII.card} />
        <SkeletonBlock width="48%" height={120} radius={RADII.card} />
      </View>
    </Skeleton>
  );
}

export function AlbumList({ owner, viewAs, header, onRefresh }: ProfileTabProps): ReactElement {
  const navigation = useNavigation();
  const isOwner = useSession().accountId === owner.id && !viewAs;
  const albumsQuery = useAlbumListQuery(owner.id, viewAs);
  const albums = albumsQuery.items;
  const rows = useMemo(() => createAlbumRows(albums), [albums]);
  const newAlbumAction = {
    label: 'New album',
    icon: 'add' as const,
    onPress: () => navigation.navigate('AlbumEditor', {}),
  };

  function renderCard(album: AlbumView): ReactElement {
    const Card = album.isPortfolio ? PortfolioCard : AlbumCard;
    return (
      <Card
        key={album.id}
        album={album}
        onPress={() => navigation.navigate('Album', { albumId: album.id, viewAs })}
      />
    );
  }

  const toolbar = (
    <View style={styles.toolbar}>
      <Button {...newAlbumAction} variant="link" isCompact />
      {albums.length > 1 && (
        <Button
          label="Reorder"
          icon="swap-vertical"
          variant="link"
          isCompact
          onPress={() => navigation.navigate('AlbumOrder')}
        />
      )}
    </View>
  );
  return (
    <PagedList
      pagedQuery={albumsQuery}
      rows={rows}
      header={
        <>
          {header}
          {albums.length > 0 && (isOwner ? toolbar : <View style={styles.spacer} />)}
        </>
      }
      onRefresh={onRefresh}
      keyExtractor={([album]) => album?.id ?? ''}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.map(renderCard)}
          {row.length === 1 && !row[0]?.isPortfolio && <View style={styles.emptyCell} />}
        </View>
      )}
      loadingView={<AlbumListSkeleton />}
      emptyView={
        <EmptyState
          icon="albums-outline"
          title={isOwner ? 'Gather your best work' : 'No albums to see'}
          message={
            isOwner
              ? 'Each album has its own audience. A portfolio stays at the top.'
              : `Albums that ${owner.displayName} shares with you appear here.`
          }
          action={isOwner ? newAlbumAction : undefined}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.lg,
    padding: SPACING.lg,
  },
  toolbar: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: SPACING.xs },
  spacer: { height: SPACING.lg },
  row: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  emptyCell: { flex: 1 },
});
