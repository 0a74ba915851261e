import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import type { CreationFields } from '@/functions/src/firestore/createCreationFields';
import { getCollection } from '@/functions/src/firestore/getCollection';

/** A link in `ownerId`'s album to an item of `sourceOwnerId`. It grants nothing. */
interface RepostDocument extends CreationFields {
  ownerId: string;
  albumId: string;
  mediaId: string;
  sourceOwnerId: string;
}

export function getReposts(firestore: Firestore): CollectionReference<RepostDocument> {
  return getCollection(firestore, 'reposts');
}

export function getRepostId({ albumId, mediaId }: { albumId: string; mediaId: string }): string {
  return `${albumId}_${mediaId}`;
}
