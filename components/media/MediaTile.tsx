import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { DurationBadge } from './DurationBadge';
import { SignedImage } from './SignedImage';
import { CheckMark } from '@/components/ui/CheckMark';
import { Touchable } from '@/components/ui/Touchable';
import type { MediaView } from '@/domain/media/mediaViews';
import type { Dimensions } from '@/lib/layout/dimensions';
import { getMediaLabel } from '@/lib/media/mediaLabels';
import { selectListRendition } from '@/lib/media/selectRendition';
import { SPACING } from '@/lib/theme/metrics';

interface MediaTileProps extends Dimensions {
  media: MediaView;
  onPress: () => void;
  onLongPress?: () => void;
  /** Makes the tile a checkbox. */
  isSelected?: boolean;
  /** Badges. */
  children?: ReactNode;
}

export function MediaTile({
  media,
  width,
  height,
  onPress,
  onLongPress,
  isSelected,
  children,
}: MediaTileProps): ReactElement {
  return (
    <Touchable
      testID="media-tile"
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={getMediaLabel(media)}
      onPress={onPress}
      onLongPress={onLongPress}
      style={{ width, height }}
    >
      <SignedImage
        file={selectListRendition(media.renditions, width, PixelRatio.get())}
        thumbHash={media.thumbHash}
        style={StyleSheet.absoluteFill}
      />
      <DurationBadge kind={media.kind} durationSec={media.durationSec} />
      {children}
      {isSelected !== undefined && (
        <View style={styles.checkMark}>
          <CheckMark isChecked={isSelected} isOnMedia />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ checkMark: { position: 'absolute', top: SPACING.sm, right: SPACING.sm } });
