import {
  FieldValue,
  type CollectionReference,
  type Firestore,
  type Timestamp,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { getCollection } from '@/functions/src/firestore/getCollection';
import type { PostDocument } from '@/functions/src/media/mediaDocuments';

export interface CircleShare {
  circleId: string;
  mediaId: string;
  sourceOwnerId: string;
  sharedAtMs: number;
}

/** An index entry, keyed by the post's id unless it is a share. It grants nothing: every read checks its content again. */
export interface TimelineEntry {
  /** The followed account, which posted or shared the content. */
  ownerId: string;
  share?: CircleShare;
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
