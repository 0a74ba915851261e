import { subMinutes } from 'date-fns';
import { Timestamp } from 'firebase-admin/firestore';
import { getMediaCollection, type MediaDocument, type MediaFields } from './mediaDocuments';
import { deleteObjects, listOutputKeys } from './mediaOutput';
import { enqueueProcessing, runProcessingAttempt, type ProcessingResult } from './processingAttempts';
import { isAwaitingRerender, rerenderMedia } from './rerenderMedia';
import { writeMedia } from './writeMedia';
import { getMediaPrefix, getStagingPrefix } from '@/domain/media/storageKeys';
import { setAvatar } from '@/functions/src/accounts/avatars';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';
import { distributePost } from '@/functions/src/timeline/fanOutPost';

/** No shorter than the timeout of any processing queue, so a running attempt is not overdue. */
const OVERDUE_AFTER_MINUTES = 30;
const REQUEUE_BATCH_SIZE = 500;

function isAwaitingProcessing(media: MediaDocument | undefined): boolean {
  return media?.status === 'processing' && media.deletedAt === null;
}

/** Restarts the time after which the item's pending work is overdue. Returns null if it has none. */
function renewDeadline(
  { getCurrentTime }: ServerServices,
  media: MediaDocument | undefined,
): MediaFields | null {
  const now = Timestamp.fromDate(getCurrentTime());
  if (media && isAwaitingProcessing(media)) return { ...media, statusChangedAt: now };
  return isAwaitingRerender(media) ? { ...media, rerenderRequestedAt: now } : null;
}

/** Stores the result unless another delivery of the task, or a deletion, came first. */
async function commitResult(
  services: ServerServices,
  mediaId: string,
  result: ProcessingResult,
): Promise<MediaDocument | undefined> {
  const statusChangedAt = Timestamp.fromDate(services.getCurrentTime());
  const media = await writeMedia(services.firestore, mediaId, (current) =>
    current && isAwaitingProcessing(current)
      ? {
          ...current,
          ...result,
          kind: result.output?.kind ?? current.kind,
          status: result.output ? 'ready' : 'failed',
          statusChangedAt,
        }
      : null,
  );
  if (result.output && media?.output?.originalKey !== result.output.originalKey) {
    await deleteObjects(services.objectStore, listOutputKeys(result.output));
  }
  return media;
}

/** Runs on every delivery, so a task that stopped after its commit is completed by its retry. */
async function publishMedia(services: ServerServices, media: MediaDocument): Promise<void> {
  if (media.purpose === 'avatar') await setAvatar(services, media.ownerId, media);
  if (media.isListed) await distributePost(services, media.postId);
  await services.objectStore.deletePrefix(getStagingPrefix(media.id));
}

/** Removes the staged files and whatever an attempt that crashed has left. The phone still has the file. */
async function deleteAllObjects({ objectStore }: ServerServices, mediaId: string): Promise<void> {
  await objectStore.deletePrefix(getStagingPrefix(mediaId));
  await objectStore.deletePrefix(getMediaPrefix(mediaId));
}

export async function processMedia(services: ServerServices, mediaId: string): Promise<void> {
  let media = await writeMedia(services.firestore, mediaId, (current) => {
    const pending = renewDeadline(services, current);
    return pending && { ...pending, processingAttemptCount: pending.processingAttemptCount + 1 };
  });
  if (media && isAwaitingProcessing(media))
    media = await commitResult(services, mediaId, await runProcessingAttempt(services, media));
  else if (isAwaitingRerender(media)) await rerenderMedia(services, media);

  if (!media || media.status === 'failed') await deleteAllObjects(services, mediaId);
  else if (media.status === 'ready' && !media.deletedAt) await publishMedia(services, media);
}

/** Recovers items whose task was lost or ran out of retries. */
export async function requeueOverdueMedia(services: ServerServices): Promise<void> {
  const deadline = subMinutes(services.getCurrentTime(), OVERDUE_AFTER_MINUTES);
  const mediaCollection = getMediaCollection(services.firestore);
  for (const query of [
    mediaCollection.where('status', '==', 'processing').where('statusChangedAt', '<', deadline),
    mediaCollection.where('rerenderRequestedAt', '<', deadline),
  ]) {
    for (const snapshot of (await query.limit(REQUEUE_BATCH_SIZE).get()).docs) {
      if (snapshot.data().deletedAt) continue;
      await enqueueProcessing(services, snapshot.data());
      await writeMedia(services.firestore, snapshot.id, (media) => renewDeadline(services, media));
    }
  }
}
