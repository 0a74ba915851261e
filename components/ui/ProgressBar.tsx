import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { RADII } from '@/lib/theme/metrics';

/** `fraction` is from 0 to 1. */
export function ProgressBar({
  label,
  fraction,
  height = 4,
}: {
  label: string;
  fraction: number;
  height?: number;
}): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height }]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: RADII.pill, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.accent },
}));
