import { memo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { LocalImage } from '@/components/media/LocalImage';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { MediaPurpose } from '@/domain/media/mediaSchemas';
import { useColors } from '@/hooks/ui/useTheme';
import { useUploadState } from '@/hooks/uploads/useUploadState';
import { formatMegabytes, formatNumber } from '@/lib/formatting/numbers';
import { MEDIA_KIND_TITLES } from '@/lib/media/mediaKindLabels';
import { RADII, SIZES, SPACING } from '@/lib/theme/metrics';
import { getUploadByteCount } from '@/stores/uploads/localMedia';
import type { UploadItem } from '@/stores/uploads/uploadRecords';

const THUMBNAIL_SIZE = 56;
const PURPOSE_TITLES: Partial<Record<MediaPurpose, string>> = {
  avatar: 'Profile photo',
  eventCover: 'Event cover',
};

function getStatusText(item: UploadItem, sentByteCount: number | undefined): string {
  if (item.failure) return item.failure.message;
  if (item.status === 'processing') return 'Preparing copies';
  if (sentByteCount === undefined) return item.failureCount > 0 ? 'Trying again' : 'Queued';
  return `${formatMegabytes(sentByteCount)} of ${formatMegabytes(getUploadByteCount(item))} MB`;
}

interface UploadRowProps {
  item: UploadItem;
  onRetry: (items: UploadItem[]) => void;
  onCancel: (items: UploadItem[]) => void;
}

export const UploadRow = memo(function UploadRow({ item, onRetry, onCancel }: UploadRowProps): ReactElement {
  const colors = useColors();
  const sentByteCount = useUploadState((state) => state.sentByteCounts.get(item.id));
  const purposeTitle = useUploadState(
    (state) => PURPOSE_TITLES[state.posts.get(item.postId)?.purpose ?? 'post'],
  );
  const title = purposeTitle ?? `${MEDIA_KIND_TITLES[item.kind]} ${formatNumber(item.selectionIndex + 1)}`;

  return (
    <View testID="upload-row" style={styles.row}>
      <LocalImage media={item} style={styles.thumbnail} />
      <View style={styles.details}>
        <Text weight="medium">{title}</Text>
        <Text variant="caption" color={item.failure ? 'danger' : 'textSecondary'}>
          {getStatusText(item, sentByteCount)}
        </Text>
        {sentByteCount !== undefined && (
          <ProgressBar label={title} fraction={sentByteCount / getUploadByteCount(item)} />
        )}
      </View>
      {item.failure?.canRetry && (
        <Button
          label="Retry"
          accessibilityLabel={`Retry ${title}`}
          variant="secondary"
          isCompact
          onPress={() => onRetry([item])}
        />
      )}
      {item.status === 'processing' ? (
        <ActivityIndicator aria-hidden color={colors.textSecondary} style={styles.spinner} />
      ) : (
        <IconButton
          icon="close"
          label={`Cancel ${title}`}
          size="md"
          color="textSecondary"
          onPress={() => onCancel([item])}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADII.control },
  details: { flex: 1, gap: SPACING.xs, paddingHorizontal: SPACING.md },
  spinner: { width: SIZES.touchTarget },
});
