import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { AccessReader } from '@/functions/src/access/AccessReader';
import { readRelationship, writeRelationship } from '@/functions/src/access/relationships';
import { getAccounts } from '@/functions/src/accounts/accountDocuments';
import { ApiError, createNotFoundError } from '@/functions/src/api/errors';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';
import { syncTimeline } from '@/functions/src/timeline/syncTimeline';

interface FollowChange {
  followerId: string;
  followeeId: string;
  isFollowing: boolean;
}

/** Starts or ends a follow. A repeated call leaves the count unchanged. */
export async function setFollow(
  services: ServerServices,
  { followerId, followeeId, isFollowing }: FollowChange,
): Promise<void> {
  const { firestore } = services;
  if (followerId === followeeId) {
    throw new ApiError({
      code: 'BAD_REQUEST',
      message: `followeeId ${followeeId} equals followerId`,
      userMessage: 'You cannot be your own fan.',
    });
  }
  const reader = new AccessReader(services, followerId);
  await Promise.all([reader.requireOwnerAccess(followerId), reader.requireOwnerAccess(followeeId)]);

  const pair = { ownerId: followeeId, viewerId: followerId };
  const reversePair = { ownerId: followerId, viewerId: followeeId };
  const isFollowedBack = await firestore.runTransaction(async (transaction) => {
    const relationship = await readRelationship(firestore, transaction, pair);
    const reverseRelationship = await readRelationship(firestore, transaction, reversePair);
    if (relationship.isBlocked) throw createNotFoundError();
    if (relationship.isFollower === isFollowing) return relationship.isFollowee;

    const followRef = firestore.collection('follows').doc(`${followerId}_${followeeId}`);
    if (isFollowing) {
      transaction.set(followRef, {
        followerId,
        followeeId,
        createdAt: Timestamp.fromDate(services.getCurrentTime()),
      });
    } else {
      transaction.delete(followRef);
    }
    transaction.update(getAccounts(firestore).doc(followeeId), {
      followerCount: FieldValue.increment(isFollowing ? 1 : -1),
    });
    writeRelationship(
      firestore,
      transaction,
      pair,
      { ...relationship, isFollower: isFollowing },
      reverseRelationship.circleIds,
    );
    return relationship.isFollowee;
  });

  // The first batch runs in the request, so the timeline's next page already has the new posts.
  await syncTimeline(services, pair);
  if (isFollowedBack) await services.taskScheduler.enqueueTask({ type: 'syncTimeline', ...reversePair });
}
