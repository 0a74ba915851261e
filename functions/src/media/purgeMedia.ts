import { subDays } from 'date-fns';
import { getMediaCollection } from './mediaDocuments';
import { isBeingPurged, markForPurge } from './purgeMarker';
import { writeMedia } from './writeMedia';
import { DELETED_MEDIA_RETENTION_DAYS, IDLE_UPLOAD_RETENTION_DAYS } from '@/domain/limits';
import { getMediaPrefix, getStagingKey, getStagingPrefix } from '@/domain/media/storageKeys';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

const PURGE_BATCH_SIZE = 100;

/** Removes an item for good. The record goes last, so an interrupted purge is found and repeated. */
export async function purgeMedia({ firestore, objectStore }: ServerServices, mediaId: string): Promise<void> {
  const media = await writeMedia(firestore, mediaId, (current) => (current ? markForPurge(current) : null));
  if (media?.multipartUploadId)
    await objectStore.abortMultipartUpload(getStagingKey(mediaId), media.multipartUploadId);
  await objectStore.deletePrefix(getStagingPrefix(mediaId));
  await objectStore.deletePrefix(getMediaPrefix(mediaId));
  await firestore.recursiveDelete(getMediaCollection(firestore).doc(mediaId));
}

export async function purgeExpiredMedia(services: ServerServices): Promise<void> {
  const expired = await getMediaCollection(services.firestore)
    .where('deletedAt', '<', subDays(services.getCurrentTime(), DELETED_MEDIA_RETENTION_DAYS))
    .limit(PURGE_BATCH_SIZE)
    .get();
  for (const snapshot of expired.docs) await purgeMedia(services, snapshot.id);
  if (expired.size === PURGE_BATCH_SIZE)
    await services.taskScheduler.enqueueTask({ type: 'purgeExpiredMedia' });
}

/** Removes uploads that were abandoned or failed. The phone's queue starts one again if it still has it. */
export async function purgeIdleUploads(services: ServerServices): Promise<void> {
  const { docs } = await getMediaCollection(services.firestore)
    .where('status', 'in', ['uploading', 'failed'])
    .where('statusChangedAt', '<', subDays(services.getCurrentTime(), IDLE_UPLOAD_RETENTION_DAYS))
    .limit(PURGE_BATCH_SIZE)
    .get();
  for (const snapshot of docs) {
    // The upload can resume between the query and this transaction, and must then be left alone.
    const media = await writeMedia(services.firestore, snapshot.id, (current) =>
      current?.statusChangedAt.isEqual(snapshot.data().statusChangedAt) ? markForPurge(current) : null,
    );
    if (media && isBeingPurged(media)) await purgeMedia(services, snapshot.id);
  }
  if (docs.length === PURGE_BATCH_SIZE)
    await services.taskScheduler.enqueueTask({ type: 'purgeIdleUploads' });
}
