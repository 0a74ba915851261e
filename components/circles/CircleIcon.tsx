import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { RADII, SIZES } from '@/lib/theme/metrics';

export function CircleIcon(): ReactElement {
  return (
    <View style={useStyles().ring}>
      <Icon name="people" color="accentText" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
}));
