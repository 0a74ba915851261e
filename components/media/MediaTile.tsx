import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { SignedImage } from './SignedImage';
import { Touchable } from '@/components/ui/Touchable';
import type { MediaView } from '@/domain/media/mediaViews';
import type { Dimensions } from '@/lib/layout/justifiedRows';
import { getMediaLabel } from '@/lib/media/mediaLabels';
import { selectListRendition } from '@/lib/media/selectRendition';

interface MediaTileProps extends Dimensions {
  media: MediaView;
  onPress: () => void;
  onLongPress?: () => void;
  /** Badges. */
  children?: ReactNode;
}

export function MediaTile({
  media,
  width,
  height,
  onPress,
  onLongPress,
  children,
}: MediaTileProps): ReactElement {
  return (
    <Touchable
      testID="media-tile"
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
      {children}
    </Touchable>
  );
}
