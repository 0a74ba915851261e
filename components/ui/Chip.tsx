import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { RADII, SIZES, SPACING } from '@/lib/theme/metrics';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Makes the chip a radio button. */
  isSelected?: boolean;
  /** Looks selected without being a radio button. */
  isHighlighted?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  isSelected,
  isHighlighted = isSelected,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isHighlighted ? 'background' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      hitSlop={(SIZES.touchTarget - SIZES.compactControl) / 2}
      style={[styles.chip, isHighlighted && styles.selectedChip]}
    >
      {icon && <Icon name={icon} size="sm" color={color} />}
      <Text variant="footnote" weight="medium" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size="sm" color={isHighlighted ? color : 'textSecondary'} />}
    </Touchable>
  );
}

/** Wraps chips. With `radioLabel` they form a radio group of that name. */
export function ChipGroup({
  radioLabel,
  children,
}: {
  radioLabel?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View role={radioLabel ? 'radiogroup' : undefined} aria-label={radioLabel} style={useStyles().group}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: SIZES.compactControl,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.text },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
}));
