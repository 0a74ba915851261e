import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { EditButton } from './EditButton';
import { DurationBadge } from '@/components/media/DurationBadge';
import { LocalImage } from '@/components/media/LocalImage';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { isRecordingKind } from '@/domain/media/mediaSchemas';
import { useDraftActions, useDraftItems } from '@/hooks/compose/useDraft';
import { createThemedStyles, useColors } from '@/hooks/ui/useTheme';
import { formatByteCount, joinDetails } from '@/lib/formatting/numbers';
import { getTileAspectRatio } from '@/lib/layout/justifiedRows';
import { formatMediaCount } from '@/lib/media/mediaKindLabels';
import { RADII, SIZES, SPACING } from '@/lib/theme/metrics';
import type { LocalMedia } from '@/stores/uploads/localMedia';

const TILE_HEIGHT = 132;

function DraftTile({ item, index }: { item: LocalMedia; index: number }): ReactElement {
  const styles = useStyles();
  const { removeItem } = useDraftActions();
  return (
    <View style={styles.tile}>
      <LocalImage
        media={item}
        style={[styles.image, { width: TILE_HEIGHT * getTileAspectRatio(item.edit ?? item) }]}
      />
      <DurationBadge kind={item.kind} durationSec={item.durationSec} />
      {!isRecordingKind(item.kind) && <EditButton item={item} index={index} />}
      <Touchable
        aria-label={`Remove item ${index + 1}`}
        onPress={() => removeItem(item)}
        style={styles.removeButton}
      >
        <View style={styles.removeIcon}>
          <Icon name="close" size="sm" color="textOnMedia" />
        </View>
      </Touchable>
    </View>
  );
}

export function DraftMediaStrip({
  isAdding,
  onAddMore,
}: {
  isAdding: boolean;
  onAddMore: () => void;
}): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const items = useDraftItems();
  const byteCount = items.reduce((sum, item) => sum + item.byteCount, 0);
  return (
    <View>
      <View style={styles.strip}>
        <FlashList
          horizontal
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item, index }) => <DraftTile item={item} index={index} />}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.stripContent}
        />
      </View>
      <View style={styles.summary}>
        <Text variant="caption" color="textSecondary" style={styles.summaryText}>
          {joinDetails(formatMediaCount(items), formatByteCount(byteCount), 'originals are kept')}
        </Text>
        <Touchable
          aria-label="Add more"
          disabled={isAdding}
          onPress={() => onAddMore()}
          style={styles.addButton}
        >
          {isAdding ? (
            <ActivityIndicator aria-hidden color={colors.accentText} />
          ) : (
            <Icon name="add" size="sm" color="accentText" />
          )}
          <Text variant="footnote" weight="semibold" color="accentText">
            Add more
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { height: TILE_HEIGHT, marginHorizontal: -SPACING.lg },
  stripContent: { paddingHorizontal: SPACING.lg },
  tile: { marginRight: SPACING.sm },
  image: { height: TILE_HEIGHT, borderRadius: RADII.control },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'flex-end',
    padding: SPACING.xs,
  },
  removeIcon: { padding: SPACING.xs, borderRadius: RADII.pill, backgroundColor: colors.mediaOverlay },
  summary: { flexDirection: 'row', alignItems: 'center', marginBottom: -SPACING.md },
  summaryText: { flex: 1 },
  addButton: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
  },
}));
