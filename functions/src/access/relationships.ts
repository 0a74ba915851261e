import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { NO_RELATIONSHIP, type Relationship } from '@/domain/visibility/relationship';
import { getCollection } from '@/functions/src/firestore/getCollection';

/** Keyed by the viewer's id. */
export function getRelationships(firestore: Firestore, ownerId: string): CollectionReference<Relationship> {
  return getCollection(firestore, `accounts/${ownerId}/relationships`);
}

export interface AccountPair {
  ownerId: string;
  viewerId: string;
}

export async function readRelationship(
  firestore: Firestore,
  transaction: Transaction,
  { ownerId, viewerId }: AccountPair,
): Promise<Relationship> {
  return (
    (await transaction.get(getRelationships(firestore, ownerId).doc(viewerId))).data() ?? NO_RELATIONSHIP
  );
}

/**
 * The only writer of relationships. It writes the pair's two documents, which mirror each other except for
 * `circleIds`. Call it in the transaction that writes the follow, block or circle membership.
 */
export function writeRelationship(
  firestore: Firestore,
  transaction: Transaction,
  { ownerId, viewerId }: AccountPair,
  relationship: Relationship,
  reverseCircleIds: string[],
): void {
  transaction.set(getRelationships(firestore, ownerId).doc(viewerId), relationship);
  transaction.set(getRelationships(firestore, viewerId).doc(ownerId), {
    isFollower: relationship.isFollowee,
    isFollowee: relationship.isFollower,
    isBlocked: relationship.isBlocked,
    circleIds: reverseCircleIds,
  });
}
