import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { MESSAGE_PAGE_SIZE } from '@/domain/limits';
import { useListenerQuery, type ListenerQuery } from '@/hooks/queries/useListenerQuery';
import { useListenerWindow } from '@/hooks/queries/useListenerWindow';
import { useServices } from '@/hooks/session/useServices';
import { useSession } from '@/hooks/session/useSession';
import { useIsAppActive } from '@/hooks/ui/useIsAppActive';
import type { ApiOutputs } from '@/services/api/createApiClient';
import {
  createMessagesQuery,
  markConversationRead,
  parseMessages,
  readClearedAtMs,
  type ConversationAddress,
  type Message,
} from '@/services/messages/conversations';
import type { OutboxMessage } from '@/stores/messages/MessageOutbox';
import { showErrorToast } from '@/stores/toastStore';

/** A stored message, or one that is still in the outbox. */
export type DisplayedMessage = Message & { pending?: OutboxMessage };

export function useConversationAddress(otherAccountId: string): ConversationAddress {
  const { firestore } = useServices();
  const { accountId } = useSession();
  return useMemo(() => ({ firestore, accountId, otherAccountId }), [firestore, accountId, otherAccountId]);
}

export function getClearedAtKey(otherAccountId: string): string[] {
  return ['conversationClearedAt', otherAccountId];
}

export function useRecipientQuery(
  accountId: string,
): UseQueryResult<ApiOutputs['messages']['getRecipient'], unknown> {
  return useQuery(useSession().trpc.messages.getRecipient.queryOptions({ accountId }));
}

/** Marks the conversation read whenever a new message from the other member is on screen. */
function useReadMarker(address: ConversationAddress, lastReceivedId: string | undefined): void {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  useEffect(() => {
    if (lastReceivedId && isFocused && isAppActive) markConversationRead(address).catch(showErrorToast);
  }, [address, lastReceivedId, isFocused, isAppActive]);
}

/** The data is newest first. */
export function useConversation(otherAccountId: string): {
  query: ListenerQuery<DisplayedMessage[]>;
  loadMore: () => void;
} {
  const { accountId, messageOutbox } = useSession();
  const address = useConversationAddress(otherAccountId);
  const { windowSize, extendWindow } = useListenerWindow(MESSAGE_PAGE_SIZE);
  const firestoreQuery = useMemo(() => createMessagesQuery(address, windowSize), [address, windowSize]);
  const query = useListenerQuery(`messages:${otherAccountId}`, firestoreQuery, parseMessages);
  const clearedAtMs = useQuery({
    queryKey: getClearedAtKey(otherAccountId),
    queryFn: () => readClearedAtMs(address),
    retry: true,
  }).data;
  const outboxMessages = useStore(messageOutbox.state, (state) => state.messages);

  const storedMessages = useMemo(
    () =>
      clearedAtMs === undefined ? undefined : query.data?.filter(({ sentAtMs }) => sentAtMs > clearedAtMs),
    [query.data, clearedAtMs],
  );
  useReadMarker(address, storedMessages?.find(({ senderId }) => senderId === otherAccountId)?.id);

  // An attempt that timed out can still have arrived.
  useEffect(() => {
    const storedIds = new Set(
      query.data
        ?.filter(({ senderId }) => senderId === accountId)
        .map(({ clientMessageId }) => clientMessageId),
    );
    const deliveredIds = outboxMessages.filter(({ id }) => storedIds.has(id)).map(({ id }) => id);
    if (deliveredIds.length > 0) messageOutbox.removeMessages(deliveredIds).catch(showErrorToast);
  }, [query.data, outboxMessages, messageOutbox, accountId]);

  const data = useMemo(() => {
    const pendingMessages = outboxMessages
      .filter(({ recipientId }) => recipientId === otherAccountId)
      .map((pending) => ({
        ...pending,
        clientMessageId: pending.id,
        senderId: accountId,
        sentAtMs: pending.createdAtMs,
        readAtMs: null,
        pending,
      }))
      .reverse();
    return storedMessages || pendingMessages.length > 0
      ? [...pendingMessages, ...(storedMessages ?? [])]
      : undefined;
  }, [storedMessages, outboxMessages, otherAccountId, accountId]);

  return { query: { ...query, data }, loadMore: () => extendWindow(storedMessages?.length ?? 0) };
}
