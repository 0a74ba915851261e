import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import type { CreationFields } from '@/functions/src/firestore/createCreationFields';
import { getCollection } from '@/functions/src/firestore/getCollection';

/** Fields of a media document. Each is absent until it first changes. */
export interface EngagementFields {
  likeCount?: number;
  commentCount?: number;
  areCommentsOff?: boolean;
}

interface CommentDocument extends CreationFields {
  authorId: string;
  text: string;
}

/** Keyed by `accountId`. */
interface LikeDocument extends CreationFields {
  accountId: string;
}

export function getComments(firestore: Firestore, mediaId: string): CollectionReference<CommentDocument> {
  return getCollection(firestore, `media/${mediaId}/comments`);
}

export function getLikes(firestore: Firestore, mediaId: string): CollectionReference<LikeDocument> {
  return getCollection(firestore, `media/${mediaId}/likes`);
}
