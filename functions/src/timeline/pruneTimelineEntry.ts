import { GrpcStatus, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { hasGrpcStatus } from '@/functions/src/firestore/errorCodes';

/** Deletes a stale entry, unless a backfill has rewritten it since `entry` was read. */
export async function pruneTimelineEntry(entry: QueryDocumentSnapshot): Promise<void> {
  try {
    await entry.ref.delete({ lastUpdateTime: entry.updateTime });
  } catch (error) {
    if (!hasGrpcStatus(error, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND)) throw error;
  }
}
