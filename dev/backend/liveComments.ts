import { Timestamp } from 'firebase-admin/firestore';
import type { InProcessBackend } from './InProcessBackend';
import type { Member } from './members';
import { deliverLiveComment, getCommentCopies, getLiveComments } from '@/functions/src/live/commentCopies';

/** Makes the write that the app makes through Firestore, then runs the trigger's handler. */
export async function sendLiveComment(
  { services }: InProcessBackend,
  sender: Member,
  broadcastId: string,
  text: string,
): Promise<void> {
  const { id: commentId } = await getLiveComments(services.firestore, broadcastId).add({
    senderId: sender.id,
    text,
    sentAt: Timestamp.fromDate(services.getCurrentTime()),
  });
  await deliverLiveComment(services, { broadcastId, commentId });
}

/** The texts of the copies that the rules let `recipient` read. */
export async function listDeliveredComments(
  { services }: InProcessBackend,
  recipient: Member,
  broadcastId: string,
): Promise<string[]> {
  const { docs } = await getCommentCopies(services.firestore, broadcastId)
    .where('recipientId', '==', recipient.id)
    .get();
  return docs.map((snapshot) => snapshot.data().text);
}
