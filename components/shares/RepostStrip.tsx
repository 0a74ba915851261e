import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { MediaTile } from '@/components/media/MediaTile';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import type { PreviewViewer } from '@/domain/visibility/previewViewer';
import { useRemoveRepostMutation, useRepostsQuery, type Repost } from '@/hooks/shares/useShares';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { getTileAspectRatio } from '@/lib/layout/justifiedRows';
import { RADII, SIZES, SPACING } from '@/lib/theme/metrics';

const TILE_HEIGHT = 132;

function RepostCard({
  repost: { mediaId, source },
  onRemove,
}: {
  repost: Repost;
  onRemove?: () => void;
}): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const width = TILE_HEIGHT * (source ? getTileAspectRatio(source.media) : 1);
  return (
    <View style={[styles.card, { width: Math.max(width, TILE_HEIGHT) }]}>
      <View style={styles.picture}>
        {source ? (
          <MediaTile
            media={source.media}
            width={width}
            height={TILE_HEIGHT}
            onPress={() => navigation.navigate('Media', { mediaId })}
          />
        ) : (
          <Icon name="eye-off-outline" size="lg" color="textSecondary" />
        )}
      </View>
      <View style={styles.credit}>
        <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.creditText}>
          {source ? `by ${source.owner.displayName}` : 'No longer available'}
        </Text>
        {onRemove && (
          <IconButton icon="close" label="Remove repost" size="md" color="textSecondary" onPress={onRemove} />
        )}
      </View>
    </View>
  );
}

/** An album's links to other posts. Renders nothing if it has none. */
export function RepostStrip({
  albumId,
  viewAs,
  isOwner,
}: {
  albumId: string;
  viewAs?: PreviewViewer;
  isOwner: boolean;
}): ReactElement | null {
  const styles = useStyles();
  const { items, loadNextPage } = useRepostsQuery(albumId);
  const removeMutation = useRemoveRepostMutation(albumId);
  // A preview cannot show what another member may see of a third account.
  if (items.length === 0 || viewAs) return null;
  return (
    <View>
      <SectionHeading title="Reposts" />
      <FlatList
        horizontal
        data={items}
        keyExtractor={(repost) => repost.mediaId}
        renderItem={({ item }) => (
          <RepostCard
            repost={item}
            onRemove={isOwner ? () => removeMutation.mutate(item.mediaId) : undefined}
          />
        )}
        onEndReached={loadNextPage}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  card: { borderRadius: RADII.card, overflow: 'hidden', backgroundColor: colors.surface },
  picture: { height: TILE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  credit: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
  },
  creditText: { flex: 1 },
}));
