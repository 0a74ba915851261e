import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PRIVACY_LABELS } from './privacyLabels';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { PrivacyLevel } from '@/domain/visibility/audience';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { RADII, SPACING } from '@/lib/theme/metrics';

export function AudienceBadge({ privacy }: { privacy: PrivacyLevel }): ReactElement {
  const { label, icon } = PRIVACY_LABELS[privacy];
  return (
    <View style={useStyles().badge}>
      <Icon name={icon} size="sm" color="textSecondary" />
      <Text variant="caption" weight="medium" color="textSecondary" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
