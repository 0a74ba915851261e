import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlbumCover } from './AlbumCover';
import { useAlbumAudienceLabel } from './useAlbumAudienceLabel';
import { Text } from '@/components/ui/Text';
import type { AlbumView } from '@/domain/albums/albumViews';
import { formatCount, joinDetails } from '@/lib/formatting/numbers';
import { SPACING } from '@/lib/theme/metrics';

export function AlbumHeader({ album }: { album: AlbumView }): ReactElement {
  const audienceLabel = useAlbumAudienceLabel(album);
  return (
    <View style={styles.header}>
      {album.cover && <AlbumCover cover={album.cover} rendition="timeline" style={styles.cover} />}
      <Text role="heading" variant="display">
        {album.title}
      </Text>
      <Text variant="footnote" color="textSecondary">
        {joinDetails(
          album.isPortfolio && 'Portfolio',
          formatCount(album.mediaCount, 'item'),
          audienceLabel,
          album.isDownloadEnabled && 'Downloads on',
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  cover: { aspectRatio: 1.9, marginBottom: SPACING.md },
});
