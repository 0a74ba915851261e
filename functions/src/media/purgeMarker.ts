import { Timestamp } from 'firebase-admin/firestore';
import type { MediaFields } from './mediaDocuments';

/** It precedes every retention period, so the item cannot be restored and the daily job finds a lost purge. */
const PURGE_DELETED_AT = Timestamp.fromMillis(0);

export function markForPurge(media: MediaFields): MediaFields {
  return { ...media, deletedAt: PURGE_DELETED_AT };
}

/** Such an item may have lost its files already. */
export function isBeingPurged({ deletedAt }: MediaFields): boolean {
  return deletedAt?.isEqual(PURGE_DELETED_AT) ?? false;
}
