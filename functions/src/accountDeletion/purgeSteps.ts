import { FirebaseAuthError } from 'firebase-admin/auth';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { removeFromAccessGroups, revokeAllGrants } from './purgeGrants';
import { getRelationships } from '@/functions/src/access/relationships';
import { getAccounts, getAccountSettingsRef } from '@/functions/src/accounts/accountDocuments';
import type { CircleMembership } from '@/functions/src/circles/circleDocuments';
import { removeCircleMember } from '@/functions/src/circles/circleMemberships';
import { writeCountedDocument } from '@/functions/src/engagement/writeCountedDocument';
import { deleteAccountEvents } from '@/functions/src/events/writeEvents';
import { deleteExport } from '@/functions/src/exports/exportDocuments';
import { writeFollow, type FollowPair } from '@/functions/src/follows/followDocuments';
import { deleteAccountBroadcasts } from '@/functions/src/live/writeBroadcasts';
import { purgeMedia } from '@/functions/src/media/purgeMedia';
import { getConversationSummaries } from '@/functions/src/messages/conversationDocuments';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

const BATCH_SIZE = 50;

/** Does a bounded amount of work, and resolves to whether there may be more. Every step can be repeated. */
type PurgeStep = (services: ServerServices, accountId: string) => Promise<boolean>;

type RemoveDocument = (
  services: ServerServices,
  snapshot: QueryDocumentSnapshot,
  accountId: string,
) => Promise<unknown>;

const deleteDocument: RemoveDocument = (_, { ref }) => ref.delete();

/** `removeDocument` must take the document out of the query's results, as its last action. */
function createQueryStep(
  createQuery: (services: ServerServices, accountId: string) => Query,
  removeDocument = deleteDocument,
): PurgeStep {
  return async (services, accountId) => {
    const { docs } = await createQuery(services, accountId).limit(BATCH_SIZE).get();
    for (const snapshot of docs) await removeDocument(services, snapshot, accountId);
    return docs.length === BATCH_SIZE;
  };
}

function createCollectionStep(
  collectionId: string,
  fieldPath: string,
  removeDocument?: RemoveDocument,
): PurgeStep {
  return createQueryStep(
    ({ firestore }, accountId) => firestore.collection(collectionId).where(fieldPath, '==', accountId),
    removeDocument,
  );
}

function createGroupStep(
  collectionId: string,
  fieldPath: string,
  removeDocument?: RemoveDocument,
): PurgeStep {
  return createQueryStep(
    ({ firestore }, accountId) => firestore.collectionGroup(collectionId).where(fieldPath, '==', accountId),
    removeDocument,
  );
}

function createSingleStep(
  runStep: (services: ServerServices, accountId: string) => Promise<unknown>,
): PurgeStep {
  return async (services, accountId) => {
    await runStep(services, accountId);
    return false;
  };
}

async function deleteLogin({ auth }: ServerServices, accountId: string): Promise<void> {
  await auth.deleteUser(accountId).catch((error: unknown) => {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  });
}

const removeComment: RemoveDocument = (_, { ref }) =>
  ref.path.startsWith('media/') ? writeCountedDocument(ref, 'commentCount', null) : ref.delete();

const removeFollow: RemoveDocument = async (services, snapshot) => {
  const { followerId, followeeId } = snapshot.data() as FollowPair;
  await services.firestore.runTransaction(async (transaction) => {
    const [follow, followee] = await transaction.getAll<unknown, object>(
      snapshot.ref,
      getAccounts(services.firestore).doc(followeeId),
    );
    if (follow?.exists && followee?.exists)
      writeFollow(services, transaction, { followerId, followeeId }, false);
    else transaction.delete(snapshot.ref);
  });
  await services.taskScheduler.enqueueTask({ type: 'indexAccount', accountId: followeeId });
};

const removeRelationship: RemoveDocument = async ({ firestore }, { id: otherAccountId, ref }, accountId) => {
  await getRelationships(firestore, otherAccountId).doc(accountId).delete();
  await ref.delete();
};

/** A conversation's id names both members, so it goes whole, with the other member's messages. */
const removeConversation: RemoveDocument = async ({ firestore }, snapshot, accountId) => {
  for (const memberId of snapshot.get('memberIds') as string[])
    await getConversationSummaries(firestore, memberId).doc(accountId).delete();
  for (const collection of await snapshot.ref.listCollections()) await firestore.recursiveDelete(collection);
  await snapshot.ref.delete();
};

const removeMedia: RemoveDocument = (services, { id }) => purgeMedia(services, id);

/** In order: what corrects other members' counts reads documents that later steps delete. */
export const PURGE_STEPS: PurgeStep[] = [
  createSingleStep(deleteLogin),
  createSingleStep(deleteAccountBroadcasts),
  createGroupStep('participants', 'accountId'),
  createGroupStep('commentCopies', 'senderId'),
  createGroupStep('commentCopies', 'recipientId'),
  createCollectionStep('pushTokens', 'accountId'),
  createCollectionStep('searchEntries', 'accountId'),
  createSingleStep(deleteAccountEvents),
  createGroupStep('comments', 'authorId', removeComment),
  createGroupStep('likes', 'accountId', (_, { ref }) => writeCountedDocument(ref, 'likeCount', null)),
  createCollectionStep('follows', 'followerId', removeFollow),
  createCollectionStep('follows', 'followeeId'),
  createCollectionStep('followRequests', 'followerId'),
  createCollectionStep('followRequests', 'followeeId'),
  createCollectionStep('circleMembers', 'memberId', ({ firestore }, snapshot) =>
    removeCircleMember(firestore, snapshot.data() as CircleMembership).then(() => snapshot.ref.delete()),
  ),
  createCollectionStep('circleMembers', 'ownerId'),
  createCollectionStep('circles', 'ownerId'),
  createCollectionStep('blocks', 'blockerId'),
  createCollectionStep('blocks', 'blockedId'),
  createQueryStep(
    ({ firestore }, accountId) => firestore.collection(getRelationships(firestore, accountId).path),
    removeRelationship,
  ),
  createQueryStep(
    ({ firestore }, accountId) =>
      firestore.collection('conversations').where('memberIds', 'array-contains', accountId),
    removeConversation,
  ),
  createQueryStep(
    ({ firestore }, accountId) =>
      firestore
        .collection('media')
        .where('audience.accountIds', 'array-contains', accountId)
        .where('purpose', '==', 'attachment'),
    removeMedia,
  ),
  createSingleStep(revokeAllGrants),
  ...['posts', 'albumCounts'].map((collectionId) =>
    createQueryStep(
      ({ firestore }, accountId) =>
        firestore.collectionGroup(collectionId).where('namedAccountIds', 'array-contains', accountId),
      removeFromAccessGroups,
    ),
  ),
  createGroupStep('timelineEntries', 'ownerId'),
  createGroupStep('timelineEntries', 'share.sourceOwnerId'),
  createGroupStep('eventEntries', 'hostId'),
  createGroupStep('notifications', 'actorId'),
  createCollectionStep('reposts', 'ownerId'),
  createCollectionStep('reposts', 'sourceOwnerId'),
  createCollectionStep('reports', 'reporterId', (_, { ref }) => ref.update({ reporterId: null })),
  createSingleStep(deleteExport),
  createCollectionStep('media', 'ownerId', removeMedia),
  createCollectionStep('posts', 'ownerId'),
  createCollectionStep('albums', 'ownerId'),
  createCollectionStep('handles', 'accountId'),
  createSingleStep(({ firestore }, accountId) => getAccountSettingsRef(firestore, accountId).delete()),
  createSingleStep(({ firestore }, accountId) =>
    firestore.recursiveDelete(getAccounts(firestore).doc(accountId)),
  ),
];
