/** A pause this long gets a time label. */
const TIME_LABEL_GAP_MS = 30 * 60 * 1000;

interface IdentifiedMessage {
  clientMessageId: string;
  senderId: string;
  sentAtMs: number;
}

export interface ConversationRow<Message> {
  key: string;
  message: Message;
  hasTimeLabel: boolean;
}

function getMessageKey({ senderId, clientMessageId }: IdentifiedMessage): string {
  return `${senderId}_${clientMessageId}`;
}

/** `messages` and the result are newest first. Of several attempts at one message, the earliest is shown. */
export function createConversationRows<Message extends IdentifiedMessage>(
  messages: Message[],
): ConversationRow<Message>[] {
  const earliestByKey = new Map(messages.map((message) => [getMessageKey(message), message]));
  const earliestMessages = new Set(earliestByKey.values());
  const shownMessages = messages.filter((message) => earliestMessages.has(message));
  return shownMessages.map((message, index) => ({
    key: getMessageKey(message),
    message,
    hasTimeLabel: message.sentAtMs - (shownMessages[index + 1]?.sentAtMs ?? 0) > TIME_LABEL_GAP_MS,
  }));
}
