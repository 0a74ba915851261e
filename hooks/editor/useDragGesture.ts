import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import type { Point } from '@/lib/editor/rects';
import type { Dimensions } from '@/lib/layout/dimensions';

interface DragOptions<Value> {
  testId: string;
  value: Value;
  stageSize: Dimensions;
  onTouch?: () => void;
  /** `startValue` is `value` as the finger came down, and `delta` is in fractions of the stage. */
  onDrag: (startValue: Value, delta: Point) => void;
  onDragEnd: () => void;
}

export function useDragGesture<Value>({
  testId,
  value,
  stageSize,
  onTouch,
  onDrag,
  onDragEnd,
}: DragOptions<Value>): PanGesture {
  const startValue = useSharedValue(value);
  return Gesture.Pan()
    .withTestId(testId)
    .runOnJS(true)
    .minDistance(1)
    .maxPointers(1)
    .onBegin(() => {
      startValue.set(value);
      onTouch?.();
    })
    .onUpdate(({ translationX, translationY }) =>
      onDrag(startValue.get(), { x: translationX / stageSize.width, y: translationY / stageSize.height }),
    )
    .onEnd(() => onDragEnd());
}
