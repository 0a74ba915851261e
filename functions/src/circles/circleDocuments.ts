import type { CollectionReference, DocumentReference, Firestore, Timestamp } from 'firebase-admin/firestore';
import { createNotFoundError } from '@/functions/src/api/errors';
import type { CreationFields } from '@/functions/src/firestore/createCreationFields';
import { getCollection } from '@/functions/src/firestore/getCollection';

export interface CircleDocument {
  ownerId: string;
  name: string;
  memberCount: number;
  createdAt: Timestamp;
}

export interface CircleMembership {
  circleId: string;
  ownerId: string;
  memberId: string;
}

type CircleMemberDocument = CircleMembership & CreationFields;

export function getCircles(firestore: Firestore): CollectionReference<CircleDocument> {
  return getCollection(firestore, 'circles');
}

export function getCircleMembers(firestore: Firestore): CollectionReference<CircleMemberDocument> {
  return getCollection(firestore, 'circleMembers');
}

export function getCircleMemberRef(
  firestore: Firestore,
  circleId: string,
  memberId: string,
): DocumentReference<CircleMemberDocument> {
  return getCircleMembers(firestore).doc(`${circleId}_${memberId}`);
}

export function requireOwnCircle(circle: CircleDocument | undefined, callerId: string): CircleDocument {
  if (circle?.ownerId !== callerId) throw createNotFoundError();
  return circle;
}
