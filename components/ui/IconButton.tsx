import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import type { ColorName } from '@/lib/theme/colors';
import { RADII, SIZES } from '@/lib/theme/metrics';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: 'md' | 'lg';
  color?: ColorName;
  isDisabled?: boolean;
  /** Draws a dark disc behind the icon, for a button on top of a picture. */
  isOnMedia?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  size = 'lg',
  color,
  isDisabled,
  isOnMedia,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.button}>
      {isOnMedia ? (
        <View style={styles.disc}>
          <Icon name={icon} color="textOnMedia" />
        </View>
      ) : (
        <Icon name={icon} size={size} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: SIZES.compactControl,
    height: SIZES.compactControl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.mediaOverlay,
  },
}));
