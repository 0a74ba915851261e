import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/lib/theme/metrics';

interface EditorHeaderProps {
  cancelLabel: string;
  onCancel: () => void;
  confirmButton: ButtonProps;
  children?: ReactNode;
}

/** The top bar of the editor and of the booth's review. */
export function EditorHeader({
  cancelLabel,
  onCancel,
  confirmButton,
  children,
}: EditorHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <Touchable
          aria-label={cancelLabel}
          disabled={confirmButton.isLoading}
          onPress={() => onCancel()}
          style={styles.cancel}
        >
          <Text>{cancelLabel}</Text>
        </Touchable>
      </View>
      {children}
      <View style={[styles.side, styles.end]}>
        <Button {...confirmButton} isCompact />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
  },
  side: { flex: 1, flexDirection: 'row' },
  end: { justifyContent: 'flex-end' },
  cancel: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
