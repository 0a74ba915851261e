import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { MediaView } from '@/domain/media/mediaViews';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { formatCaptureTime, listPhotoDetailLabels } from '@/lib/media/photoDetailLabels';
import { RADII, SPACING } from '@/lib/theme/metrics';

function DetailPill({ label, isPrivate }: { label: string; isPrivate?: boolean }): ReactElement {
  return (
    <View accessible aria-label={isPrivate ? `${label}, only you see this` : label} style={useStyles().pill}>
      {isPrivate && <Icon name="lock-closed" size="sm" color="textSecondary" />}
      <Text variant="caption" weight="medium" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

/** The camera, lens and exposure. A lock marks what only the owner sees. */
export function PhotoDetailsRow({
  media: { photoDetails, ownerDetails },
}: {
  media: MediaView;
}): ReactElement | null {
  const styles = useStyles();
  if (!photoDetails && !ownerDetails?.capturedAt) return null;
  return (
    <View style={styles.row}>
      {photoDetails &&
        listPhotoDetailLabels(photoDetails).map((label, index) => (
          <DetailPill key={index} label={label} isPrivate={ownerDetails?.isDetailsHidden} />
        ))}
      {ownerDetails?.capturedAt && (
        <DetailPill label={`Taken ${formatCaptureTime(ownerDetails.capturedAt)}`} isPrivate />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
