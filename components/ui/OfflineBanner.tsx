import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useIsOffline } from '@/hooks/ui/useIsOffline';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { SPACING } from '@/lib/theme/metrics';

/** Renders nothing while online. */
export function OfflineBanner({
  detail = 'Showing what’s saved',
  isStale,
}: {
  detail?: string;
  /** Shows the banner also while online, for a listener that is slow or has failed. */
  isStale?: boolean;
}): ReactElement | null {
  const styles = useStyles();
  if (!useIsOffline() && !isStale) return null;
  return (
    <View role="status" style={styles.banner}>
      <Icon name="cloud-offline-outline" size="sm" color="textOnMedia" />
      <Text variant="footnote" color="textOnMedia" style={styles.text}>
        <Text variant="footnote" weight="semibold" color="textOnMedia">
          Offline
        </Text>
        {` · ${detail}`}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.banner,
  },
  text: { flexShrink: 1 },
}));
