import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import type { ColorName } from '@/lib/theme/colors';
import { SIZES } from '@/lib/theme/metrics';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: 'md' | 'lg';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  size = 'lg',
  color,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
