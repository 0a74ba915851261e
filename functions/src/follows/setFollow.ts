import type { Transaction } from 'firebase-admin/firestore';
import {
  createFollowDocument,
  getFollowId,
  getFollowRequests,
  writeFollow,
  type FollowPair,
} from './followDocuments';
import type { FollowStatus } from '@/domain/accounts/accountViews';
import { AccessReader } from '@/functions/src/access/AccessReader';
import { readRelationship, writeRelationship } from '@/functions/src/access/relationships';
import { getAccounts } from '@/functions/src/accounts/accountDocuments';
import { ApiError, createNotFoundError } from '@/functions/src/api/errors';
import { enqueueNotification } from '@/functions/src/notifications/notificationTasks';
import { countRequest } from '@/functions/src/rateLimits/countRequest';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';
import { syncTimeline } from '@/functions/src/timeline/syncTimeline';

/** `end` removes a follow or a request, on behalf of either account. */
type FollowAction = 'request' | 'approve' | 'end';

async function readNextStatus(
  { firestore }: ServerServices,
  transaction: Transaction,
  follow: FollowPair,
  action: FollowAction,
  isFollower: boolean,
): Promise<FollowStatus> {
  if (action === 'end') return 'none';
  if (isFollower) return 'following';
  if (action === 'approve') {
    if (!(await transaction.get(getFollowRequests(firestore).doc(getFollowId(follow)))).exists)
      throw createNotFoundError();
    return 'following';
  }
  const followee = (await transaction.get(getAccounts(firestore).doc(follow.followeeId))).data();
  return followee?.isFollowApprovalRequired ? 'requested' : 'following';
}

/** Returns the resulting status. A repeated call leaves the count unchanged. */
export async function setFollow(
  services: ServerServices,
  follow: FollowPair,
  action: FollowAction,
): Promise<FollowStatus> {
  const { firestore } = services;
  const { followerId, followeeId } = follow;
  if (followerId === followeeId) {
    throw new ApiError({
      code: 'BAD_REQUEST',
      message: `followeeId ${followeeId} equals followerId`,
      userMessage: 'You cannot be your own fan.',
    });
  }
  const reader = new AccessReader(services, followerId);
  await Promise.all([reader.requireOwnerAccess(followerId), reader.requireOwnerAccess(followeeId)]);
  if (action === 'request') await countRequest(services, followerId, 'follow');

  const pair = { ownerId: followeeId, viewerId: followerId };
  const reversePair = { ownerId: followerId, viewerId: followeeId };
  const { status, isFollowedBack } = await firestore.runTransaction(async (transaction) => {
    const relationship = await readRelationship(firestore, transaction, pair);
    const reverseRelationship = await readRelationship(firestore, transaction, reversePair);
    if (relationship.isBlocked) throw createNotFoundError();
    const nextStatus = await readNextStatus(services, transaction, follow, action, relationship.isFollower);

    const requestRef = getFollowRequests(firestore).doc(getFollowId(follow));
    if (nextStatus === 'requested')
      transaction.set(requestRef, createFollowDocument(services.getCurrentTime(), follow));
    else transaction.delete(requestRef);

    const isFollower = nextStatus === 'following';
    if (relationship.isFollower !== isFollower) {
      writeFollow(services, transaction, follow, isFollower);
      writeRelationship(
        firestore,
        transaction,
        pair,
        { ...relationship, isFollower },
        reverseRelationship.circleIds,
      );
    }
    return { status: nextStatus, isFollowedBack: relationship.isFollowee };
  });

  // The first batch runs in the request, so the timeline's next page already has the new posts.
  await syncTimeline(services, pair);
  if (isFollowedBack) await services.taskScheduler.enqueueTask({ type: 'syncTimeline', ...reversePair });
  await services.taskScheduler.enqueueTask({ type: 'indexAccount', accountId: followeeId });
  if (action === 'request') {
    await enqueueNotification(services, followeeId, {
      type: status === 'following' ? 'follower' : 'followRequest',
      actorId: followerId,
    });
  }
  return status;
}
