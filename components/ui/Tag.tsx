import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { RADII, SPACING } from '@/lib/theme/metrics';

/** A small label on a surface. Unlike a Chip, it is not a control. */
export function Tag({ label, icon }: { label: string; icon?: IconName }): ReactElement {
  return (
    <View style={useStyles().tag}>
      {icon && <Icon name={icon} size="sm" color="textSecondary" />}
      <Text variant="caption" weight="medium" color="textSecondary" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
