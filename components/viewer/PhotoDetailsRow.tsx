import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tag } from '@/components/ui/Tag';
import type { MediaView } from '@/domain/media/mediaViews';
import { formatCaptureTime, listPhotoDetailLabels } from '@/lib/media/photoDetailLabels';
import { SPACING } from '@/lib/theme/metrics';

function DetailTag({ label, isPrivate }: { label: string; isPrivate?: boolean }): ReactElement {
  return (
    <View accessible aria-label={isPrivate ? `${label}, only you see this` : label} style={styles.detail}>
      <Tag label={label} icon={isPrivate ? 'lock-closed' : undefined} />
    </View>
  );
}

/** The camera, lens and exposure. A lock marks what only the owner sees. */
export function PhotoDetailsRow({
  media: { photoDetails, ownerDetails },
}: {
  media: MediaView;
}): ReactElement | null {
  if (!photoDetails && !ownerDetails?.capturedAt) return null;
  return (
    <View style={styles.row}>
      {photoDetails &&
        listPhotoDetailLabels(photoDetails).map((label, index) => (
          <DetailTag key={index} label={label} isPrivate={ownerDetails?.isDetailsHidden} />
        ))}
      {ownerDetails?.capturedAt && (
        <DetailTag label={`Taken ${formatCaptureTime(ownerDetails.capturedAt)}`} isPrivate />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  detail: { maxWidth: '100%' },
});
