import { randomUUID } from 'node:crypto';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { getCircles, requireOwnCircle } from './circleDocuments';
import type { CircleView } from '@/domain/circles/circleSchemas';
import { MAX_CIRCLE_COUNT } from '@/domain/limits';
import { getAccounts } from '@/functions/src/accounts/accountDocuments';
import { ApiError, createNotFoundError } from '@/functions/src/api/errors';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

/** The server picks the id, so that audiences that name a deleted circle can never match a new one. */
export async function createCircle(
  { firestore, getCurrentTime }: ServerServices,
  ownerId: string,
  name: string,
): Promise<CircleView> {
  const circleId = randomUUID();
  const accountRef = getAccounts(firestore).doc(ownerId);
  await firestore.runTransaction(async (transaction) => {
    const account = (await transaction.get(accountRef)).data();
    if (!account) throw createNotFoundError();
    if (account.activeCircleIds.length >= MAX_CIRCLE_COUNT) {
      throw new ApiError({
        code: 'BAD_REQUEST',
        message: `account ${ownerId} has reached MAX_CIRCLE_COUNT (${MAX_CIRCLE_COUNT})`,
        userMessage: `You can have up to ${MAX_CIRCLE_COUNT} circles.`,
      });
    }
    const createdAt = Timestamp.fromDate(getCurrentTime());
    transaction.create(getCircles(firestore).doc(circleId), { ownerId, name, memberCount: 0, createdAt });
    transaction.update(accountRef, { activeCircleIds: FieldValue.arrayUnion(circleId) });
  });
  return { id: circleId, name, memberCount: 0 };
}

/** The circle stops granting access at once. A task then removes its memberships. */
export async function deleteCircle(
  { firestore, taskScheduler }: ServerServices,
  ownerId: string,
  circleId: string,
): Promise<void> {
  const circleRef = getCircles(firestore).doc(circleId);
  await firestore.runTransaction(async (transaction) => {
    requireOwnCircle((await transaction.get(circleRef)).data(), ownerId);
    transaction.delete(circleRef);
    transaction.update(getAccounts(firestore).doc(ownerId), {
      activeCircleIds: FieldValue.arrayRemove(circleId),
    });
  });
  await taskScheduler.enqueueTask({ type: 'removeCircleMembers', circleId });
}
