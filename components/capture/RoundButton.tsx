import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles, useColors } from '@/hooks/ui/useTheme';
import { RADII, SIZES } from '@/lib/theme/metrics';

interface RoundButtonProps {
  icon: IconName;
  label: string;
  /** Replaces the icon. */
  text?: string;
  isActive?: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

/** A control on or beside the camera's picture. */
export function RoundButton({
  icon,
  label,
  text,
  isActive,
  isLoading,
  onPress,
}: RoundButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const color = isActive ? 'textOnAccent' : 'textOnMedia';
  const face = text ? (
    <Text variant="footnote" weight="semibold" color={color} maxFontSizeMultiplier={1.2}>
      {text}
    </Text>
  ) : (
    <Icon name={icon} color={color} />
  );
  return (
    <Touchable
      aria-label={label}
      disabled={isLoading}
      onPress={() => onPress()}
      style={[styles.button, isActive && styles.activeButton]}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={colors.textOnMedia} /> : face}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.banner,
  },
  activeButton: { backgroundColor: colors.accent },
}));
