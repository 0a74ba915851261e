import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import {
  getCircleMemberRef,
  getCircles,
  requireOwnCircle,
  type CircleDocument,
  type CircleMembership,
} from './circleDocuments';
import { MAX_CIRCLE_MEMBERS, MAX_CIRCLES_PER_MEMBER } from '@/domain/limits';
import { AccessReader } from '@/functions/src/access/AccessReader';
import { readRelationship, writeRelationship } from '@/functions/src/access/relationships';
import { getAccounts } from '@/functions/src/accounts/accountDocuments';
import { ApiError, createNotFoundError } from '@/functions/src/api/errors';
import { createCreationFields } from '@/functions/src/firestore/createCreationFields';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

export async function readActiveCircleIds(
  firestore: Firestore,
  transaction: Transaction,
  ownerId: string,
): Promise<string[]> {
  return (await transaction.get(getAccounts(firestore).doc(ownerId))).data()?.activeCircleIds ?? [];
}

/** The caller writes the relationship. A deleted circle has no count left to update. */
export function deleteMembership(
  firestore: Firestore,
  transaction: Transaction,
  { circleId, memberId }: Omit<CircleMembership, 'ownerId'>,
  activeCircleIds: string[],
): void {
  transaction.delete(getCircleMemberRef(firestore, circleId, memberId));
  if (activeCircleIds.includes(circleId))
    transaction.update(getCircles(firestore).doc(circleId), { memberCount: FieldValue.increment(-1) });
}

function checkMembershipLimits({ memberCount }: CircleDocument, memberCircleCount: number): void {
  if (memberCount >= MAX_CIRCLE_MEMBERS) {
    throw new ApiError({
      code: 'BAD_REQUEST',
      message: `memberCount ${memberCount} has reached MAX_CIRCLE_MEMBERS`,
      userMessage: `A circle can have up to ${MAX_CIRCLE_MEMBERS.toLocaleString('en-US')} members.`,
    });
  }
  if (memberCircleCount >= MAX_CIRCLES_PER_MEMBER) {
    throw new ApiError({
      code: 'BAD_REQUEST',
      message: `memberCircleCount ${memberCircleCount} has reached MAX_CIRCLES_PER_MEMBER`,
      userMessage: `One person can be in up to ${MAX_CIRCLES_PER_MEMBER} of your circles.`,
    });
  }
}

export async function addCircleMember(services: ServerServices, membership: CircleMembership): Promise<void> {
  const { firestore } = services;
  const { circleId, ownerId, memberId } = membership;
  if (memberId === ownerId) {
    throw new ApiError({
      code: 'BAD_REQUEST',
      message: `memberId ${memberId} equals ownerId`,
      userMessage: 'You always see your own posts, so you don’t need to be in a circle.',
    });
  }
  await new AccessReader(services, ownerId).requireOwnerAccess(memberId);

  const pair = { ownerId, viewerId: memberId };
  const isFollower = await firestore.runTransaction(async (transaction) => {
    const circleRef = getCircles(firestore).doc(circleId);
    const circle = requireOwnCircle((await transaction.get(circleRef)).data(), ownerId);
    const relationship = await readRelationship(firestore, transaction, pair);
    const reverse = await readRelationship(firestore, transaction, { ownerId: memberId, viewerId: ownerId });
    const activeCircleIds = await readActiveCircleIds(firestore, transaction, ownerId);
    if (relationship.isBlocked) throw createNotFoundError();
    if (relationship.circleIds.includes(circleId)) return relationship.isFollower;
    checkMembershipLimits(circle, relationship.circleIds.filter((id) => activeCircleIds.includes(id)).length);

    transaction.set(getCircleMemberRef(firestore, circleId, memberId), {
      ...membership,
      ...createCreationFields(services.getCurrentTime(), memberId),
    });
    transaction.update(circleRef, { memberCount: FieldValue.increment(1) });
    const circleIds = [...relationship.circleIds, circleId];
    writeRelationship(firestore, transaction, pair, { ...relationship, circleIds }, reverse.circleIds);
    return relationship.isFollower;
  });
  if (isFollower) await services.taskScheduler.enqueueTask({ type: 'syncTimeline', ...pair });
}

/** Changes nothing unless the member is in that circle of `ownerId`. */
export async function removeCircleMember(firestore: Firestore, membership: CircleMembership): Promise<void> {
  const { circleId, ownerId, memberId } = membership;
  const pair = { ownerId, viewerId: memberId };
  await firestore.runTransaction(async (transaction) => {
    const relationship = await readRelationship(firestore, transaction, pair);
    if (!relationship.circleIds.includes(circleId)) return;
    const reverse = await readRelationship(firestore, transaction, { ownerId: memberId, viewerId: ownerId });
    deleteMembership(
      firestore,
      transaction,
      membership,
      await readActiveCircleIds(firestore, transaction, ownerId),
    );
    const circleIds = relationship.circleIds.filter((id) => id !== circleId);
    writeRelationship(firestore, transaction, pair, { ...relationship, circleIds }, reverse.circleIds);
  });
}
