import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useColors } from '@/hooks/ui/useTheme';
import { RADII, SPACING } from '@/lib/theme/metrics';

/** Pulses the blocks inside it. Reanimated skips the animation under the reduced-motion setting. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  return (
    <Animated.View role="progressbar" aria-label="Loading" style={[styles.skeleton, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function SkeletonBlock({ width = '100%', height, radius = 0 }: SkeletonBlockProps): ReactElement {
  return <View style={{ width, height, borderRadius: radius, backgroundColor: useColors().border }} />;
}

/** An avatar beside two lines of text. */
export function SkeletonRow({ avatarRadius = RADII.pill }: { avatarRadius?: number }): ReactElement {
  return (
    <View style={styles.row}>
      <SkeletonBlock width={40} height={40} radius={avatarRadius} />
      <View style={styles.lines}>
        <SkeletonBlock width="45%" height={12} radius={RADII.control} />
        <SkeletonBlock width="28%" height={10} radius={RADII.control} />
      </View>
    </View>
  );
}

export function ListSkeleton(): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: 7 }, (_, index) => (
        <SkeletonRow key={index} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexShrink: 1, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  lines: { flex: 1, gap: SPACING.sm },
});
