import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { RADII, SPACING } from '@/lib/theme/metrics';

export function LivePill(): ReactElement {
  return (
    <View style={useStyles().pill}>
      <Text variant="caption" weight="semibold" color="textOnMedia" maxFontSizeMultiplier={1.2}>
        LIVE
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs / 2,
    borderRadius: RADII.control,
    backgroundColor: colors.live,
  },
}));
