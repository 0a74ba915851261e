import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useColors } from '@/hooks/ui/useTheme';
import type { ColorName } from '@/lib/theme/colors';
import { RADII, SIZES, SPACING } from '@/lib/theme/metrics';

const VARIANT_COLORS = {
  primary: { fill: 'accent', content: 'textOnAccent' },
  secondary: { fill: 'surface', content: 'text' },
  danger: { fill: 'dangerSurface', content: 'danger' },
  link: { fill: 'transparent', content: 'accentText' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      hitSlop={isCompact ? (SIZES.touchTarget - SIZES.compactControl) / 2 : 0}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === 'link' && styles.link,
        { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 'sm' : 'md'} color={content} />}
      <Text
        variant={isCompact && variant !== 'link' ? 'callout' : 'body'}
        weight="semibold"
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  compact: { minHeight: SIZES.compactControl, paddingHorizontal: SPACING.md, gap: SPACING.xs },
  link: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
});
