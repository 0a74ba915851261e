import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { RADII, SIZES, SPACING } from '@/lib/theme/metrics';

interface RowContentProps {
  icon?: IconName;
  label: string;
  description?: string;
  value?: string;
  isDestructive?: boolean;
}

function RowContent({ icon, label, description, value, isDestructive }: RowContentProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'textSecondary'} />}
      <View style={styles.labels}>
        <Text weight="medium" color={isDestructive ? 'danger' : 'text'}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="footnote" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
    </>
  );
}

interface OptionRowProps extends RowContentProps {
  onPress: () => void;
  /** Defaults to a chevron. */
  accessory?: ReactNode;
  /** Makes the row a radio button. */
  isChecked?: boolean;
}

export function OptionRow({
  onPress,
  isChecked,
  accessory = <Icon name="chevron-forward" color="textSecondary" />,
  ...content
}: OptionRowProps): ReactElement {
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      aria-label={[content.label, content.value].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={useStyles().row}
    >
      <RowContent {...content} />
      {accessory}
    </Touchable>
  );
}

export function ToggleRow({
  isOn,
  onChange,
  ...content
}: RowContentProps & { isOn: boolean; onChange: (isOn: boolean) => void }): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={content.label}
      onPress={() => onChange(!isOn)}
      style={useStyles().row}
    >
      <RowContent {...content} />
      <Toggle isOn={isOn} />
    </Touchable>
  );
}

/** A card of rows with dividers between them. */
export function OptionGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { borderRadius: RADII.card, backgroundColor: colors.surface, overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.borderStrong, opacity: 0.5 },
  row: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  labels: { flex: 1 },
  value: { maxWidth: '45%' },
}));
