import {
  addDoc,
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  limit,
  orderBy,
  query,
  serverTimestamp,
  updateDoc,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  type Query,
  type QuerySnapshot,
  type Timestamp,
} from 'firebase/firestore';
import { getConversationId, type ConversationSummary, type MessageContent } from '@/domain/messages/messages';
import { isUnavailableError } from '@/services/api/apiErrors';
import { confirmWrite } from '@/services/firestore/confirmWrite';

export interface Message extends MessageContent {
  id: string;
  sentAtMs: number;
  /** When the recipient read it. */
  readAtMs: number | null;
}

/** A conversation, from one member's side. */
export interface ConversationAddress {
  firestore: Firestore;
  accountId: string;
  otherAccountId: string;
}

function getMessageCollection({
  firestore,
  accountId,
  otherAccountId,
}: ConversationAddress): CollectionReference {
  return collection(firestore, 'conversations', getConversationId(accountId, otherAccountId), 'messages');
}

function getReadStateRef({ firestore, accountId, otherAccountId }: ConversationAddress): DocumentReference {
  return doc(
    firestore,
    'conversations',
    getConversationId(accountId, otherAccountId),
    'readStates',
    accountId,
  );
}

export function createSummariesQuery(firestore: Firestore, accountId: string, count: number): Query {
  return query(
    collection(firestore, 'accounts', accountId, 'conversationSummaries'),
    orderBy('lastMessageAtMs', 'desc'),
    limit(count),
  );
}

export function parseSummaries({ docs }: QuerySnapshot): ConversationSummary[] {
  return docs.map((snapshot) => snapshot.data() as ConversationSummary);
}

export function createMessagesQuery(address: ConversationAddress, count: number): Query {
  return query(getMessageCollection(address), orderBy('sentAt', 'desc'), limit(count));
}

/** Newest first. A write that the server has not confirmed is left out, since the outbox shows it. */
export function parseMessages({ docs }: QuerySnapshot): Message[] {
  return docs
    .filter((snapshot) => !snapshot.metadata.hasPendingWrites)
    .map((snapshot) => {
      const { clientMessageId, senderId, text, mediaId, sentAt, readAt } =
        snapshot.data() as MessageContent & { sentAt: Timestamp; readAt?: Timestamp };
      return {
        id: snapshot.id,
        clientMessageId,
        senderId,
        text,
        mediaId,
        sentAtMs: sentAt.toMillis(),
        readAtMs: readAt?.toMillis() ?? null,
      };
    });
}

export function addMessage(
  address: ConversationAddress,
  content: Omit<MessageContent, 'senderId'>,
): Promise<void> {
  return confirmWrite(
    addDoc(getMessageCollection(address), {
      ...content,
      senderId: address.accountId,
      sentAt: serverTimestamp(),
      readBy: [],
    }),
  );
}

export function deleteMessage(address: ConversationAddress, messageId: string): Promise<void> {
  return confirmWrite(deleteDoc(doc(getMessageCollection(address), messageId)));
}

/** Offline, the write waits for the connection. */
export function markConversationRead(address: ConversationAddress): Promise<void> {
  return updateDoc(getReadStateRef(address), { lastReadAt: serverTimestamp() }).catch((error: unknown) => {
    // The conversation has been removed with the other account, so nothing is left to mark.
    if (!isUnavailableError(error)) throw error;
  });
}

export function clearConversation(address: ConversationAddress): Promise<void> {
  return confirmWrite(updateDoc(getReadStateRef(address), { clearedAt: serverTimestamp() }));
}

/** Returns 0 for a conversation that has never been cleared or does not exist yet. */
export async function readClearedAtMs(address: ConversationAddress): Promise<number> {
  return (
    (
      (await getDocFromServer(getReadStateRef(address))).get('clearedAt') as Timestamp | undefined
    )?.toMillis() ?? 0
  );
}
