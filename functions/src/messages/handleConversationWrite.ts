import { getMessages, type MessageDocument } from './conversationDocuments';
import { refreshConversation } from './refreshConversation';
import { getConversationLink } from '@/domain/links/appLinks';
import { AccessReader } from '@/functions/src/access/AccessReader';
import { getMediaCollection } from '@/functions/src/media/mediaDocuments';
import { sendPush } from '@/functions/src/notifications/sendPush';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

/** Messages and read states share one trigger, and so one pool of instances. */
export const CONVERSATION_TRIGGER_PATH = 'conversations/{conversationId}/{collectionId}/{documentId}';

interface ConversationWrite {
  conversationId: string;
  collectionId: string;
  before: unknown;
  after: unknown;
}

/** Keeps the first of the attempts that the sender's retries made. */
async function deleteRepeatedAttempts(
  { firestore }: ServerServices,
  conversationId: string,
  message: MessageDocument,
): Promise<void> {
  const { docs } = await getMessages(firestore, conversationId)
    .where('senderId', '==', message.senderId)
    .where('clientMessageId', '==', message.clientMessageId)
    .get();
  const [, ...repeats] = [...docs].sort((first, second) =>
    first.data().sentAt.valueOf().localeCompare(second.data().sentAt.valueOf()),
  );
  await Promise.all(repeats.map(({ ref }) => ref.delete()));
}

async function purgeUnusedAttachment(
  services: ServerServices,
  conversationId: string,
  { mediaId, senderId }: MessageDocument,
): Promise<void> {
  if (!mediaId) return;
  const media = (await getMediaCollection(services.firestore).doc(mediaId).get()).data();
  if (media?.purpose !== 'attachment' || media.ownerId !== senderId) return;
  const references = await getMessages(services.firestore, conversationId)
    .where('mediaId', '==', mediaId)
    .where('senderId', '==', senderId)
    .limit(1)
    .get();
  if (references.empty) await services.taskScheduler.enqueueTask({ type: 'purgeMedia', mediaId });
}

async function pushMessage(
  services: ServerServices,
  conversationId: string,
  { senderId }: MessageDocument,
): Promise<void> {
  const recipientId = conversationId.split('_').find((accountId) => accountId !== senderId) ?? '';
  const sender = await new AccessReader(services, recipientId).readOwnerAccess(senderId);
  if (sender) await sendPush(services, sender, 'message', getConversationLink(senderId));
}

export async function handleConversationWrite(
  services: ServerServices,
  { conversationId, collectionId, before, after }: ConversationWrite,
): Promise<void> {
  const isMessage = collectionId === 'messages';
  // Only the server updates a message, and only the server creates or deletes a read state.
  if (isMessage === Boolean(before && after)) return;

  const createdMessage = isMessage ? (after as MessageDocument | undefined) : undefined;
  if (createdMessage) await deleteRepeatedAttempts(services, conversationId, createdMessage);
  if (isMessage && before) await purgeUnusedAttachment(services, conversationId, before as MessageDocument);

  const newMessage = await refreshConversation(services.firestore, conversationId, createdMessage?.senderId);
  if (newMessage) await pushMessage(services, conversationId, newMessage);
}
