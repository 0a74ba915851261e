import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LocalImage } from '@/components/media/LocalImage';
import { MediaBadge } from '@/components/media/MediaBadge';
import type { IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useUploadState } from '@/hooks/uploads/useUploadState';
import type { Dimensions } from '@/lib/layout/dimensions';
import { getUploadByteCount } from '@/stores/uploads/localMedia';
import type { UploadItem } from '@/stores/uploads/uploadRecords';

const MIN_WIDTH_FOR_LABEL = 100;

function getBadge(item: UploadItem, sentByteCount: number | undefined): { icon: IconName; label: string } {
  if (item.status === 'failed') return { icon: 'alert-circle', label: 'Failed' };
  if (item.status === 'processing') return { icon: 'sync', label: 'Preparing' };
  if (sentByteCount === undefined) return { icon: 'time-outline', label: 'Queued' };
  return { icon: 'arrow-up', label: `${Math.round((100 * sentByteCount) / getUploadByteCount(item))}%` };
}

/** A journal tile for an item that is still in the upload queue. */
export const PendingTile = memo(function PendingTile({
  itemId,
  width,
  height,
}: Dimensions & { itemId: string }): ReactElement | null {
  const navigation = useNavigation();
  const item = useUploadState((state) => state.items.get(itemId));
  const sentByteCount = useUploadState((state) => state.sentByteCounts.get(itemId));
  if (!item) return null;
  const { icon, label } = getBadge(item, sentByteCount);
  return (
    <Touchable
      testID="pending-tile"
      aria-label={`Not posted yet: ${label}`}
      onPress={() => navigation.navigate('Uploads')}
      style={{ width, height }}
    >
      <LocalImage media={item} style={styles.image} />
      <MediaBadge icon={icon} label={width >= MIN_WIDTH_FOR_LABEL ? label : undefined} />
    </Touchable>
  );
});

const styles = StyleSheet.create({ image: { flex: 1, opacity: 0.65 } });
