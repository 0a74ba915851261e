import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withDecay, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Dimensions } from '@/lib/layout/dimensions';
import {
  clampOffset,
  DOUBLE_TAP_ZOOM,
  getFocalOffset,
  getPageStep,
  MAX_ZOOM,
  MIN_ZOOM,
  shouldDismiss,
} from '@/lib/viewer/zoomGeometry';

const TIMING = { duration: 220 };
const TAP_MAX_DISTANCE = 12;
const END_RESISTANCE = 0.3;

interface ViewerGestureOptions {
  frame: Dimensions;
  /** The current item's size at 1×. */
  content: Dimensions;
  index: number;
  itemCount: number;
  onIndexChange: (index: number) => void;
  onTap: () => void;
  onDismiss: () => void;
}

export interface ViewerMotion {
  zoom: SharedValue<number>;
  offsetX: SharedValue<number>;
  offsetY: SharedValue<number>;
  /** The pager's position, in items. It is fractional during a swipe. */
  pagePosition: SharedValue<number>;
  dismissOffset: SharedValue<number>;
}

/** One pan gesture moves a zoomed picture, and what goes past its edge turns the page or closes the viewer. */
export function useViewerGestures(options: ViewerGestureOptions): {
  gesture: ComposedGesture;
  motion: ViewerMotion;
} {
  const { frame, content, index, itemCount, onIndexChange, onTap, onDismiss } = options;
  const zoom = useSharedValue(MIN_ZOOM);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const pagePosition = useSharedValue(index);
  const dismissOffset = useSharedValue(0);
  const panStart = useSharedValue({ x: 0, y: 0, isVertical: false });

  function getZoomedOffset(nextZoom: number, focalX: number, focalY: number): { x: number; y: number } {
    'worklet';
    const zoomFactor = nextZoom / zoom.get();
    return {
      x: clampOffset(
        getFocalOffset(offsetX.get(), focalX - frame.width / 2, zoomFactor),
        content.width,
        frame.width,
        nextZoom,
      ),
      y: clampOffset(
        getFocalOffset(offsetY.get(), focalY - frame.height / 2, zoomFactor),
        content.height,
        frame.height,
        nextZoom,
      ),
    };
  }

  function animateZoom(nextZoom: number, focalX: number, focalY: number): void {
    'worklet';
    const offset = getZoomedOffset(nextZoom, focalX, focalY);
    zoom.set(withTiming(nextZoom, TIMING));
    offsetX.set(withTiming(offset.x, TIMING));
    offsetY.set(withTiming(offset.y, TIMING));
  }

  function getOverscroll(translationX: number, translationY: number): { x: number; y: number } {
    'worklet';
    const x = panStart.get().x + translationX;
    const y = panStart.get().y + translationY;
    return {
      x: x - clampOffset(x, content.width, frame.width, zoom.get()),
      y: y - clampOffset(y, content.height, frame.height, zoom.get()),
    };
  }

  function startOffsetDecay(
    offset: SharedValue<number>,
    velocity: number,
    contentLength: number,
    frameLength: number,
  ): void {
    'worklet';
    const maxOffset = clampOffset(Infinity, contentLength, frameLength, zoom.get());
    if (maxOffset > 0) offset.set(withDecay({ velocity, clamp: [-maxOffset, maxOffset] }));
  }

  const pinch = Gesture.Pinch()
    .withTestId('viewer-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextZoom = clamp(zoom.get() * scaleChange, MIN_ZOOM, MAX_ZOOM);
      const offset = getZoomedOffset(nextZoom, focalX, focalY);
      zoom.set(nextZoom);
      offsetX.set(offset.x);
      offsetY.set(offset.y);
    });

  const pan = Gesture.Pan()
    .withTestId('viewer-pan')
    .maxPointers(1)
    .onStart(({ velocityX, velocityY }) => {
      panStart.set({
        x: offsetX.get(),
        y: offsetY.get(),
        isVertical: Math.abs(velocityY) > Math.abs(velocityX),
      });
    })
    .onUpdate(({ translationX, translationY }) => {
      const isUndecided = pagePosition.get() === index && dismissOffset.get() === 0;
      if (isUndecided)
        panStart.set({ ...panStart.get(), isVertical: Math.abs(translationY) > Math.abs(translationX) });
      const overscroll = getOverscroll(translationX, translationY);
      offsetX.set(panStart.get().x + translationX - overscroll.x);
      offsetY.set(panStart.get().y + translationY - overscroll.y);
      if (panStart.get().isVertical) return dismissOffset.set(overscroll.y);
      const position = index - overscroll.x / frame.width;
      const boundedPosition = clamp(position, 0, itemCount - 1);
      pagePosition.set(boundedPosition + (position - boundedPosition) * END_RESISTANCE);
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }, isCompleted) => {
      const { isVertical } = panStart.get();
      const overscroll = getOverscroll(translationX, translationY);
      if (
        isCompleted &&
        isVertical &&
        shouldDismiss({ translation: translationY, overscroll: overscroll.y, velocity: velocityY })
      ) {
        dismissOffset.set(withTiming(Math.sign(translationY) * frame.height, TIMING));
        return scheduleOnRN(onDismiss);
      }
      const isPaging = isCompleted && !isVertical;
      const step = isPaging
        ? getPageStep(
            { translation: translationX, overscroll: overscroll.x, velocity: velocityX },
            frame.width,
          )
        : 0;
      const nextIndex = clamp(index + step, 0, itemCount - 1);
      dismissOffset.set(withTiming(0, TIMING));
      pagePosition.set(withTiming(nextIndex, TIMING));
      if (nextIndex !== index) {
        animateZoom(MIN_ZOOM, 0, 0);
        return scheduleOnRN(onIndexChange, nextIndex);
      }
      startOffsetDecay(offsetX, velocityX, content.width, frame.width);
      startOffsetDecay(offsetY, velocityY, content.height, frame.height);
    });

  const doubleTap = Gesture.Tap()
    .withTestId('viewer-double-tap')
    .numberOfTaps(2)
    .maxDelay(300)
    .onEnd(({ x, y }, isCompleted) => {
      if (isCompleted) animateZoom(zoom.get() > MIN_ZOOM ? MIN_ZOOM : DOUBLE_TAP_ZOOM, x, y);
    });

  const singleTap = Gesture.Tap()
    .maxDistance(TAP_MAX_DISTANCE)
    .onEnd((_, isCompleted) => {
      if (isCompleted) scheduleOnRN(onTap);
    });

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pinch, pan), Gesture.Exclusive(doubleTap, singleTap)),
    motion: { zoom, offsetX, offsetY, pagePosition, dismissOffset },
  };
}
