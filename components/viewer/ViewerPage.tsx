import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { PlaybackSurface } from './PlaybackSurface';
import { SignedImage } from '@/components/media/SignedImage';
import { isRecordingKind } from '@/domain/media/mediaSchemas';
import type { MediaView } from '@/domain/media/mediaViews';
import type { Playback } from '@/hooks/viewer/usePlayback';
import type { ViewerMotion } from '@/hooks/viewer/useViewerGestures';
import { fitInside, type Dimensions } from '@/lib/layout/dimensions';
import { getMediaLabel } from '@/lib/media/mediaLabels';
import { SPACING } from '@/lib/theme/metrics';

interface ViewerPageProps {
  media: MediaView;
  index: number;
  isCurrent: boolean;
  frame: Dimensions;
  motion: ViewerMotion;
  playback: Playback | null;
}

export function ViewerPage({
  media,
  index,
  isCurrent,
  frame,
  motion,
  playback,
}: ViewerPageProps): ReactElement {
  const { zoom, offsetX, offsetY, pagePosition, dismissOffset } = motion;
  const pageStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (index - pagePosition.get()) * (frame.width + SPACING.lg) },
      { translateY: dismissOffset.get() },
    ],
  }));
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: isCurrent ? offsetX.get() : 0 },
      { translateY: isCurrent ? offsetY.get() : 0 },
      { scale: isCurrent ? zoom.get() : 1 },
    ],
  }));

  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, styles.page, pageStyle]}>
      <Animated.View
        testID={isCurrent ? 'viewer-media' : undefined}
        accessible
        role="img"
        aria-label={getMediaLabel(media)}
        style={[fitInside(media, frame), zoomStyle]}
      >
        {/* The smaller rendition is usually cached, and shows until the full one has loaded. */}
        <SignedImage
          file={media.renditions.timeline}
          thumbHash={media.thumbHash}
          style={StyleSheet.absoluteFill}
        />
        {playback && <PlaybackSurface media={media} playback={playback} />}
        {isCurrent && !isRecordingKind(media.kind) && (
          <SignedImage
            file={media.renditions.display}
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
