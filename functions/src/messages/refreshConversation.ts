import {
  FieldValue,
  type Firestore,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import {
  getConversations,
  getConversationSummaries,
  getMessages,
  getReadStates,
  type MessageDocument,
} from './conversationDocuments';
import type { ConversationSummary } from '@/domain/messages/messages';
import { readRelationship } from '@/functions/src/access/relationships';
import { getDeletedAccountRef } from '@/functions/src/accounts/accountDocuments';

const PREVIEW_LENGTH = 100;
/** Bounds one transaction. A later refresh marks the rest. */
const RECEIPT_BATCH_SIZE = 200;

interface MemberUpdate {
  summary: ConversationSummary | null;
  newlyReadMessages: QueryDocumentSnapshot<MessageDocument>[];
}

interface MemberContext {
  conversationId: string;
  memberId: string;
  otherAccountId: string;
  lastMessage: MessageDocument | undefined;
  isRequest: boolean;
}

async function readMemberUpdate(
  firestore: Firestore,
  transaction: Transaction,
  context: MemberContext,
): Promise<MemberUpdate> {
  const { conversationId, memberId, otherAccountId, lastMessage, isRequest } = context;
  const readState = (await transaction.get(getReadStates(firestore, conversationId).doc(memberId))).data();
  if (!lastMessage || !readState || lastMessage.sentAt <= readState.clearedAt)
    return { summary: null, newlyReadMessages: [] };

  const { lastReadAt, clearedAt } = readState;
  const receivedMessages = getMessages(firestore, conversationId).where('senderId', '==', otherAccountId);
  const unread = await receivedMessages
    .where('sentAt', '>', lastReadAt > clearedAt ? lastReadAt : clearedAt)
    .count()
    .get();
  // Looking at a request sends no read receipt.
  const newlyRead = isRequest
    ? null
    : await transaction.get(
        receivedMessages
          .where('readBy', '==', [])
          .where('sentAt', '<=', lastReadAt)
          .orderBy('sentAt', 'desc')
          .limit(RECEIPT_BATCH_SIZE),
      );
  return {
    newlyReadMessages: newlyRead?.docs ?? [],
    summary: {
      otherAccountId,
      lastMessageAtMs: lastMessage.sentAt.toMillis(),
      lastSenderId: lastMessage.senderId,
      previewText: Array.from(lastMessage.text).slice(0, PREVIEW_LENGTH).join(''),
      unreadCount: unread.data().count,
      isRequest,
    },
  };
}

/**
 * Derives both members' summaries and the messages' `readBy` from the current documents, so the order and
 * repetition of calls do not matter. Returns the last message if no earlier call has seen it.
 */
export function refreshConversation(
  firestore: Firestore,
  conversationId: string,
  senderId?: string,
): Promise<MessageDocument | null> {
  const conversationRef = getConversations(firestore).doc(conversationId);
  return firestore.runTransaction(async (transaction) => {
    const conversation = (await transaction.get(conversationRef)).data();
    const [firstId, secondId] = conversation?.memberIds ?? [];
    if (!conversation || !firstId || !secondId) return null;
    const { isBlocked, isFollower, isFollowee } = await readRelationship(firestore, transaction, {
      ownerId: firstId,
      viewerId: secondId,
    });
    const deletions = await transaction.getAll(
      getDeletedAccountRef(firestore, firstId),
      getDeletedAccountRef(firestore, secondId),
    );
    if (isBlocked || deletions.some(({ exists }) => exists)) return null;

    const lastMessage = (
      await getMessages(firestore, conversationId).orderBy('sentAt', 'desc').limit(1).get()
    ).docs[0]?.data();
    const senderIds = [
      ...new Set(
        [...conversation.senderIds, senderId, lastMessage?.senderId].filter((id) => id !== undefined),
      ),
    ];
    const members = [
      { memberId: firstId, otherAccountId: secondId },
      { memberId: secondId, otherAccountId: firstId },
    ];
    const updates = await Promise.all(
      members.map(async (member) => {
        const isRequest = !(isFollower && isFollowee) && !senderIds.includes(member.memberId);
        return {
          ...member,
          ...(await readMemberUpdate(firestore, transaction, {
            ...member,
            conversationId,
            lastMessage,
            isRequest,
          })),
        };
      }),
    );

    for (const { memberId, otherAccountId, summary, newlyReadMessages } of updates) {
      const summaryRef = getConversationSummaries(firestore, memberId).doc(otherAccountId);
      if (summary) transaction.set(summaryRef, summary);
      else transaction.delete(summaryRef);
      for (const { ref } of newlyReadMessages)
        transaction.update(ref, { readBy: [memberId], readAt: FieldValue.serverTimestamp() });
    }
    const isNew =
      lastMessage !== undefined &&
      (!conversation.lastMessageAt || lastMessage.sentAt > conversation.lastMessageAt);
    transaction.update(conversationRef, {
      senderIds,
      ...(isNew ? { lastMessageAt: lastMessage.sentAt } : {}),
    });
    return isNew ? lastMessage : null;
  });
}
