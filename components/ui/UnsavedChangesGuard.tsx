import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { ConfirmSheet } from './ActionSheet';
import { useDisclosure } from '@/hooks/ui/useDisclosure';

/** Asks before the user leaves a screen by any means, the back gesture and Android's back button included. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const leaveAction = useRef<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => {
    leaveAction.current = data.action;
    sheet.onOpen();
  });
  return (
    <ConfirmSheet
      {...sheet}
      title="Discard your changes?"
      message="What you changed here has not been saved."
      confirmLabel="Discard"
      onConfirm={() => leaveAction.current && navigation.dispatch(leaveAction.current)}
    />
  );
}
