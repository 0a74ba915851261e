import type { Transaction } from 'firebase-admin/firestore';
import { getBlockRef, type BlockPair } from './blockDocuments';
import { NO_RELATIONSHIP, type Relationship } from '@/domain/visibility/relationship';
import { readRelationship, writeRelationship, type AccountPair } from '@/functions/src/access/relationships';
import { deleteMembership, readActiveCircleIds } from '@/functions/src/circles/circleMemberships';
import { createCreationFields } from '@/functions/src/firestore/createCreationFields';
import { getFollowId, getFollowRequests, writeFollow } from '@/functions/src/follows/followDocuments';
import { getConversationSummaries } from '@/functions/src/messages/conversationDocuments';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

/** One direction of a pair of accounts. */
interface PairState extends AccountPair {
  relationship: Relationship;
  activeCircleIds: string[];
}

async function readPairState(
  { firestore }: ServerServices,
  transaction: Transaction,
  pair: AccountPair,
): Promise<PairState> {
  return {
    ...pair,
    relationship: await readRelationship(firestore, transaction, pair),
    activeCircleIds: await readActiveCircleIds(firestore, transaction, pair.ownerId),
  };
}

function deleteFollowAndMemberships(
  services: ServerServices,
  transaction: Transaction,
  { ownerId, viewerId, relationship, activeCircleIds }: PairState,
): void {
  const follow = { followerId: viewerId, followeeId: ownerId };
  if (relationship.isFollower) writeFollow(services, transaction, follow, false);
  transaction.delete(getFollowRequests(services.firestore).doc(getFollowId(follow)));
  for (const circleId of relationship.circleIds)
    deleteMembership(services.firestore, transaction, { circleId, memberId: viewerId }, activeCircleIds);
}

/** The one transaction that starts or ends a block. The pair stays blocked while either account blocks the other. */
export async function writeBlock(
  services: ServerServices,
  block: BlockPair,
  isBlocking: boolean,
): Promise<void> {
  const { firestore } = services;
  const { blockerId, blockedId } = block;
  const blockRef = getBlockRef(firestore, block);
  const pair = { ownerId: blockerId, viewerId: blockedId };

  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(blockRef)).exists === isBlocking) return;
    const reverseBlock = await transaction.get(
      getBlockRef(firestore, { blockerId: blockedId, blockedId: blockerId }),
    );
    const pairStates = [
      await readPairState(services, transaction, pair),
      await readPairState(services, transaction, { ownerId: blockedId, viewerId: blockerId }),
    ];
    const isBlocked = isBlocking || reverseBlock.exists;

    if (isBlocking) {
      transaction.create(blockRef, {
        ...block,
        ...createCreationFields(services.getCurrentTime(), blockedId),
      });
      for (const state of pairStates) {
        deleteFollowAndMemberships(services, transaction, state);
        transaction.delete(getConversationSummaries(firestore, state.ownerId).doc(state.viewerId));
      }
    } else {
      transaction.delete(blockRef);
    }
    writeRelationship(firestore, transaction, pair, { ...NO_RELATIONSHIP, isBlocked }, []);
  });
}
