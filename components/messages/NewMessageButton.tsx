import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AccountPicker } from '@/components/accounts/AccountPicker';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { useDeferredAction } from '@/hooks/ui/useDeferredAction';
import { useDisclosure } from '@/hooks/ui/useDisclosure';

export function NewMessageButton(): ReactElement {
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const { closeAndRun, runDeferred } = useDeferredAction(sheet.onClose);
  return (
    <>
      <IconButton icon="create-outline" label="New message" onPress={sheet.onOpen} />
      <Sheet {...sheet} onClosed={runDeferred} title="New message" isTall>
        <AccountPicker
          role="radio"
          selectedIds={[]}
          onToggle={({ id }) => closeAndRun(() => navigation.navigate('Conversation', { accountId: id }))}
        />
      </Sheet>
    </>
  );
}
