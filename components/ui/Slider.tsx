import { useState, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { RADII, SIZES } from '@/lib/theme/metrics';

const THUMB_SIZE = 20;
const ACCESSIBILITY_STEP_COUNT = 20;

export interface SliderProps {
  label: string;
  value: number;
  valueText: string;
  /** The track fills from 0, so a negative minimum gives a centred slider. */
  min?: number;
  max?: number;
  onChange: (value: number) => void;
  /** Follows the last `onChange` of a drag, a tap or a screen reader's step. */
  onChangeEnd: (value: number) => void;
}

export function Slider({
  label,
  value,
  valueText,
  min = 0,
  max = 1,
  onChange,
  onChangeEnd,
}: SliderProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const trackWidth = Math.max(width - THUMB_SIZE, 1);
  const getValue = (x: number): number => min + clamp((x - THUMB_SIZE / 2) / trackWidth, 0, 1) * (max - min);
  const getOffset = (amount: number): number => clamp((amount - min) / (max - min), 0, 1) * trackWidth;

  const drag = Gesture.Pan()
    .withTestId(`slider-${label}`)
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ x }) => onChange(getValue(x)))
    .onUpdate(({ x }) => onChange(getValue(x)))
    .onFinalize(({ x }) => onChangeEnd(getValue(x)));

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const step = ((nativeEvent.actionName === 'increment' ? 1 : -1) * (max - min)) / ACCESSIBILITY_STEP_COUNT;
    const nextValue = clamp(value + step, min, max);
    onChange(nextValue);
    onChangeEnd(nextValue);
  }

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.slider}
      >
        <View style={styles.track}>
          <View
            style={[
              styles.fill,
              {
                left: Math.min(getOffset(0), getOffset(value)),
                width: Math.abs(getOffset(value) - getOffset(0)),
              },
            ]}
          />
        </View>
        <View style={[styles.thumb, { left: getOffset(value) }]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slider: { flex: 1, height: SIZES.touchTarget, justifyContent: 'center' },
  track: {
    height: 3,
    marginHorizontal: THUMB_SIZE / 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.borderStrong,
  },
  fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.text,
  },
}));
