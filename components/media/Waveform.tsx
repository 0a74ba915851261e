import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { RADII } from '@/lib/theme/metrics';

const MIN_BAR_HEIGHT = 4;

interface WaveformProps {
  /** From 0 to 1. */
  peaks: number[];
  height: number;
  /** The fraction of the bars, from the left, that are highlighted. */
  progress: number;
}

export function Waveform({ peaks, height, progress }: WaveformProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.waveform, { height }]}>
      {peaks.map((peak, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index < progress * peaks.length && styles.highlightedBar,
            { height: Math.max(peak * height, MIN_BAR_HEIGHT) },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  waveform: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 2 },
  bar: { flex: 1, borderRadius: RADII.pill, backgroundColor: colors.textSecondary, opacity: 0.5 },
  highlightedBar: { backgroundColor: colors.accent, opacity: 1 },
}));
