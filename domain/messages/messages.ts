import { MAX_MESSAGE_LENGTH } from '@/domain/limits';
import { createTextSchema } from '@/domain/text';

/** Who may start a conversation with a member. `followees` are the accounts that the member follows. */
export type MessagePolicy = 'everyone' | 'followees' | 'friends' | 'nobody';

export const messageTextSchema = createTextSchema('A message', MAX_MESSAGE_LENGTH);

/** Two members have one conversation. */
export function getConversationId(firstAccountId: string, secondAccountId: string): string {
  return [firstAccountId, secondAccountId].sort().join('_');
}

/** The fields that the sender writes, beside `sentAt` and an empty `readBy`. */
export interface MessageContent {
  /** `addDoc` gives every attempt a new id, so attempts at one message are recognised by this. */
  clientMessageId: string;
  senderId: string;
  text: string;
  /** A reference. It grants no access. */
  mediaId: string | null;
}

/** One member's view of a conversation. The server writes it. */
export interface ConversationSummary {
  otherAccountId: string;
  lastMessageAtMs: number;
  lastSenderId: string;
  /** Empty for a message that is only media. */
  previewText: string;
  unreadCount: number;
  /** The other member is not a contact, and this member has not replied. */
  isRequest: boolean;
}
