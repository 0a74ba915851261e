import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles, useColors } from '@/hooks/ui/useTheme';
import { RADII } from '@/lib/theme/metrics';

const SIZE = 80;
const RING_WIDTH = 5;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - RING_WIDTH) / 2,
  strokeWidth: RING_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface ShutterButtonProps {
  label: string;
  face: 'photo' | 'record' | 'stop';
  /** From 0 to 1, around the ring of a `stop` face. */
  progress?: number;
  isDisabled: boolean;
  onPress: () => void;
}

export function ShutterButton({
  label,
  face,
  progress = 0,
  isDisabled,
  onPress,
}: ShutterButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.button}>
      <Svg width={SIZE} height={SIZE} style={[StyleSheet.absoluteFill, styles.ring]}>
        <Circle {...RING} stroke={face === 'stop' ? colors.borderStrong : colors.textOnMedia} />
        <Circle
          {...RING}
          stroke={colors.accent}
          strokeDasharray={[progress * CIRCUMFERENCE, CIRCUMFERENCE]}
        />
      </Svg>
      <View style={[styles.face, styles[face]]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { transform: [{ rotate: '-90deg' }] },
  face: { width: 62, height: 62, borderRadius: RADII.pill },
  photo: { backgroundColor: colors.textOnMedia },
  record: { backgroundColor: colors.live },
  stop: { width: 30, height: 30, borderRadius: RADII.control, backgroundColor: colors.live },
}));
