import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { RADII } from '@/lib/theme/metrics';

const TRACK_WIDTH = 46;
const THUMB_SIZE = 24;
const TRACK_PADDING = 2;

/** The picture of a switch. The row around it is the control. */
export function Toggle({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING : 0, { duration: 150 }) },
    ],
  }));
  return (
    <Animated.View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: RADII.pill,
    backgroundColor: colors.borderStrong,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.textOnMedia,
  },
}));
