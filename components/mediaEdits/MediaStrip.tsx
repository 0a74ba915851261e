import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SignedImage } from '@/components/media/SignedImage';
import type { MediaView } from '@/domain/media/mediaViews';
import { getTileAspectRatio } from '@/lib/layout/justifiedRows';
import { RADII, SPACING } from '@/lib/theme/metrics';

const TILE_HEIGHT = 112;

/** The items being edited, across the padding of a ScreenBody. */
export function MediaStrip({ items }: { items: MediaView[] }): ReactElement {
  return (
    <FlatList
      horizontal
      data={items}
      renderItem={({ item }) => (
        <SignedImage
          file={item.renditions.thumbnail}
          thumbHash={item.thumbHash}
          style={[styles.tile, { width: TILE_HEIGHT * getTileAspectRatio(item) }]}
        />
      )}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  tile: { height: TILE_HEIGHT, borderRadius: RADII.control },
});
