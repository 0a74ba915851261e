import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DarkSurface } from '@/components/ui/DarkSurface';
import { WakeLock } from '@/components/ui/WakeLock';
import { useColors } from '@/hooks/ui/useTheme';

/** A full-screen picture, shaded at both ends so that the controls on it stay legible. */
export function LiveStage({ picture, children }: { picture: ReactNode; children: ReactNode }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { mediaOverlay, mediaBackground, transparent } = useColors();
  return (
    <DarkSurface>
      <View style={[styles.fill, { backgroundColor: mediaBackground }]}>
        <WakeLock />
        <View style={StyleSheet.absoluteFill}>{picture}</View>
        <LinearGradient
          colors={[mediaOverlay, mediaOverlay, transparent, transparent, mediaOverlay, mediaBackground]}
          locations={[0, 0.11, 0.24, 0.45, 0.68, 1]}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.fill, { marginTop: top, marginBottom: bottom }]}
        >
          {children}
        </KeyboardAvoidingView>
      </View>
    </DarkSurface>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
