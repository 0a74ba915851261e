import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from './Button';
import type { IconName } from './Icon';
import { OptionGroup, OptionRow } from './OptionRow';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { useDeferredAction } from '@/hooks/ui/useDeferredAction';
import { SPACING } from '@/lib/theme/metrics';

interface Confirmation {
  title: string;
  /** Says what is lost. */
  message: string;
  confirmLabel: string;
  /** Defaults to `danger`. */
  confirmVariant?: 'danger' | 'primary';
}

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
  /** Asked in the same sheet before `onPress` runs. */
  confirmation?: Confirmation;
}

interface DisclosureProps {
  isOpen: boolean;
  onClose: () => void;
}

function ConfirmationBody({
  message,
  confirmLabel,
  confirmVariant = 'danger',
  onConfirm,
  onCancel,
}: Confirmation & { onConfirm: () => void; onCancel: () => void }): ReactElement {
  return (
    <>
      <Text color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
      <Button label={confirmLabel} variant={confirmVariant} onPress={onConfirm} />
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </>
  );
}

export function ConfirmSheet({
  isOpen,
  onClose,
  onConfirm,
  ...confirmation
}: DisclosureProps & Confirmation & { onConfirm: () => void }): ReactElement {
  const { closeAndRun, runDeferred } = useDeferredAction(onClose);
  return (
    <Sheet isOpen={isOpen} onClose={onClose} onClosed={runDeferred} title={confirmation.title}>
      <ConfirmationBody {...confirmation} onConfirm={() => closeAndRun(onConfirm)} onCancel={onClose} />
    </Sheet>
  );
}

export function ActionSheet({
  isOpen,
  onClose,
  title,
  actions,
}: DisclosureProps & { title?: string; actions: SheetAction[] }): ReactElement {
  const { closeAndRun, runDeferred } = useDeferredAction(onClose);
  const [confirmingAction, setConfirmingAction] = useState<SheetAction | null>(null);

  function handleClosed(): void {
    setConfirmingAction(null);
    runDeferred();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={handleClosed}
      title={confirmingAction?.confirmation?.title ?? title}
    >
      {confirmingAction?.confirmation ? (
        <ConfirmationBody
          {...confirmingAction.confirmation}
          onConfirm={() => closeAndRun(confirmingAction.onPress)}
          onCancel={onClose}
        />
      ) : (
        <ScrollView>
          <OptionGroup>
            {actions.map((action) => (
              <OptionRow
                key={action.label}
                icon={action.icon}
                label={action.label}
                isDestructive={action.isDestructive}
                accessory={null}
                onPress={() =>
                  action.confirmation ? setConfirmingAction(action) : closeAndRun(action.onPress)
                }
              />
            ))}
          </OptionGroup>
        </ScrollView>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { marginTop: -SPACING.sm, marginBottom: SPACING.sm } });
