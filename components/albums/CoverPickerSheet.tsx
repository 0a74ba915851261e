import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MediaGrid } from '@/components/media/MediaGrid';
import { MediaTile } from '@/components/media/MediaTile';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { AlbumView } from '@/domain/albums/albumViews';
import { useSetCoverMutation } from '@/hooks/albums/useAlbumMutations';
import { useCoverChoicesQuery } from '@/hooks/media/useMediaQueries';
import { SPACING } from '@/lib/theme/metrics';

interface CoverPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  album: AlbumView;
}

export function CoverPickerSheet({ album, ...sheet }: CoverPickerSheetProps): ReactElement {
  const mediaQuery = useCoverChoicesQuery({ ownerId: album.ownerId, albumId: album.id });
  const coverMutation = useSetCoverMutation();

  function selectCover(mediaId: string): void {
    coverMutation.mutate({ albumId: album.id, mediaId });
    sheet.onClose();
  }

  return (
    <Sheet {...sheet} title="Choose a cover" isTall>
      <Text variant="footnote" color="textSecondary" isCentered>
        Anyone who can’t see your choice gets the newest item that they can see.
      </Text>
      <View style={styles.grid}>
        <MediaGrid
          pagedQuery={mediaQuery}
          renderTile={(media, size) => (
            <MediaTile
              media={media}
              {...size}
              isSelected={media.id === album.cover?.id}
              onPress={() => selectCover(media.id)}
            />
          )}
          emptyView={
            <EmptyState icon="images-outline" title="Nothing to choose" message="Add to this album first." />
          }
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ grid: { flex: 1, marginHorizontal: -SPACING.lg } });
