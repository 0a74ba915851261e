import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { CreationFields } from '@/functions/src/firestore/createCreationFields';
import { getCollection } from '@/functions/src/firestore/getCollection';

export interface BlockPair {
  blockerId: string;
  blockedId: string;
}

type BlockDocument = BlockPair & CreationFields;

export function getBlocks(firestore: Firestore): CollectionReference<BlockDocument> {
  return getCollection(firestore, 'blocks');
}

export function getBlockRef(
  firestore: Firestore,
  { blockerId, blockedId }: BlockPair,
): DocumentReference<BlockDocument> {
  return getBlocks(firestore).doc(`${blockerId}_${blockedId}`);
}
