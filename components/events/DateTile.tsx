import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { formatLocalDate } from '@/lib/events/eventLabels';
import { RADII } from '@/lib/theme/metrics';

const TILE_SIZE = 52;

export function DateTile({ localTime }: { localTime: string }): ReactElement {
  return (
    <View style={useStyles().tile}>
      <Text variant="caption" weight="semibold" color="accentText" maxFontSizeMultiplier={1.2}>
        {formatLocalDate(localTime, 'MMM').toUpperCase()}
      </Text>
      <Text variant="heading" maxFontSizeMultiplier={1.2}>
        {formatLocalDate(localTime, 'd')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
}));
