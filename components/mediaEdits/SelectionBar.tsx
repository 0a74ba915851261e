import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { MediaSelection } from '@/hooks/mediaEdits/useMediaSelection';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { formatNumber } from '@/lib/formatting/numbers';
import { SIZES, SPACING } from '@/lib/theme/metrics';

interface SelectionBarProps {
  selection: MediaSelection;
  actions: ButtonProps[];
  /** Notices and sheets. */
  children?: ReactNode;
}

/** Sits below a list while items are being selected in it. */
export function SelectionBar({ selection, actions, children }: SelectionBarProps): ReactElement {
  const styles = useStyles();
  const itemCount = selection.items.length;
  return (
    <View role="toolbar" style={styles.bar}>
      <View style={styles.row}>
        <Text weight="semibold" aria-live="polite" style={styles.cell}>
          {itemCount === 0 ? 'Select items' : `${formatNumber(itemCount)} selected`}
        </Text>
        <Button
          label="Cancel"
          accessibilityLabel="Cancel selection"
          variant="link"
          isCompact
          onPress={selection.endSelection}
          style={styles.cancel}
        />
      </View>
      {children}
      <View style={styles.row}>
        {actions.map((action) => (
          <Button
            key={action.label}
            variant="secondary"
            isCompact
            isDisabled={itemCount === 0}
            {...action}
            style={styles.action}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  cell: { flex: 1 },
  cancel: { paddingRight: 0 },
  action: { flex: 1, minHeight: SIZES.touchTarget },
}));
