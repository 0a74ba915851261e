import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SharerLine } from './SharerLine';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { UnavailableShare } from '@/domain/media/mediaViews';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { RADII, SPACING } from '@/lib/theme/metrics';

export function UnavailableShareCard({ share }: { share: UnavailableShare }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <SharerLine sharer={share.sharer} />
      <View style={styles.placeholder}>
        <Icon name="eye-off-outline" size="lg" color="textSecondary" />
        <Text color="textSecondary" isCentered>
          This post is no longer available
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.sm, paddingVertical: SPACING.xs },
  placeholder: {
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    padding: SPACING.xl,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
}));
