import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getClearedAtKey, useConversationAddress, type DisplayedMessage } from './useConversation';
import { useEnablePush } from '@/hooks/notifications/usePush';
import { useActionMutation } from '@/hooks/queries/useActionMutation';
import { useServices } from '@/hooks/session/useServices';
import { useSession } from '@/hooks/session/useSession';
import { pickPhotos } from '@/services/library/pickPhotos';
import { clearConversation, deleteMessage, readClearedAtMs } from '@/services/messages/conversations';
import { requireConnection } from '@/stores/connectivityStore';
import type { OutboxMessage } from '@/stores/messages/MessageOutbox';
import { showErrorToast, showToast } from '@/stores/toastStore';
import { checkFreeSpace, importFiles } from '@/stores/uploads/localMedia';

/** The data is whether the message was delivered. An undelivered one shows Retry in its conversation. */
export function useSendMessageMutation(): UseMutationResult<
  boolean,
  Error,
  Pick<OutboxMessage, 'recipientId' | 'text' | 'mediaId'>
> {
  const { messageOutbox } = useSession();
  const enablePush = useEnablePush();
  return useActionMutation({
    mutationFn: (content) => messageOutbox.sendMessage(content),
    onSuccess: (isDelivered) => isDelivered && enablePush(),
  });
}

export function useRetryMessageMutation(): UseMutationResult<unknown, Error, OutboxMessage> {
  const { messageOutbox, uploadStore } = useSession();
  return useActionMutation<unknown, OutboxMessage>({
    mutationFn: (message) =>
      message.status === 'uploading'
        ? uploadStore.retryItems([message.id])
        : messageOutbox.deliverMessage(message),
  });
}

export function useSendAttachmentsMutation(recipientId: string): UseMutationResult<void, Error, void> {
  const { fileStore } = useServices();
  const { messageOutbox } = useSession();
  return useMutation({
    mutationFn: async () => {
      await checkFreeSpace(fileStore);
      const { imported, refused } = await importFiles(
        fileStore,
        await pickPhotos({ isMultiple: true, shouldIncludeVideos: true }),
      );
      if (refused[0]) showToast({ message: `${refused[0].name}: ${refused[0].message}` });
      if (imported.length > 0) await messageOutbox.sendAttachments(recipientId, imported);
    },
    onError: (error) => showErrorToast(error),
  });
}

export function useDeleteMessageMutation(
  otherAccountId: string,
): UseMutationResult<void, Error, DisplayedMessage> {
  const { messageOutbox, uploadStore } = useSession();
  const address = useConversationAddress(otherAccountId);
  return useActionMutation({
    mutationFn: async ({ id, pending }) => {
      if (pending)
        return pending.status === 'uploading'
          ? uploadStore.cancelItems([id])
          : messageOutbox.removeMessages([id]);
      requireConnection();
      return deleteMessage(address, id);
    },
  });
}

/** Hides the messages so far from this member only. It also deletes a request. */
export function useClearConversationMutation(otherAccountId: string): UseMutationResult<void, Error, void> {
  const { queryClient } = useSession();
  const address = useConversationAddress(otherAccountId);
  return useActionMutation({
    mutationFn: async () => {
      requireConnection();
      await clearConversation(address);
      queryClient.setQueryData(getClearedAtKey(otherAccountId), await readClearedAtMs(address));
    },
  });
}
