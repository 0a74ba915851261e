import { subMinutes } from 'date-fns';
import { Timestamp } from 'firebase-admin/firestore';
import { getMediaCollection, type MediaDocument, type MediaOutput } from './mediaDocuments';
import { createMediaOutput, deleteMediaOutput } from './mediaOutput';
import { writeMedia } from './writeMedia';
import type { MediaFailureReason } from '@/domain/media/mediaFailures';
import { getMediaPrefix, getStagingPrefix } from '@/domain/media/storageKeys';
import { setAvatar } from '@/functions/src/accounts/avatars';
import { MediaRejectedError } from '@/functions/src/rendering/MediaRejectedError';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';
import { distributePost } from '@/functions/src/timeline/fanOutPost';

/** An attempt is counted before it starts, so a file that crashes the instance also stops being retried. */
const MAX_PROCESSING_ATTEMPTS = 3;
const OVERDUE_AFTER_MINUTES = 30;
const REQUEUE_BATCH_SIZE = 500;

type ProcessingResult =
  { output: MediaOutput; failureReason: null } | { output: null; failureReason: MediaFailureReason };

function isAwaitingProcessing(media: MediaDocument | undefined): media is MediaDocument {
  return media?.status === 'processing' && media.deletedAt === null;
}

async function runProcessingAttempt(
  services: ServerServices,
  media: MediaDocument,
): Promise<ProcessingResult> {
  if (media.processingAttemptCount > MAX_PROCESSING_ATTEMPTS)
    return { output: null, failureReason: 'processingError' };
  try {
    return { output: await createMediaOutput(services.objectStore, media), failureReason: null };
  } catch (error) {
    if (error instanceof MediaRejectedError) return { output: null, failureReason: error.reason };
    throw error;
  }
}

/** Stores the result unless another delivery of the task, or a deletion, came first. */
async function commitResult(
  services: ServerServices,
  mediaId: string,
  result: ProcessingResult,
): Promise<MediaDocument | undefined> {
  const statusChangedAt = Timestamp.fromDate(services.getCurrentTime());
  const media = await writeMedia(services.firestore, mediaId, (current) =>
    isAwaitingProcessing(current)
      ? { ...current, ...result, status: result.output ? 'ready' : 'failed', statusChangedAt }
      : null,
  );
  if (result.output && media?.output?.originalKey !== result.output.originalKey) {
    await deleteMediaOutput(services.objectStore, result.output);
  }
  return media;
}

/** Runs on every delivery, so a task that stopped after its commit is completed by its retry. */
async function publishMedia(services: ServerServices, media: MediaDocument): Promise<void> {
  if (media.purpose === 'avatar') await setAvatar(services, media.ownerId, media);
  if (media.isListed) await distributePost(services, media.postId);
  await services.objectStore.deletePrefix(getStagingPrefix(media.id));
}

export async function processMedia(services: ServerServices, mediaId: string): Promise<void> {
  let media = await writeMedia(services.firestore, mediaId, (current) =>
    isAwaitingProcessing(current)
      ? { ...current, processingAttemptCount: current.processingAttemptCount + 1 }
      : null,
  );
  if (isAwaitingProcessing(media))
    media = await commitResult(services, mediaId, await runProcessingAttempt(services, media));

  if (!media) await services.objectStore.deletePrefix(getMediaPrefix(mediaId));
  else if (media.status === 'ready' && !media.deletedAt) await publishMedia(services, media);
}

export function enqueueProcessing({ taskScheduler }: ServerServices, media: MediaDocument): Promise<void> {
  return taskScheduler.enqueueTask({ type: 'processPhoto', mediaId: media.id });
}

/** Recovers items whose task was lost or ran out of retries. */
export async function requeueOverdueMedia(services: ServerServices): Promise<void> {
  const now = services.getCurrentTime();
  const overdue = await getMediaCollection(services.firestore)
    .where('status', '==', 'processing')
    .where('statusChangedAt', '<', subMinutes(now, OVERDUE_AFTER_MINUTES))
    .limit(REQUEUE_BATCH_SIZE)
    .get();
  for (const snapshot of overdue.docs) {
    await enqueueProcessing(services, snapshot.data());
    await writeMedia(services.firestore, snapshot.id, (media) =>
      media?.status === 'processing' ? { ...media, statusChangedAt: Timestamp.fromDate(now) } : null,
    );
  }
}
