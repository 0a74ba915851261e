import { subDays } from 'date-fns';
import { Timestamp } from 'firebase-admin/firestore';
import { getMediaCollection } from './mediaDocuments';
import { writeMedia } from './writeMedia';
import { DELETED_MEDIA_RETENTION_DAYS } from '@/domain/limits';
import { getMediaPrefix, getStagingKey, getStagingPrefix } from '@/domain/media/storageKeys';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

const PURGE_BATCH_SIZE = 100;

/** Removes an item for good. The record goes last, so an interrupted purge is found and repeated. */
export async function purgeMedia({ firestore, objectStore }: ServerServices, mediaId: string): Promise<void> {
  const media = await writeMedia(firestore, mediaId, (current) =>
    current ? { ...current, deletedAt: Timestamp.fromMillis(0) } : null,
  );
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
