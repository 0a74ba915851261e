import type { MediaDocument, MediaOutput } from './mediaDocuments';
import { createMediaOutput } from './mediaOutput';
import type { MediaFailureReason } from '@/domain/media/mediaFailures';
import { isRecordingKind } from '@/domain/media/mediaSchemas';
import { MediaRejectedError } from '@/functions/src/rendering/MediaRejectedError';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

/** An attempt is counted before it starts, so a file that crashes the instance also stops being retried. */
const MAX_PROCESSING_ATTEMPTS = 3;

export type ProcessingResult =
  { output: MediaOutput; failureReason: null } | { output: null; failureReason: MediaFailureReason };

export function enqueueProcessing({ taskScheduler }: ServerServices, media: MediaDocument): Promise<void> {
  const type = isRecordingKind(media.kind) ? 'processRecording' : 'processPhoto';
  return taskScheduler.enqueueTask({ type, mediaId: media.id });
}

/** Throws if another attempt may succeed. */
export async function runProcessingAttempt(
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
