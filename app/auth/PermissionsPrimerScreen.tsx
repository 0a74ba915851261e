import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { Wordmark } from '@/components/ui/Wordmark';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { RADII, SIZES, SPACING } from '@/lib/theme/metrics';
import { useOnboardingStore } from '@/stores/auth/onboardingStore';

const PERMISSIONS: { icon: IconName; name: string; reason: string }[] = [
  { icon: 'camera-outline', name: 'Camera', reason: 'To take photos and video, and to go live.' },
  { icon: 'mic-outline', name: 'Microphone', reason: 'For the sound in video and audio recordings.' },
  {
    icon: 'images-outline',
    name: 'Photo library',
    reason: 'Dayroll sees only what you pick, and can save your originals back.',
  },
  {
    icon: 'location-outline',
    name: 'Location',
    reason: 'To fill in your city. Others see it only if you choose.',
  },
  {
    icon: 'notifications-outline',
    name: 'Notifications',
    reason: 'For messages, new fans and live broadcasts.',
  },
];

export function PermissionsPrimerScreen(): ReactElement {
  const styles = useStyles();
  return (
    <Screen>
      <TopBar title={<Wordmark />} />
      <ScreenBody>
        <PageTitle
          title="You decide what Dayroll can use"
          subtitle="It asks for each of these the first time you need it, and never before."
        />
        {PERMISSIONS.map(({ icon, name, reason }) => (
          <View key={name} style={styles.row}>
            <View style={styles.icon}>
              <Icon name={icon} size="lg" color="accentText" />
            </View>
            <View style={styles.labels}>
              <Text weight="semibold">{name}</Text>
              <Text variant="callout" color="textSecondary">
                {reason}
              </Text>
            </View>
          </View>
        ))}
      </ScreenBody>
      <ScreenFooter>
        <Button label="Continue" onPress={() => useOnboardingStore.setState({ shouldShowPrimer: false })} />
      </ScreenFooter>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.xs },
  icon: {
    width: SIZES.control,
    height: SIZES.control,
    borderRadius: RADII.card,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentSurface,
  },
  labels: { flex: 1 },
}));
