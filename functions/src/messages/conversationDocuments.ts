import type { CollectionReference, Firestore, Timestamp } from 'firebase-admin/firestore';
import type { ConversationSummary, MessageContent } from '@/domain/messages/messages';
import { getCollection } from '@/functions/src/firestore/getCollection';

interface ConversationDocument {
  memberIds: string[];
  /** The members who have ever sent a message. */
  senderIds: string[];
  lastMessageAt: Timestamp | null;
}

export interface MessageDocument extends MessageContent {
  sentAt: Timestamp;
  readBy: string[];
  readAt?: Timestamp;
}

/** Keyed by its member, who alone writes it. Messages up to `clearedAt` are hidden from that member. */
interface ReadStateDocument {
  lastReadAt: Timestamp;
  clearedAt: Timestamp;
}

export function getConversations(firestore: Firestore): CollectionReference<ConversationDocument> {
  return getCollection(firestore, 'conversations');
}

export function getMessages(
  firestore: Firestore,
  conversationId: string,
): CollectionReference<MessageDocument> {
  return getCollection(firestore, `conversations/${conversationId}/messages`);
}

export function getReadStates(
  firestore: Firestore,
  conversationId: string,
): CollectionReference<ReadStateDocument> {
  return getCollection(firestore, `conversations/${conversationId}/readStates`);
}

/** Keyed by the other member's id. */
export function getConversationSummaries(
  firestore: Firestore,
  accountId: string,
): CollectionReference<ConversationSummary> {
  return getCollection(firestore, `accounts/${accountId}/conversationSummaries`);
}
