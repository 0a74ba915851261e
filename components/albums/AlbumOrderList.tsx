import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import { AlbumCover } from './AlbumCover';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { AlbumView } from '@/domain/albums/albumViews';
import { useReorderAlbumsMutation } from '@/hooks/albums/useAlbumMutations';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { moveAlbum } from '@/lib/albums/albumRows';
import { formatCount, joinDetails } from '@/lib/formatting/numbers';
import { SIZES, SPACING } from '@/lib/theme/metrics';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

export function AlbumOrderList({
  albums,
  onEndReached,
}: {
  albums: AlbumView[];
  onEndReached: () => void;
}): ReactElement {
  const styles = useStyles();
  const [isDragging, setIsDragging] = useState(false);
  const reorderMutation = useReorderAlbumsMutation();
  const saveMove = (fromIndex: number, toIndex: number): void =>
    reorderMutation.mutate({ albums: moveAlbum(albums, fromIndex, toIndex), previousAlbums: albums });

  function renderRow({ item: album, drag, isActive }: RenderItemParams<AlbumView>): ReactElement {
    const index = albums.indexOf(album);
    return (
      <View style={[styles.row, isActive && styles.activeRow]}>
        <ListRow
          picture={<AlbumCover cover={album.cover} />}
          label={album.title}
          detail={joinDetails(album.isPortfolio && 'Portfolio', formatCount(album.mediaCount, 'item'))}
        >
          <Pressable
            role="button"
            aria-label={`Reorder ${album.title}`}
            aria-busy={isActive}
            accessibilityActions={MOVE_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              saveMove(index, index + (nativeEvent.actionName === 'moveUp' ? -1 : 1))
            }
            onPressIn={drag}
            style={styles.handle}
          >
            <Icon name="reorder-three-outline" size="lg" color="textSecondary" />
          </Pressable>
        </ListRow>
      </View>
    );
  }

  return (
    <DraggableFlatList
      data={albums}
      keyExtractor={(album) => album.id}
      renderItem={renderRow}
      // A lifted row must claim the first movement, before the list's scroll gesture does.
      activationDistance={isDragging ? 1 : 0}
      onDragBegin={() => {
        setIsDragging(true);
        void impactAsync(ImpactFeedbackStyle.Light);
      }}
      onDragEnd={({ from, to }) => {
        setIsDragging(false);
        saveMove(from, to);
      }}
      onEndReached={onEndReached}
      containerStyle={styles.list}
      ListHeaderComponent={
        <Text variant="footnote" color="textSecondary" style={styles.hint}>
          Drag an album by its handle. Portfolios stay at the top.
        </Text>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flex: 1 },
  hint: { padding: SPACING.lg, paddingBottom: SPACING.sm },
  row: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, backgroundColor: colors.background },
  activeRow: { backgroundColor: colors.accentSurface },
  handle: { width: SIZES.control, height: SIZES.control, alignItems: 'center', justifyContent: 'center' },
}));
