import {
  FieldValue,
  type CollectionReference,
  type Firestore,
  type Timestamp,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { getCollection } from '@/functions/src/firestore/getCollection';
import type { PostDocument } from '@/functions/src/media/mediaDocuments';

/** An index entry, keyed by the post's id. It grants nothing: every read checks the post again. */
export interface TimelineEntry {
  ownerId: string;
  sortKey: string;
  indexedAt: Timestamp;
}

export function getTimelineEntries(
  firestore: Firestore,
  viewerId: string,
): CollectionReference<TimelineEntry> {
  return getCollection(firestore, `accounts/${viewerId}/timelineEntries`);
}

export function addTimelineEntry(
  firestore: Firestore,
  batch: WriteBatch,
  viewerId: string,
  postId: string,
  post: PostDocument,
): void {
  batch.set(getTimelineEntries(firestore, viewerId).doc(postId), {
    ownerId: post.ownerId,
    sortKey: post.sortKey,
    indexedAt: FieldValue.serverTimestamp(),
  });
}
