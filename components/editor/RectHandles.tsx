import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDragGesture } from '@/hooks/editor/useDragGesture';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { moveRect, resizeRect, scaleRect, type Corner, type Rect } from '@/lib/editor/rects';
import type { Dimensions } from '@/lib/layout/dimensions';
import { RADII, SIZES } from '@/lib/theme/metrics';

const CORNERS: Corner[] = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: 1, y: 1 },
];

interface RectHandlesProps {
  label: string;
  /** In fractions of the stage. */
  rect: Rect;
  stageSize: Dimensions;
  isSelected: boolean;
  isAspectLocked?: boolean;
  onSelect?: () => void;
  onChange: (rect: Rect) => void;
  onChangeEnd: () => void;
}

function CornerHandle({
  corner,
  rect,
  stageSize,
  isAspectLocked = false,
  onChange,
  onChangeEnd,
}: RectHandlesProps & { corner: Corner }): ReactElement {
  const styles = useStyles();
  const testId = `corner-${corner.x}-${corner.y}`;
  const drag = useDragGesture({
    testId,
    value: rect,
    stageSize,
    onDrag: (startRect, delta) => onChange(resizeRect(startRect, corner, delta, isAspectLocked)),
    onDragEnd: onChangeEnd,
  });
  const { x, y, width, height } = scaleRect(rect, stageSize);
  return (
    <GestureDetector gesture={drag}>
      <View
        testID={testId}
        collapsable={false}
        style={[styles.corner, { left: x + corner.x * width, top: y + corner.y * height }]}
      >
        <View style={styles.cornerDot} />
      </View>
    </GestureDetector>
  );
}

/** A rectangle that is dragged by its inside and, once selected, resized by its corners. */
export function RectHandles(props: RectHandlesProps): ReactElement {
  const { label, rect, stageSize, isSelected, onSelect, onChange, onChangeEnd } = props;
  const styles = useStyles();
  const drag = useDragGesture({
    testId: label,
    value: rect,
    stageSize,
    onTouch: onSelect,
    onDrag: (startRect, delta) => onChange(moveRect(startRect, delta)),
    onDragEnd: onChangeEnd,
  });
  const { x: left, y: top, width, height } = scaleRect(rect, stageSize);
  return (
    <View pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={drag}>
        <View
          accessible
          role="button"
          aria-label={label}
          onAccessibilityTap={onSelect}
          style={[styles.body, isSelected && styles.selectedBody, { left, top, width, height }]}
        />
      </GestureDetector>
      {isSelected && CORNERS.map((corner, index) => <CornerHandle key={index} {...props} corner={corner} />)}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  body: { position: 'absolute' },
  selectedBody: { borderWidth: 1.5, borderColor: colors.textOnMedia },
  corner: {
    position: 'absolute',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    marginLeft: -SIZES.touchTarget / 2,
    marginTop: -SIZES.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cornerDot: {
    width: 16,
    height: 16,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.textOnMedia,
    backgroundColor: colors.accent,
  },
}));
