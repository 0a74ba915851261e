import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import type { InProcessBackend } from './InProcessBackend';
import type { Member } from './members';
import { getConversationId, type MessageContent } from '@/domain/messages/messages';
import { getMessages, getReadStates } from '@/functions/src/messages/conversationDocuments';
import { handleConversationWrite } from '@/functions/src/messages/handleConversationWrite';

// These make the writes that the app makes through Firestore, then run the trigger's handler.

export async function sendMessage(
  backend: InProcessBackend,
  sender: Member,
  recipient: Member,
  content: Partial<MessageContent>,
): Promise<string> {
  const { services } = backend;
  await sender.api.messages.openConversation({ accountId: recipient.id });
  const conversationId = getConversationId(sender.id, recipient.id);
  const sentAt = Timestamp.fromDate(services.getCurrentTime());
  const message = {
    clientMessageId: randomUUID(),
    text: '',
    mediaId: null,
    ...content,
    senderId: sender.id,
    sentAt,
    readBy: [],
  };
  const { id } = await getMessages(services.firestore, conversationId).add(message);
  await handleConversationWrite(services, {
    conversationId,
    collectionId: 'messages',
    before: undefined,
    after: message,
  });
  return id;
}

export async function updateReadState(
  { services }: InProcessBackend,
  member: Member,
  otherMember: Member,
  fieldName: 'lastReadAt' | 'clearedAt',
): Promise<void> {
  const conversationId = getConversationId(member.id, otherMember.id);
  await getReadStates(services.firestore, conversationId)
    .doc(member.id)
    .update({ [fieldName]: Timestamp.fromDate(services.getCurrentTime()) });
  await handleConversationWrite(services, {
    conversationId,
    collectionId: 'readStates',
    before: {},
    after: {},
  });
}
