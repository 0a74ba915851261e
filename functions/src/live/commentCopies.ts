import type { CollectionReference, Firestore, Timestamp } from 'firebase-admin/firestore';
import { getParticipants } from './broadcastDocuments';
import { RECENT_LIVE_COMMENT_COUNT } from '@/domain/limits';
import { AccessReader } from '@/functions/src/access/AccessReader';
import type { BlockPair } from '@/functions/src/blocks/blockDocuments';
import { deleteQueryResults } from '@/functions/src/firestore/deleteQueryResults';
import { getCollection } from '@/functions/src/firestore/getCollection';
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

async function writeCopies(firestore: Firestore, broadcastId: string, copies: CommentCopy[]): Promise<void> {
  const collection = getCommentCopies(firestore, broadcastId);
  const writer = firestore.bulkWriter({ throttling: false });
  const writes = copies.map((copy) =>
    writer.set(collection.doc(`${copy.commentId}_${copy.recipientId}`), copy),
  );
  await Promise.all([...writes, writer.close()]);
}

/** The account itself, and those that it blocks or that block it. */
async function readExcludedIds(services: ServerServices, accountId: string): Promise<Set<string>> {
  return new Set([accountId, ...(await new AccessReader(services, accountId).readBlockedIds())]);
}

/** Copies a new comment to the broadcast's participants. */
export async function deliverLiveComment(
  services: ServerServices,
  { broadcastId, commentId }: { broadcastId: string; commentId: string },
): Promise<void> {
  const { firestore } = services;
  // A retried trigger can run after the comment was deleted with its sender's account.
  const comment = (await getLiveComments(firestore, broadcastId).doc(commentId).get()).data();
  if (!comment) return;
  const [excludedIds, participants] = await Promise.all([
    readExcludedIds(services, comment.senderId),
    getParticipants(firestore, broadcastId).select().get(),
  ]);
  const copies = participants.docs
    .filter(({ id }) => !excludedIds.has(id))
    .map(({ id: recipientId }) => ({ ...comment, commentId, recipientId }));
  await writeCopies(firestore, broadcastId, copies);
}

/** Copies the latest comments to an account that has just become a participant. */
export async function deliverRecentComments(
  services: ServerServices,
  broadcastId: string,
  recipientId: string,
): Promise<void> {
  const { firestore } = services;
  const [excludedIds, comments] = await Promise.all([
    readExcludedIds(services, recipientId),
    getLiveComments(firestore, broadcastId).orderBy('sentAt', 'desc').limit(RECENT_LIVE_COMMENT_COUNT).get(),
  ]);
  const copies = comments.docs
    .map((snapshot) => ({ ...snapshot.data(), commentId: snapshot.id, recipientId }))
    .filter(({ senderId }) => !excludedIds.has(senderId));
  await writeCopies(firestore, broadcastId, copies);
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
