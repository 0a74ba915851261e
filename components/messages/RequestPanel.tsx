import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ConfirmSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useDisclosure } from '@/hooks/ui/useDisclosure';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { SPACING } from '@/lib/theme/metrics';

/** Each action is confirmed first. */
export function RequestPanel({
  senderName,
  actions,
}: {
  senderName: string;
  actions: SheetAction[];
}): ReactElement {
  const styles = useStyles();
  const sheet = useDisclosure();
  const [action, setAction] = useState<SheetAction | null>(null);
  return (
    <View style={styles.panel}>
      <Text variant="footnote" color="textSecondary" isCentered>
        {`${senderName} isn’t a friend. Reply to accept this request. Until then, they can’t see that you’ve read it.`}
      </Text>
      <View style={styles.actions}>
        {actions.map((option) => (
          <Button
            key={option.label}
            label={option.label}
            variant="danger"
            isCompact
            style={styles.action}
            onPress={() => {
              setAction(option);
              sheet.onOpen();
            }}
          />
        ))}
      </View>
      {action?.confirmation && (
        <ConfirmSheet {...sheet} {...action.confirmation} onConfirm={action.onPress} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingBottom: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1 },
}));
