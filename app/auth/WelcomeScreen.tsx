import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { AuthScreenProps } from '@/app/navigation/routes';
import { WelcomeArtwork } from '@/components/auth/WelcomeArtwork';
import { Button } from '@/components/ui/Button';
import { DarkSurface } from '@/components/ui/DarkSurface';
import { Text } from '@/components/ui/Text';
import { Wordmark } from '@/components/ui/Wordmark';
import { COLORS } from '@/lib/theme/colors';
import { SPACING } from '@/lib/theme/metrics';

export function WelcomeScreen({ navigation }: AuthScreenProps<'Welcome'>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <DarkSurface>
      <View style={styles.screen}>
        <WelcomeArtwork />
        <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
          <Wordmark variant="hero" />
          <Text variant="lead" maxFontSizeMultiplier={1.5} style={styles.tagline}>
            {'Every photo, kept as you shot it.\nSeen only by the people you choose.'}
          </Text>
          <Button label="Create account" onPress={() => navigation.navigate('SignUp')} />
          <Button label="Sign in" variant="secondary" onPress={() => navigation.navigate('SignIn')} />
        </View>
      </View>
    </DarkSurface>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.dark.background },
  content: { marginTop: -SPACING.xl, paddingHorizontal: SPACING.lg, gap: SPACING.md },
  tagline: { marginTop: -SPACING.xs, marginBottom: SPACING.lg },
});
