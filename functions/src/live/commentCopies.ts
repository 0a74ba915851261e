import type { CollectionReference, DocumentReference, Firestore, Timestamp } from 'firebase-admin/firestore';
import { getParticipants } from './broadcastDocuments';
import { RECENT_LIVE_COMMENT_COUNT } from '@/domain/limits';
import { AccessReader } from '@/functions/src/access/AccessReader';
import type { BlockPair } from '@/functions/src/blocks/blockDocuments';
import { deleteQueryResults } from '@/functions/src/firestore/deleteQueryResults';
import { getCollection } from '@/functions/src/firestore/getCollection';
import { countLiveComment } from '@/functions/src/rateLimits/countRequest';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

// A rule cannot remove documents from a query's result. So only its sender reads a live comment, and each
// other participant reads a copy, which does not exist if the two block each other.

export const LIVE_COMMENT_TRIGGER_PATH = 'broadcasts/{broadcastId}/comments/{commentId}';

interface LiveCommentDocument {
  senderId: string;
  text: string;
  sentAt: Timestamp;
}

interface CommentCopy extends LiveCommentDocument {
  commentId: string;
  recipientId: string;
}

export function getLiveComments(
  firestore: Firestore,
  broadcastId: string,
): CollectionReference<LiveCommentDocument> {
  return getCollection(firestore, `broadcasts/${broadcastId}/comments`);
}

export function getCommentCopies(
  firestore: Firestore,
  broadcastId: string,
): CollectionReference<CommentCopy> {
  return getCollection(firestore, `broadcasts/${broadcastId}/commentCopies`);
}

/** Writes the copies, unless they pass between `accountId` and an account that it blocks or that blocks it. */
async function writeUnblockedCopies(
  services: ServerServices,
  { broadcastId, accountId }: { broadcastId: string; accountId: string },
  copies: CommentCopy[],
): Promise<void> {
  const { firestore } = services;
  const getCopyRef = ({ commentId, recipientId }: CommentCopy): DocumentReference<CommentCopy> =>
    getCommentCopies(firestore, broadcastId).doc(`${commentId}_${recipientId}`);
  async function readBlockedCopies(): Promise<CommentCopy[]> {
    const blockedIds = new Set(await new AccessReader(services, accountId).readBlockedIds());
    return copies.filter(
      ({ senderId, recipientId }) => blockedIds.has(senderId) || blockedIds.has(recipientId),
    );
  }
  if (copies.length === 0) return;

  const blockedCopies = await readBlockedCopies();
  const writer = firestore.bulkWriter({ throttling: false });
  const writes = copies
    .filter((copy) => !blockedCopies.includes(copy))
    .map((copy) => writer.set(getCopyRef(copy), copy));
  await Promise.all([...writes, writer.close()]);
  // A block that began after the first read may have deleted the pair's copies before these were written.
  await Promise.all((await readBlockedCopies()).map((copy) => getCopyRef(copy).delete()));
}

/** Copies a new comment to the broadcast's participants, and counts it towards its sender's rate limit. */
export async function deliverLiveComment(
  services: ServerServices,
  { broadcastId, commentId }: { broadcastId: string; commentId: string },
): Promise<void> {
  const { firestore } = services;
  // A retried trigger can run after the comment was deleted with its sender's account.
  const comment = (await getLiveComments(firestore, broadcastId).doc(commentId).get()).data();
  if (!comment) return;
  const participants = await getParticipants(firestore, broadcastId).select().get();
  const copies = participants.docs
    .filter(({ id }) => id !== comment.senderId)
    .map(({ id: recipientId }) => ({ ...comment, commentId, recipientId }));
  await writeUnblockedCopies(services, { broadcastId, accountId: comment.senderId }, copies);
  // Last, so that the retries of a failing delivery do not use up the limit.
  await countLiveComment(services, comment.senderId);
}

/** Copies the latest comments to an account that has just become a participant. */
export async function deliverRecentComments(
  services: ServerServices,
  broadcastId: string,
  recipientId: string,
): Promise<void> {
  const comments = await getLiveComments(services.firestore, broadcastId)
    .orderBy('sentAt', 'desc')
    .limit(RECENT_LIVE_COMMENT_COUNT)
    .get();
  const copies = comments.docs
    .map((snapshot) => ({ ...snapshot.data(), commentId: snapshot.id, recipientId }))
    .filter(({ senderId }) => senderId !== recipientId);
  await writeUnblockedCopies(services, { broadcastId, accountId: recipientId }, copies);
}

/** Deletes the copies that either account has of the other's comments, in every broadcast. */
export async function deleteBlockedCopies(
  firestore: Firestore,
  { blockerId, blockedId }: BlockPair,
): Promise<void> {
  const copies = firestore.collectionGroup('commentCopies');
  await deleteQueryResults(copies.where('senderId', '==', blockerId).where('recipientId', '==', blockedId));
  await deleteQueryResults(copies.where('senderId', '==', blockedId).where('recipientId', '==', blockerId));
}
