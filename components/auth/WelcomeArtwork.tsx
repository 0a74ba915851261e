import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LandscapeFrame } from '@/components/artwork/LandscapeFrame';
import { useColors } from '@/hooks/ui/useTheme';
import { WELCOME_ROWS } from '@/lib/artwork/landscapes';
import { SIZES } from '@/lib/theme/metrics';

export function WelcomeArtwork(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.artwork}>
      {WELCOME_ROWS.map(({ height, frames }, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { flex: height }]}>
          {frames.map(({ width, landscape }, index) => (
            <View key={index} style={{ flex: width }}>
              <View style={StyleSheet.absoluteFill}>
                <LandscapeFrame landscape={landscape} />
              </View>
            </View>
          ))}
        </View>
      ))}
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0.55, 0.98]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { flex: 1, gap: SIZES.mediaGap },
  row: { flexDirection: 'row', gap: SIZES.mediaGap },
});
