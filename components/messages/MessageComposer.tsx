import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { TextComposer } from '@/components/ui/TextComposer';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { messageTextSchema } from '@/domain/messages/messages';
import { useSendAttachmentsMutation, useSendMessageMutation } from '@/hooks/messages/useMessageMutations';

export function MessageComposer({ recipientId }: { recipientId: string }): ReactElement {
  const [text, setText] = useState('');
  const sendMutation = useSendMessageMutation();
  const attachMutation = useSendAttachmentsMutation(recipientId);

  function sendMessage(messageText: string): void {
    sendMutation.mutate({ recipientId, text: messageText, mediaId: null });
    setText('');
  }

  return (
    <>
      <TextComposer
        label="Message"
        text={text}
        onChangeText={setText}
        schema={messageTextSchema}
        onSend={sendMessage}
        leading={
          <IconButton
            icon="image-outline"
            label="Attach photos or videos"
            isDisabled={attachMutation.isPending}
            onPress={attachMutation.mutate}
          />
        }
      />
      <UnsavedChangesGuard hasChanges={text.trim() !== ''} />
    </>
  );
}
