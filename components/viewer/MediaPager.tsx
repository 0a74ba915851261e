import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { ViewerOverlay } from './ViewerOverlay';
import { ViewerPage } from './ViewerPage';
import type { AccountSummary } from '@/domain/accounts/accountViews';
import type { MediaView } from '@/domain/media/mediaViews';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { usePlayback } from '@/hooks/viewer/usePlayback';
import { useViewerGestures } from '@/hooks/viewer/useViewerGestures';
import { formatNumber } from '@/lib/formatting/numbers';
import { fitInside } from '@/lib/layout/dimensions';
import { getMediaLabel } from '@/lib/media/mediaLabels';
import { isLoadedMedia, type MediaEntry } from '@/lib/media/pageEviction';
import { MIN_ZOOM } from '@/lib/viewer/zoomGeometry';

interface MediaPagerProps {
  items: MediaEntry[];
  index: number;
  media: MediaView;
  owner: AccountSummary;
  hasMoreItems: boolean;
  /** Not needed for a single item. */
  onIndexChange?: (index: number) => void;
  onClose: () => void;
}

/** Shows `media`, which is `items[index]`, with its neighbours mounted beside it. */
export function MediaPager({
  items,
  index,
  media,
  owner,
  hasMoreItems,
  onIndexChange,
  onClose,
}: MediaPagerProps): ReactElement {
  const styles = useStyles();
  const frame = useSafeAreaFrame();
  const [isOverlayShown, setIsOverlayShown] = useState(true);
  const playback = usePlayback(media);
  const { gesture, motion } = useViewerGestures({
    frame,
    content: fitInside(media, frame),
    index,
    itemCount: items.length,
    onIndexChange: (nextIndex) => onIndexChange?.(nextIndex),
    onTap: () => setIsOverlayShown((isShown) => !isShown),
    onDismiss: onClose,
  });
  const { zoom, offsetX, offsetY, pagePosition, dismissOffset } = motion;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.min(Math.abs(dismissOffset.get()) / (frame.height / 2), 1),
  }));

  // A swipe animates the pager itself. A deletion or a refetch changes the list under it.
  const alignPager = useEffectEvent(() => pagePosition.set(index));
  useEffect(() => alignPager(), [items]);
  useEffect(() => {
    zoom.set(MIN_ZOOM);
    offsetX.set(0);
    offsetY.set(0);
  }, [media.id, zoom, offsetX, offsetY]);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const nextIndex = index + (nativeEvent.actionName === 'increment' ? 1 : -1);
    if (!items[nextIndex]) return;
    pagePosition.set(nextIndex);
    onIndexChange?.(nextIndex);
  }

  const firstMountedIndex = Math.max(index - 1, 0);
  return (
    <View style={styles.pager} onAccessibilityEscape={onClose}>
      <View style={[StyleSheet.absoluteFill, styles.backdrop]} />
      <GestureDetector gesture={gesture}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={getMediaLabel(media)}
          aria-valuemin={1}
          aria-valuemax={items.length}
          aria-valuenow={index + 1}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={handleAccessibilityAction}
          style={styles.pager}
        >
          {items
            .slice(firstMountedIndex, index + 2)
            .map(
              (item, offset) =>
                isLoadedMedia(item) && (
                  <ViewerPage
                    key={item.id}
                    media={item}
                    index={firstMountedIndex + offset}
                    isCurrent={item === media}
                    frame={frame}
                    motion={motion}
                    playback={item === media ? playback : null}
                  />
                ),
            )}
        </View>
      </GestureDetector>
      {isOverlayShown && (
        <Animated.View pointerEvents="box-none" style={[StyleSheet.absoluteFill, styles.overlay, fadeStyle]}>
          <ViewerOverlay
            media={media}
            owner={owner}
            playback={playback}
            positionLabel={
              items.length > 1
                ? `${formatNumber(index + 1)} of ${formatNumber(items.length)}${hasMoreItems ? '+' : ''}`
                : ''
            }
            onClose={onClose}
          />
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pager: { flex: 1, overflow: 'hidden' },
  backdrop: { backgroundColor: colors.mediaBackground },
  overlay: { justifyContent: 'space-between' },
}));
