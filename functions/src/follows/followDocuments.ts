import {
  FieldValue,
  type CollectionReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { getAccounts } from '@/functions/src/accounts/accountDocuments';
import { createCreationFields, type CreationFields } from '@/functions/src/firestore/createCreationFields';
import { getCollection } from '@/functions/src/firestore/getCollection';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

export interface FollowPair {
  followerId: string;
  followeeId: string;
}

type FollowDocument = FollowPair & CreationFields;

/** Keyed by `getFollowId`. */
export function getFollows(firestore: Firestore): CollectionReference<FollowDocument> {
  return getCollection(firestore, 'follows');
}

/** Keyed by `getFollowId`. A request grants nothing until it is approved. */
export function getFollowRequests(firestore: Firestore): CollectionReference<FollowDocument> {
  return getCollection(firestore, 'followRequests');
}

export function getFollowId({ followerId, followeeId }: FollowPair): string {
  return `${followerId}_${followeeId}`;
}

export function createFollowDocument(now: Date, pair: FollowPair): FollowDocument {
  return { ...pair, ...createCreationFields(now, getFollowId(pair)) };
}

/** Writes a change of a follow with its count. The caller writes the relationship. */
export function writeFollow(
  { firestore, getCurrentTime }: ServerServices,
  transaction: Transaction,
  pair: FollowPair,
  isFollowing: boolean,
): void {
  const followRef = getFollows(firestore).doc(getFollowId(pair));
  if (isFollowing) transaction.set(followRef, createFollowDocument(getCurrentTime(), pair));
  else transaction.delete(followRef);
  transaction.update(getAccounts(firestore).doc(pair.followeeId), {
    followerCount: FieldValue.increment(isFollowing ? 1 : -1),
  });
}
